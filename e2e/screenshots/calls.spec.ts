import {
  callFromChat,
  denyPermission,
  getControl,
  getTile,
  joinWithoutMedia,
  openMeeting,
  scheduleMeeting,
} from '../support/calls';
import { captureScreen } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';
import { LONG_ENGLISH_TITLE, LONG_PERSON_NAME } from '../support/long-names';

const SHORT_SCREEN_HEIGHT = 568;

function shortenScreen(page) {
  return page.setViewportSize({ ...page.viewportSize(), height: SHORT_SCREEN_HEIGHT });
}

test('call', async ({ openApp }) => {
  const [sara, omar] = [await openApp('sara'), await openApp('omar')];
  await callFromChat(sara, 'Omar Haddad');
  await expect(getButton(omar, 'Accept')).toBeVisible();
  await Promise.all([captureScreen(sara, 'calls-outgoing'), captureScreen(omar, 'calls-incoming')]);

  await getButton(omar, 'Decline').click();
  await expect(getText(sara, 'Call declined')).toBeVisible();
  await captureScreen(sara, 'calls-declined');

  await denyPermission(omar, 'camera');
  await getButton(sara, 'Call again').click();
  await getButton(omar, 'Accept').click();
  await expect(getTile(omar, /^Sara Alharbi( · Speaking)?$/)).toBeVisible();
  await captureScreen(omar, 'calls-camera-denied');

  await getButton(sara, 'Minimize').click();
  await captureScreen(sara, 'calls-minimized');

  await getButton(sara, 'Hang up').click();
  await denyPermission(sara, 'microphone');
  await getButton(sara, 'Voice call').click();
  await expect(getButton(sara, 'Open Settings')).toBeVisible();
  await captureScreen(sara, 'calls-microphone-denied');
});

test('call outcomes', async ({ openApp, server }) => {
  const sara = await openApp('sara');
  await callFromChat(sara, 'Omar Haddad', 'Voice call');
  await expect(getText(sara, 'Ringing…')).toBeVisible();
  await captureScreen(sara, 'calls-outgoing-voice');

  await server.setClockOffset(45);
  await server.runJobs();
  await expect(getText(sara, 'No answer')).toBeVisible();
  await captureScreen(sara, 'calls-no-answer');

  const omar = await openApp('omar');
  await openMeeting(omar, 'Sprint review');
  await getButton(omar, 'Join').click();
  await expect(getText(omar, /^Waiting for the others/)).toBeVisible();
  await server.setClockOffset(90);
  await expect(getText(omar, /^Disconnected$/)).toBeVisible();
  await captureScreen(omar, 'room-disconnected');

  await getButton(omar, 'Join again').click();
  await expect(getText(omar, /^Waiting for the others/)).toBeVisible();
  await getButton(sara, 'Call again').click();
  await expect(getText(sara, 'In another call')).toBeVisible();
  await captureScreen(sara, 'calls-busy');
});

test('cancelled room', async ({ openApp, server }) => {
  const callApi = await server.signIn('majed');
  const meeting = await scheduleMeeting(callApi, { title: 'Onboarding', startInMin: 5 });
  const majed = await openApp('majed');
  await openMeeting(majed, 'Onboarding');
  await getButton(majed, 'Join').click();
  await expect(getText(majed, /^Waiting for the others/)).toBeVisible();

  await callApi('POST', `/meetings/${meeting.id}/cancel`);
  await server.runJobs();
  await expect(getText(majed, 'Meeting cancelled')).toBeVisible();
  await captureScreen(majed, 'room-cancelled');
});

test('long names on a short screen', async ({ openApp, server }) => {
  await server.renameUser('omar', LONG_PERSON_NAME);
  const sara = await openApp('sara');
  await callFromChat(sara, LONG_PERSON_NAME);
  await shortenScreen(sara);
  await expect(getText(sara, 'Ringing…')).toBeVisible();
  await captureScreen(sara, 'calls-long-outgoing');
});

test('eight participants on a short screen', async ({ openApp, server }) => {
  await server.renameUser('omar', LONG_PERSON_NAME);
  const callers = await Promise.all(
    ['omar', 'noura', 'layla', 'fahad', 'khalid', 'reem', 'majed'].map(server.signIn),
  );
  const profiles = await Promise.all(callers.map(callApi => callApi('GET', '/me')));
  const meeting = await scheduleMeeting(await server.signIn('sara'), {
    title: LONG_ENGLISH_TITLE,
    startInMin: 5,
    participantIds: profiles.map(profile => profile.id),
  });
  const sara = await openApp('sara');
  await openMeeting(sara, LONG_ENGLISH_TITLE);
  await getButton(sara, 'Join').click();
  await shortenScreen(sara);
  await Promise.all(callers.map(callApi => joinWithoutMedia(callApi, meeting.id)));
  await expect(getButton(sara, 'Participants (8)')).toBeVisible();
  await captureScreen(sara, 'room-eight');

  await getButton(sara, 'Minimize').click();
  await captureScreen(sara, 'room-long-minimized');
});

test('meeting room', async ({ openApp }) => {
  async function joinMeeting(name) {
    const page = await openApp(name);
    await openMeeting(page, 'Sprint review');
    await getButton(page, 'Join').click();
    return page;
  }
  const sara = await joinMeeting('sara');
  await expect(getText(sara, /^Waiting for the others/)).toBeVisible();
  await captureScreen(sara, 'room-waiting');

  await joinMeeting('omar');
  await getControl(await joinMeeting('layla'), 'Mute').click();
  await joinMeeting('noura');
  await expect(getTile(sara, /نورة القحطاني · Camera off/)).toBeVisible();
  await captureScreen(sara, 'room-four');

  await getButton(sara, 'Participants (4)').click();
  await captureScreen(sara, 'room-participants');
  await getButton(sara, 'Close').click({ position: { x: 10, y: 10 } });

  await sara.context().setOffline(true);
  await expect(getText(sara, 'Reconnecting…').first()).toBeVisible();
  await captureScreen(sara, 'room-reconnecting');
  await getButton(sara, 'Leave').click();
  await sara.context().setOffline(false);

  await sara.route(/\/join$/, route =>
    route.fulfill({
      status: 409,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'room_full', message: '' },
    }),
  );
  await getButton(sara, 'Join').click();
  await expect(getText(sara, /^The room is full/)).toBeVisible();
  await captureScreen(sara, 'room-full');
});
