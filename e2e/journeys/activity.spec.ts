import { getMessage, openChat, sendText } from '../support/chat';
import { answerSystemPrompt, enableAppLock, getNotifications, pressNotification } from '../support/device';
import { expect, getButton, getText, test } from '../support/fixtures';

async function openPendingActions(page) {
  await page.getByTestId('tab-Activity').click();
  await page.getByRole('tab', { name: 'Pending' }).click();
}

test('an announcement is pinned until read, and can be found afterwards', async ({ openApp }) => {
  const page = await openApp('sara');
  await page.getByTestId('tab-Activity').click();

  await getText(page, 'Ramadan working hours').click();
  await expect(getText(page, 'You may work remotely')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Ramadan working hours')).toHaveCount(0);
  await getButton(page, 'Announcements').click();
  await page.getByLabel('Search announcements').fill('رمضان');
  await expect(getText(page, 'Network maintenance')).toHaveCount(0);
  await expect(getText(page, 'Ramadan working hours')).toBeVisible();
});

test('the badge follows what another phone reads', async ({ openApp, server }) => {
  const page = await openApp('sara');
  const callApi = await server.signIn('sara');
  const { unreadNotifications, openActions, unreadAnnouncements } = await callApi('GET', '/activity/counts');
  const badge = page.getByTestId('activity-badge');
  await expect(badge).toHaveText(String(unreadNotifications + openActions + unreadAnnouncements));

  await callApi('POST', '/activity/read-all');

  await expect(badge).toHaveText(String(openActions + unreadAnnouncements));
});

test('an inline approval closes the action on every phone', async ({ openApp }) => {
  const phones = [await openApp('layla'), await openApp('layla')];
  await Promise.all(phones.map(openPendingActions));
  const [actions, otherActions] = phones.map(page =>
    page.getByTestId('action-timesheet_approval_request').filter({ visible: true }),
  );
  await expect(otherActions.first()).toBeVisible();
  const actionCount = await otherActions.count();

  await getButton(actions.first(), 'Approve').click();

  await expect(otherActions).toHaveCount(actionCount - 1);
});

test('a mention opens its message', async ({ openApp }) => {
  const page = await openApp('sara');
  await page.getByTestId('tab-Activity').click();

  await getText(page, 'mentioned you in Mobile Banking').click();

  await expect(getMessage(page, 'can you review the build')).toBeVisible();
});

test('a message notification opens its conversation', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await openChat(omar, 'Sara Alharbi');
  await sendText(omar, 'Lunch at one?');

  await pressNotification(sara, 'Omar Haddad: Lunch at one?');

  await expect(getMessage(sara, 'Lunch at one?')).toBeVisible();
});

test('under the lock a message shows no text, and is not read until the unlock', async ({
  openApp,
  server,
}) => {
  const sara = await openApp('sara');
  await enableAppLock(sara);
  await sara.reload();
  const omar = await openApp('omar');
  const callApi = await server.signIn('sara');
  async function getUnreadCount() {
    const { items } = await callApi('GET', '/conversations');
    return items.find(({ peer }) => peer?.displayName === 'Omar Haddad').unreadCount;
  }
  await openChat(omar, 'Sara Alharbi');
  await sendText(omar, 'The budget is approved');

  await expect(getNotifications(sara)).toHaveText('Sadu: New message');
  await pressNotification(sara, 'New message');
  await expect(getText(sara, 'Sadu is locked')).toBeVisible();
  expect(await getUnreadCount()).toBe(1);

  await answerSystemPrompt(sara, true);
  await expect(getMessage(sara, 'The budget is approved')).toBeVisible();
  await expect.poll(getUnreadCount).toBe(0);
});
