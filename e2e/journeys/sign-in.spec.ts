import { expect, getButton, getText, submitCredentials, test } from '../support/fixtures';

function readStorage(page, prefix) {
  return page.evaluate(
    keyPrefix => Object.entries(localStorage).filter(([key]) => key.startsWith(keyPrefix)),
    prefix,
  );
}

test(
  'sign-in opens Home, with the tokens only in secure storage',
  { tag: '@acceptance-1' },
  async ({ openApp }) => {
    const page = await openApp('sara');
    await expect(getText(page, 'Mobile Banking').first()).toBeVisible();

    const session = JSON.parse(Object.fromEntries(await readStorage(page, 'keychain:'))['keychain:session']);

    const database = await page.evaluate(async () => (await caches.match('/account.sqlite')).text());
    const otherData = database + JSON.stringify(await readStorage(page, 'plain:'));
    expect([session.accessToken, session.refreshToken].filter(token => otherData.includes(token))).toEqual(
      [],
    );
  },
);

test('the emailed code signs in when it is typed in Arabic-Indic digits', async ({ openApp, server }) => {
  const page = await openApp();
  await submitCredentials(page, server.getUsername('maha').toUpperCase());
  await expect(page.getByLabel('One-time code')).toBeVisible();
  const [code] = (await server.listMails('maha')).at(-1).body.match(/\d{6}/);

  await page.getByLabel('One-time code').pressSequentially(code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]));

  await expect(page.getByTestId('tab-Communication')).toBeVisible();
});

test('each sign-in failure names its cause', async ({ openApp, server }) => {
  const page = await openApp();

  await submitCredentials(page, server.getUsername('sara'), 'wrong');
  await expect(page.getByRole('alert')).toHaveText('The username or password is incorrect.');
  await submitCredentials(page, server.getUsername('yousef'));
  await expect(page.getByRole('alert')).toContainText('This account is disabled');
  await page.context().setOffline(true);
  await submitCredentials(page, server.getUsername('sara'));
  await expect(page.getByRole('alert')).toContainText("You're offline");
});

test('the language flips the layout at once and survives a restart', async ({ openApp }) => {
  const page = await openApp('sara');
  await getButton(page, 'Settings').click();

  await page.getByRole('tab', { name: 'العربية' }).click();

  expect((await getButton(page, 'رجوع').boundingBox()).x).toBeGreaterThan(300);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'التواصل' })).toBeVisible();
});

test('an expired access token is renewed without a new sign-in', async ({ openApp, server }) => {
  const page = await openApp('sara');
  await server.setClockOffset(3600);

  await page.reload();

  await getButton(page, 'New chat').click();
  await expect(page.getByRole('checkbox', { name: /Layla/ })).toBeVisible();
});

test('the link that launched the app opens at the first sign-in only', async ({ openApp, server }) => {
  const page = await openApp();
  await page.goto(`/?launch#sadu://announcement/${crypto.randomUUID()}`);
  await submitCredentials(page, server.getUsername('sara'));
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await submitCredentials(page, server.getUsername('sara'));

  await expect(getText(page, 'Mobile Banking').first()).toBeVisible();
  await expect(getButton(page, 'Back')).toHaveCount(0);
});
