import { Linking } from 'react-native';
import { subscribeToDeepLinks } from '../deep-links';

const ID = '0b8f6c1e-5a3d-4c7e-9f21-6d4a8b2c3e10';

async function listTargets(launchUrl) {
  const targets = [];
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  subscribeToDeepLinks(target => targets.push(target));
  await Linking.getInitialURL();
  return targets;
}

it('reports the link that launched the app', async () => {
  expect(await listTargets(`sadu://meeting/${ID}`)).toEqual([{ refType: 'meeting', refId: ID }]);
});

it.each([null, `sadu://settings/${ID}`, 'sadu://document/../me', `https://example.com/meeting/${ID}`])(
  'ignores %s',
  async url => {
    expect(await listTargets(url)).toEqual([]);
  },
);
