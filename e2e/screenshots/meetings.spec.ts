import { joinWithoutMedia, openMeeting, openMeetings, scheduleMeeting } from '../support/calls';
import { capturePrompt, captureScreen } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';
import { LONG_ARABIC_TITLE, LONG_ENGLISH_TITLE, LONG_PERSON_NAME } from '../support/long-names';
import { holdRequests } from '../support/requests';

async function pickValue(page, fieldName, value) {
  await getButton(page, fieldName).click();
  await page.getByTestId('date-time-input').fill(value);
  await getButton(page, 'Done').click();
}

function getNextFriday() {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() + 12 - date.getUTCDay());
  return date.toISOString().slice(0, 10);
}

test('meeting list and detail', async ({ openApp }) => {
  const page = await openApp('sara');
  await openMeetings(page);
  await expect(getButton(page, 'Join')).toBeVisible();
  await captureScreen(page, 'meetings-list');

  await openMeeting(page, 'Sprint review');
  await captureScreen(page, 'meetings-detail-open');
  await getButton(page, 'Back').click();

  await openMeeting(page, 'Design review');
  await captureScreen(page, 'meetings-detail-organizer');
  await capturePrompt(page, 'meetings-cancel-confirmation', getButton(page, 'Cancel meeting'));
  await getButton(page, 'Yes, cancel it').click();
  await expect(getText(page, /^Cancelled$/)).toBeVisible();
  await captureScreen(page, 'meetings-detail-cancelled');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await captureScreen(page, 'meetings-offline');
});

test('meeting form', async ({ openApp }) => {
  const page = await openApp('sara');
  await openMeetings(page);
  await getButton(page, 'New meeting').click();
  await getButton(page, /^Invitees/).click();
  await page.getByRole('checkbox', { name: /Omar/ }).click();
  await page.getByRole('checkbox', { name: /Layla/ }).click();
  await captureScreen(page, 'meetings-invitees');

  await getButton(page, 'Done').click();
  await expect(getText(page, /^Busy then/)).toBeVisible();
  await captureScreen(page, 'meetings-form-conflict');

  const scheduleButton = await getButton(page, 'Schedule').elementHandle();
  await captureScreen(page, 'meetings-form-invalid', () => scheduleButton.click());

  await page.getByRole('textbox', { name: 'Title' }).fill('Release readiness');
  await pickValue(page, /^Date/, getNextFriday());
  await pickValue(page, /^Start/, '12:00');
  await captureScreen(page, 'meetings-form-prayer');

  await page.context().setOffline(true);
  await getButton(page, 'Schedule').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'meetings-form-offline');
});

test('long names', async ({ openApp, server }) => {
  await server.renameUser('omar', LONG_PERSON_NAME);
  const callApi = await server.signIn('omar');
  const { id } = await (await server.signIn('majed'))('GET', '/me');
  const meeting = await scheduleMeeting(callApi, {
    title: LONG_ENGLISH_TITLE,
    startInMin: 5,
    participantIds: [id],
  });
  await scheduleMeeting(callApi, { title: LONG_ARABIC_TITLE, startInMin: 60, participantIds: [id] });
  const page = await openApp('majed');
  await openMeetings(page);
  await joinWithoutMedia(callApi, meeting.id);
  await expect(getText(page, '1 in the room')).toBeVisible();
  await captureScreen(page, 'meetings-long-list');

  await openMeeting(page, LONG_ARABIC_TITLE);
  await captureScreen(page, 'meetings-long-detail');
});

test('meeting list states', async ({ openApp }) => {
  let failRequests;
  const page = await openApp('majed', {
    async prepare(newPage) {
      failRequests = await holdRequests(newPage, '**/meetings');
    },
  });
  await openMeetings(page);
  await captureScreen(page, 'meetings-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'meetings-error');

  await page.unroute('**/meetings');
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No meetings coming up')).toBeVisible();
  await captureScreen(page, 'meetings-empty');
});
