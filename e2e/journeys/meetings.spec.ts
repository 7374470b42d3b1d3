import { openMeeting, openMeetings, scheduleMeeting } from '../support/calls';
import { getNotifications, pressNotification } from '../support/device';
import { expect, getButton, getText, test } from '../support/fixtures';

function listScheduledIds(page) {
  return page.evaluate(() => window.preview.services.notifications.listScheduledIds());
}

async function scheduleForMajed(server, startInMin) {
  const callApi = await server.signIn('sara');
  const { id } = await (await server.signIn('majed'))('GET', '/me');
  await scheduleMeeting(callApi, { title: 'Onboarding', startInMin, participantIds: [id] });
}

test(
  'one reminder arrives and opens the meeting with Join active',
  { tag: '@acceptance-6' },
  async ({ openApp, server }) => {
    await scheduleForMajed(server, 12);
    const page = await openApp('majed', { prepare: newPage => newPage.clock.install() });
    await expect.poll(() => listScheduledIds(page)).toHaveLength(1);

    await server.setClockOffset(120);
    await page.clock.fastForward(120_000);
    await server.runJobs();

    await expect(getNotifications(page)).toHaveText([/^Reminder: .?Onboarding/]);
    await pressNotification(page, 'Onboarding');
    await expect(page.getByRole('heading', { name: 'Onboarding' })).toBeVisible();
    await expect(getButton(page, 'Join').last()).toBeEnabled();
  },
);

test('the local reminder arrives while the phone is offline', async ({ openApp, server }) => {
  await scheduleForMajed(server, 12);
  const page = await openApp('majed', { prepare: newPage => newPage.clock.install() });
  await expect.poll(() => listScheduledIds(page)).toHaveLength(1);
  await page.context().setOffline(true);

  await page.clock.fastForward(120_000);

  await expect(getNotifications(page)).toHaveText([/^Reminder/]);
});

test('cancelling a meeting removes the reminder from the phone of an invitee', async ({
  openApp,
  server,
}) => {
  await scheduleForMajed(server, 60);
  const [sara, majed] = [await openApp('sara'), await openApp('majed')];
  await expect.poll(() => listScheduledIds(majed)).toHaveLength(1);

  await openMeeting(sara, 'Onboarding');
  await getButton(sara, 'Cancel meeting').click();
  await getButton(sara, 'Yes, cancel it').click();

  await expect.poll(() => listScheduledIds(majed)).toEqual([]);
});

test('a scheduled meeting reaches the invitee in the app and by mail', async ({ openApp, server }) => {
  const [sara, majed] = [await openApp('sara'), await openApp('majed')];
  await openMeetings(majed);
  await openMeetings(sara);

  await getButton(sara, 'New meeting').click();
  await sara.getByRole('textbox', { name: 'Title' }).fill('Induction');
  await getButton(sara, /^Invitees/).click();
  await sara.getByRole('checkbox', { name: /Majed/ }).click();
  await getButton(sara, 'Done').click();
  await getButton(sara, 'Schedule').click();

  await expect(sara.getByRole('heading', { name: 'Induction' })).toBeVisible();
  await expect(getText(majed, /^Induction$/)).toBeVisible();
  await server.runJobs();
  expect((await server.listMails('majed')).map(mail => mail.calendar)).toEqual([
    expect.stringContaining('SUMMARY:Induction'),
  ]);
});
