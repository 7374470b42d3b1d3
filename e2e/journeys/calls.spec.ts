import {
  callFromChat,
  denyPermission,
  expectDecodedMedia,
  getControl,
  getTile,
  observeMedia,
  openMeeting,
  readCallHardware,
  readMediaStatistics,
  scheduleMeeting,
  startVideoCall,
} from '../support/calls';
import { expect, getButton, getText, test } from '../support/fixtures';

// Chromium's fake microphone beeps once a second.
const BEEP_OBSERVATION_MS = 2500;

async function isReceivingSound(page) {
  const [before] = await readMediaStatistics(page);
  await page.waitForTimeout(BEEP_OBSERVATION_MS);
  const [after] = await readMediaStatistics(page);
  return after.audioEnergy - before.audioEnergy > 0.001;
}

function listLiveTrackKinds(page) {
  return page.evaluate(() =>
    window.capturedTracks.filter(track => track.readyState === 'live').map(track => track.kind),
  );
}

test(
  'an unanswered call ends after 45 s and is missed',
  { tag: '@acceptance-7' },
  async ({ openApp, server }) => {
    const sara = await openApp('sara', { prepare: page => page.clock.install() });
    const omar = await openApp('omar');
    await callFromChat(sara, 'Omar Haddad', 'Voice call');
    await expect(getText(omar, 'Incoming voice call')).toBeVisible();

    await server.setClockOffset(45);
    await sara.clock.fastForward(45_000);

    await expect(getText(sara, 'No answer')).toBeVisible();
    await omar.getByTestId('tab-Activity').click();
    await expect(getButton(omar, /Missed call.*Sara Alharbi/)).toHaveCount(1);
    expect((await readCallHardware(omar)).sound).toBeNull();
  },
);

test('two users see and hear each other, and mute and camera-off reach the peer', async ({ openApp }) => {
  const { sara, omar } = await startVideoCall(openApp);
  await expectDecodedMedia(sara, 1);
  await expectDecodedMedia(omar, 1);
  await expect.poll(() => isReceivingSound(omar)).toBe(true);

  await getControl(sara, 'Mute').click();
  await getControl(sara, 'Camera').click();

  await expect(getTile(omar, 'Sara Alharbi · Muted · Camera off')).toBeVisible();
  await expect.poll(() => isReceivingSound(omar)).toBe(false);
  expect(await listLiveTrackKinds(sara)).toEqual(['audio']);
});

test('hanging up releases the devices of both users and leaves an entry in the chat', async ({ openApp }) => {
  const { sara, omar } = await startVideoCall(openApp);
  await expectDecodedMedia(sara, 1);

  await getButton(omar, 'Hang up').click();

  await expect(getText(sara, /Video call.*\d:\d\d/).last()).toBeVisible();
  for (const page of [sara, omar]) {
    await expect.poll(() => listLiveTrackKinds(page)).toEqual([]);
    expect((await readCallHardware(page)).isAcquired).toBe(false);
  }
});

test('a minimized call keeps its sound on another screen', async ({ openApp }) => {
  const { omar } = await startVideoCall(openApp);
  await expectDecodedMedia(omar, 1);

  await getButton(omar, 'Minimize').click();
  await omar.getByTestId('tab-Documents').click();

  await expect.poll(() => isReceivingSound(omar)).toBe(true);
  await getButton(omar, 'Return to Sara Alharbi').click();
  await expect(getTile(omar, /^Sara Alharbi/)).toBeVisible();
});

test('media resumes on a new connection after the first one breaks', async ({ openApp }) => {
  const { sara, omar } = await startVideoCall(openApp);
  await expectDecodedMedia(sara, 1);
  const pages = [sara, omar];
  const areAnswerers = await Promise.all(
    pages.map(page => page.evaluate(() => window.peerConnections.at(-1).localDescription.type === 'answer')),
  );
  const answerer = pages[areAnswerers.indexOf(true)];

  await answerer.evaluate(() => window.peerConnections.at(-1).close());

  await expectDecodedMedia(answerer, 1);
});

test('a call is audio-only when the camera is denied', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar', { prepare: observeMedia });
  await denyPermission(sara, 'camera');

  await callFromChat(sara, 'Omar Haddad');
  await getButton(omar, 'Accept').click();

  await expect(getButton(sara, 'Open Settings')).toBeVisible();
  await expect(getTile(omar, /^Sara Alharbi · Camera off/)).toBeVisible();
  await expect.poll(() => isReceivingSound(omar)).toBe(true);
});

test('accepting on one device stops the ringing on the other', async ({ openApp }) => {
  const [sara, phone, tablet] = [await openApp('sara'), await openApp('omar'), await openApp('omar')];
  await callFromChat(sara, 'Omar Haddad', 'Voice call');
  await expect(getButton(tablet, 'Accept')).toBeVisible();

  await getButton(phone, 'Accept').click();

  await expect(getButton(tablet, 'Accept')).toBeHidden();
  expect((await readCallHardware(tablet)).sound).toBeNull();
  await expect(getTile(sara, /^Omar Haddad · Camera off/)).toBeVisible();
});

test('cancelling a meeting disconnects an invitee who is in its room', async ({ openApp, server }) => {
  const callApi = await server.signIn('sara');
  const { id: majedId } = await (await server.signIn('majed'))('GET', '/me');
  const meeting = await scheduleMeeting(callApi, {
    title: 'Onboarding',
    startInMin: 5,
    participantIds: [majedId],
  });
  const majed = await openApp('majed', { prepare: observeMedia });
  await openMeeting(majed, 'Onboarding');
  await getButton(majed, 'With video').click();
  await expect(getText(majed, /^Waiting for the others/)).toBeVisible();

  await callApi('POST', `/meetings/${meeting.id}/cancel`);
  await server.runJobs();

  await expect(getText(majed, /^The organizer cancelled/)).toBeVisible();
  expect(await listLiveTrackKinds(majed)).toEqual([]);
});

test('the fake room lists a later joiner without opening a microphone', async ({ openApp }) => {
  async function joinFakeRoom(name) {
    const page = await openApp(name, {
      async prepare(newPage) {
        await observeMedia(newPage);
        await newPage.addInitScript(() => history.replaceState(null, '', '?fakeRoom'));
      },
    });
    await openMeeting(page, 'Sprint review');
    await getButton(page, 'With video').click();
    return page;
  }
  const sara = await joinFakeRoom('sara');

  await joinFakeRoom('omar');

  await expect(getTile(sara, /^Omar Haddad/)).toBeVisible();
  expect(await listLiveTrackKinds(sara)).toEqual([]);
});

test('four users in a meeting each decode the three others', async ({ openApp }) => {
  test.slow();
  const pages = [];
  for (const name of ['sara', 'omar', 'layla', 'noura']) {
    const page = await openApp(name, { prepare: observeMedia });
    await openMeeting(page, 'Sprint review');
    pages.push(page);
  }

  await Promise.all(pages.map(page => getButton(page, 'With video').click()));

  for (const page of pages) {
    await expectDecodedMedia(page, 3);
  }
});
