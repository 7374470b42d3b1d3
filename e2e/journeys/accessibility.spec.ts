import { listSeriousViolations } from '../support/capture';
import { openChat } from '../support/chat';
import { expect, getButton, test } from '../support/fixtures';

const TABS = ['Documents', 'Projects', 'Activity', 'Assistant', 'Communication'];

async function checkScreen(page, name) {
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}

for (const appearance of [
  { language: 'en', theme: 'light' },
  { language: 'ar', theme: 'dark' },
]) {
  test(`axe finds nothing serious on the tabs in ${appearance.language}, ${appearance.theme}`, async ({
    openApp,
  }) => {
    const page = await openApp('sara');
    await page.evaluate(value => window.preview.setAppearance(value), appearance);

    for (const tab of TABS) {
      await page.getByTestId(`tab-${tab}`).click();
      await checkScreen(page, tab);
    }
  });
}

test('axe finds nothing serious in a conversation or in Settings', async ({ openApp }) => {
  const page = await openApp('sara');

  await openChat(page, 'Mobile Banking');
  await checkScreen(page, 'Conversation');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await checkScreen(page, 'Settings');
});
