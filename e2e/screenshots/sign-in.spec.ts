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
