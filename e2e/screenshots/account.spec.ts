import { capturePrompt, captureScreen } from '../support/capture';
import { answerSystemPrompt, enableAppLock, setForeground } from '../support/device';
import { expect, getButton, getText, PASSWORD, submitCredentials, test } from '../support/fixtures';

async function openActivity(page) {
  await page.getByTestId('tab-Activity').click();
  await expect(page.getByRole('tab', { name: 'Notifications' })).toBeVisible();
}

function dismissPrompt(page) {
  return getButton(page, 'Close').click({ position: { x: 8, y: 8 } });
}

function denyNotifications(page) {
  return page.addInitScript(() => localStorage.setItem('notifications:permission', 'denied'));
}

async function removePasscode(page) {
  await page.evaluate(() => {
    window.preview.services.deviceSecurity.getAvailability = async () => ({
      biometrics: false,
      passcode: false,
    });
  });
}

test('activity', async ({ openApp }) => {
  const page = await openApp('sara');
  await openActivity(page);
  await captureScreen(page, 'activity-notifications');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureScreen(page, 'activity-pending');
  await getText(page, 'Ramadan working hours').click();
  await captureScreen(page, 'activity-announcement');
  await getButton(page, 'Back').click();
  await getButton(page, 'Announcements').click();
  await captureScreen(page, 'activity-announcements');
  await page.getByLabel('Search announcements').fill('zebra');
  await captureScreen(page, 'activity-announcements-no-match');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'activity-offline');
});

test('activity of a lead', async ({ openApp }) => {
  const page = await openApp('layla');
  await openActivity(page);
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureScreen(page, 'activity-pending-lead');
});

test('activity with no data', async ({ openApp }) => {
  const page = await openApp('majed', { prepare: denyNotifications });
  await openActivity(page);
  await captureScreen(page, 'activity-permission');
  await getButton(page, 'Allow').click();
  await captureScreen(page, 'activity-empty');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureScreen(page, 'activity-pending-empty');
  await getButton(page, 'Announcements').click();
  await captureScreen(page, 'activity-announcements-empty');
  await page.evaluate(() =>
    window.preview.navigation.navigate('Announcement', { announcementId: crypto.randomUUID() }),
  );
  await captureScreen(page, 'activity-announcement-gone');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Meetings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-denied');
});

test('activity while loading and after a failure', async ({ openApp }) => {
  const page = await openApp('majed');
  await page.route('**/activity?*', () => {});
  await openActivity(page);
  await captureScreen(page, 'activity-loading');
  await page.route('**/activity?*', route => route.fulfill({ status: 503 }));
  await page.reload();
  await openActivity(page);
  await captureScreen(page, 'activity-error', () =>
    expect(getButton(page, /Retry|إعادة المحاولة/)).toBeVisible(),
  );
});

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

test('password reset', async ({ openApp, server }) => {
  const page = await openApp();
  await page.getByTestId('username').fill(server.getUsername('sara'));
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'password-forgot');
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('One-time code').fill('1234');
  await captureScreen(page, 'password-reset');
  await page.getByLabel('One-time code').fill('123456');
  await page.getByLabel('New password').fill('quiet desert morning');
  await captureScreen(page, 'password-reset-wrong-code', () =>
    getButton(page, /Save password|حفظ كلمة المرور/).click(),
  );
});

test('temporary password', async ({ openApp, server }) => {
  const page = await openApp();
  await submitCredentials(page, server.getUsername('nasser'));
  await expect(getText(page, 'Choose your own password')).toBeVisible();
  await captureScreen(page, 'password-temporary');
});
