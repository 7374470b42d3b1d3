import { expect, getButton, getText, PASSWORD, submitCredentials, test } from '../support/fixtures';

const NEW_PASSWORD = 'palm trees at dawn';

test('a forgotten password is replaced with an emailed code', async ({ openApp, server }) => {
  const page = await openApp();
  await page.getByTestId('username').fill(server.getUsername('sara'));
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  const findCode = async () => (await server.listMails('sara')).at(-1)?.body.match(/code: (\d{6})/)?.[1];
  await expect.poll(findCode).toBeDefined();

  await page.getByLabel('One-time code').fill(await findCode());
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Password saved')).toBeVisible();
  await submitCredentials(page, server.getUsername('sara'), NEW_PASSWORD);

  await expect(page.getByTestId('tab-Activity')).toBeVisible();
});

test('a temporary password must be replaced before the app opens', async ({ openApp, server }) => {
  const page = await openApp();
  await submitCredentials(page, server.getUsername('nasser'));
  await expect(getText(page, 'Choose your own password')).toBeVisible();
  await expect(page.getByTestId('tab-Activity')).toHaveCount(0);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await page.getByTestId('tab-Activity').click();
  await expect(getText(page, 'No notifications yet')).toBeVisible();
});

test('a password change signs the other phone out', async ({ openApp }) => {
  const otherPhone = await openApp('omar');
  const page = await openApp('omar');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change password').click();

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getText(otherPhone, 'This device was signed out')).toBeVisible();
  await expect(getButton(page, 'Signed-in devices')).toBeVisible();
});

test('a lost phone is signed out remotely', async ({ openApp }) => {
  const lostPhone = await openApp('omar');
  const page = await openApp('omar');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Signed-in devices').click();

  await getButton(page, 'Sign out Browser preview').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getText(lostPhone, 'This device was signed out')).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ openApp }) => {
  const page = await openApp('majed');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Change photo').click();
  const chooserPromise = page.waitForEvent('filechooser');

  await getButton(page, 'Choose a photo').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() });

  await expect(getButton(page, 'Change photo').locator('img')).toHaveJSProperty('naturalHeight', 384);
});
