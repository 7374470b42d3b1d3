import { capturePrompt, captureScreen } from '../support/capture';
import { answerSystemPrompt, enableAppLock, setForeground } from '../support/device';
import { expect, getButton, getText, PASSWORD, test } from '../support/fixtures';

const LONG_NAME = 'Abdulrahman bin Abdulaziz bin Mohammed Alshammari Alqahtani';

function dismissPrompt(page) {
  return getButton(page, 'Close').click({ position: { x: 8, y: 8 } });
}

async function removePasscode(page) {
  await page.evaluate(() => {
    window.preview.services.deviceSecurity.getAvailability = async () => ({
      biometrics: false,
      passcode: false,
    });
  });
}

test('settings', async ({ openApp, server }) => {
  await server.signIn('sara');
  const page = await openApp('sara');
  await enableAppLock(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Hijri' }).click();
  await captureScreen(page, 'settings');
  await capturePrompt(page, 'settings-photo', getButton(page, 'Change photo'));
  await dismissPrompt(page);
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-security');
  await capturePrompt(page, 'settings-lock-timeout', getButton(page, /Lock after/));
  await dismissPrompt(page);
  await getButton(page, 'Signed-in devices').click();
  await captureScreen(page, 'settings-devices');
  await capturePrompt(page, 'settings-devices-confirmation', getButton(page, 'Sign out all other devices'));
  await dismissPrompt(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Licences').click();
  await captureScreen(page, 'settings-licences');
  await getButton(page, 'Back').click();
  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('password123');
  await captureScreen(page, 'settings-password', () =>
    getButton(page, /Save password|حفظ كلمة المرور/).click(),
  );
});

test('settings on a phone with no passcode', async ({ openApp }) => {
  const page = await openApp('majed');
  await removePasscode(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-no-passcode');
  await capturePrompt(page, 'settings-sign-out', getButton(page, 'Sign out'));
});

test('lock', async ({ openApp }) => {
  const page = await openApp('majed');
  await enableAppLock(page);
  await page.reload();
  await answerSystemPrompt(page, false);
  await captureScreen(page, 'lock');
  for (let attempt = 2; attempt <= 5; attempt++) {
    await getButton(page, 'Use passcode').click();
    await answerSystemPrompt(page, false);
  }
  await captureScreen(page, 'lock-sign-out');
});

test('lock after the passcode was removed', async ({ openApp }) => {
  const page = await openApp('majed', { prepare: newPage => newPage.clock.install() });
  await enableAppLock(page);
  await setForeground(page, false);
  await removePasscode(page);
  await page.clock.fastForward('06:00');
  await setForeground(page, true);
  await expect(getText(page, 'This phone no longer has a passcode')).toBeVisible();
  await captureScreen(page, 'lock-no-passcode');
});

test('settings of a user with a long name', async ({ openApp, server }) => {
  await server.renameUser('sara', LONG_NAME);
  const page = await openApp('sara');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-long-name');
});

test('devices while loading and offline', async ({ openApp }) => {
  const page = await openApp('majed');
  await page.route('**/auth/devices', () => {});
  await getButton(page, 'Settings').click();
  await getButton(page, 'Signed-in devices').click();
  await captureScreen(page, 'settings-devices-loading');
  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Settings').click();
  await page.context().setOffline(true);
  await getButton(page, 'Signed-in devices').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'settings-devices-offline');
});

test('the profile of a colleague with a long name', async ({ openApp, server }) => {
  await server.renameUser('omar', LONG_NAME);
  const callApi = await server.signIn('omar');
  const { id: userId } = await callApi('GET', '/me');
  const page = await openApp('sara');
  await page.evaluate(params => window.preview.navigation.navigate('Colleague', params), { userId });
  await expect(getButton(page, 'Message')).toBeVisible();
  await captureScreen(page, 'colleague-long-name');
});
