import { expectDecodedMedia, readMediaStatistics, startVideoCall } from '../support/calls';
import { expect, test } from '../support/fixtures';

test('a relay-only call carries audio and video through coturn', async ({ openApp }) => {
  const { sara, omar } = await startVideoCall(openApp);

  for (const page of [sara, omar]) {
    await expectDecodedMedia(page, 1);
    expect(await readMediaStatistics(page)).toMatchObject([{ candidateType: 'relay' }]);
  }
});
