import { captureScreen } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';

async function openActivity(page) {
  await page.getByTestId('tab-Activity').click();
  await expect(page.getByRole('tab', { name: 'Notifications' })).toBeVisible();
}

function denyNotifications(page) {
  return page.addInitScript(() => localStorage.setItem('notifications:permission', 'denied'));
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

test('activity with long names', async ({ openApp, server }) => {
  await server.renameUser('layla', 'ليلى بنت عبدالرحمن بن عبدالعزيز بن محمد المنصور الشمري القحطاني');
  const callApi = await server.signIn('layla');
  const callAssigneeApi = await server.signIn('sara');
  const { id: assigneeId } = await callAssigneeApi('GET', '/me');
  const { items: projects } = await callApi('GET', '/projects');
  const project = projects.find(({ name }) => name === 'Mobile Banking');
  for (const title of [
    'Review Quarterly_transfer_limits_reconciliation_report_final_v12_signed.xlsx before the audit',
    'مراجعة حدود التحويل اليومية والشهرية مع إدارة الالتزام قبل اجتماع لجنة المخاطر القادم',
  ]) {
    await callApi('POST', `/projects/${project.id}/tasks`, { title, assigneeId });
  }
  const page = await openApp('sara');
  await openActivity(page);
  await page.getByRole('tab', { name: 'Pending' }).click();
  await expect(getText(page, 'Quarterly_transfer')).toBeVisible();
  await captureScreen(page, 'activity-long-names');
});
