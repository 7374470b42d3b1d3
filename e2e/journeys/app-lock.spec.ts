import { openChat, sendText } from '../support/chat';
import { answerSystemPrompt, enableAppLock, openDeepLink, setForeground } from '../support/device';
import { expect, getButton, getText, test } from '../support/fixtures';

const installClock = page => page.clock.install();

async function simulateBackgroundPeriod(page, duration) {
  await setForeground(page, false);
  await page.clock.fastForward(duration);
  await setForeground(page, true);
}

test(
  'locks after 6 minutes and offers the passcode when biometrics are cancelled',
  { tag: '@acceptance-12' },
  async ({ openApp }) => {
    const page = await openApp('sara', { prepare: installClock });
    await enableAppLock(page);

    await simulateBackgroundPeriod(page, '06:00');

    await expect(getText(page, 'Sadu is locked')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    await expect(page.getByTestId('system-prompt-biometrics')).toBeVisible();
    await answerSystemPrompt(page, false);
    await getButton(page, 'Use passcode').click();
    await expect(page.getByTestId('system-prompt-passcode')).toBeVisible();
    await answerSystemPrompt(page, true);
    await expect(page.getByRole('tab', { name: 'Activity' })).toBeVisible();
  },
);

test('keeps typed text through the lock', async ({ openApp }) => {
  const page = await openApp('sara', { prepare: installClock });
  await enableAppLock(page);
  await page.getByTestId('tab-Activity').click();
  await getButton(page, 'Announcements').click();
  await page.getByLabel('Search announcements').fill('insurance');

  await simulateBackgroundPeriod(page, '06:00');
  await answerSystemPrompt(page, true);

  await expect(page.getByRole('textbox', { name: 'Search announcements' })).toHaveValue('insurance');
});

test('a deep link waits for the unlock', async ({ openApp, server }) => {
  const page = await openApp('sara');
  const callApi = await server.signIn('sara');
  const [announcement] = (await callApi('GET', '/announcements?query=Ramadan')).items;
  await enableAppLock(page);
  await page.reload();
  await answerSystemPrompt(page, false);

  await openDeepLink(page, `sadu://announcement/${announcement.id}`);

  await expect(getText(page, 'Sadu is locked')).toBeVisible();
  await expect(page.getByText('You may work remotely')).toHaveCount(0);
  await getButton(page, 'Use passcode').click();
  await answerSystemPrompt(page, true);
  await expect(getText(page, 'You may work remotely')).toBeVisible();
});

test('an open conversation sends no read receipt while locked', async ({ openApp }) => {
  const sentFrames = [];
  const sara = await openApp('sara', {
    async prepare(page) {
      await installClock(page);
      page.on('websocket', socket =>
        socket.on('framesent', ({ payload }) => sentFrames.push(JSON.parse(payload).type)),
      );
    },
  });
  await enableAppLock(sara);
  await openChat(sara, 'Omar Haddad');
  const omar = await openApp('omar');
  await openChat(omar, 'Sara Alharbi');
  await simulateBackgroundPeriod(sara, '06:00');
  sentFrames.length = 0;

  await sendText(omar, 'Are you there?');

  await expect.poll(() => sentFrames).toContain('message.delivered');
  expect(sentFrames).not.toContain('message.read');
  await answerSystemPrompt(sara, true);
  await expect.poll(() => sentFrames).toContain('message.read');
});
