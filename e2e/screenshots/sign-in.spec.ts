import { captureScreen } from '../support/capture';
import { expect, getButton, getText, submitCredentials, test } from '../support/fixtures';

test('sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitCredentials(page, server.getUsername('sara'), 'wrong');
  await expect(getText(page, 'incorrect')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  await submitCredentials(page, server.getUsername('maha'));
  await page.getByLabel('One-time code').fill('١٢٣');
  await captureScreen(page, 'sign-in-code');
});

test('refused sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await submitCredentials(page, server.getUsername('yousef'));
  await expect(getText(page, 'This account is disabled')).toBeVisible();
  await captureScreen(page, 'sign-in-disabled');
  await page.context().setOffline(true);
  await submitCredentials(page, server.getUsername('sara'));
  await expect(getText(page, 'Check your connection')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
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
