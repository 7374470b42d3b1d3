import { openChat } from './chat';
import { expect, getButton } from './fixtures';

const MEDIA_TIMEOUT_MS = 60_000;

/** Pass as `prepare`. Records the page's peer connections and captured tracks, and changes neither. */
export function observeMedia(page) {
  return page.addInitScript(() => {
    window.peerConnections = [];
    window.capturedTracks = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** One entry per connected peer. */
export function readMediaStatistics(page) {
  return page.evaluate(() => {
    const connections = window.peerConnections.filter(
      ({ connectionState }) => connectionState === 'connected',
    );
    return Promise.all(
      connections.map(async connection => {
        const reports = await connection.getStats();
        const findReport = (type, kind) =>
          [...reports.values()].find(report => report.type === type && report.kind === kind);
        const pair = reports.get(findReport('transport').selectedCandidatePairId);
        return {
          audioEnergy: findReport('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
          decodedFrameCount: findReport('inbound-rtp', 'video')?.framesDecoded ?? 0,
          candidateType: reports.get(pair?.localCandidateId)?.candidateType,
        };
      }),
    );
  });
}

/** Waits until the page has decoded sound and pictures from each of `peerCount` peers. */
export async function expectDecodedMedia(page, peerCount) {
  const countDecodedPeers = async () =>
    (await readMediaStatistics(page)).filter(peer => peer.audioEnergy > 0 && peer.decodedFrameCount > 5)
      .length;
  await expect.poll(countDecodedPeers, { timeout: MEDIA_TIMEOUT_MS }).toBe(peerCount);
}

export function readCallHardware(page) {
  return page.evaluate(() => ({ ...window.preview.services.callHardware }));
}

export function denyPermission(page, deniedName) {
  return page.evaluate(name => {
    window.preview.services.permissions.request = async requestedName =>
      requestedName === name ? 'blocked' : 'granted';
  }, deniedName);
}

export function getControl(page, name) {
  return page.getByRole('switch', { name });
}

export function getTile(page, label) {
  return page.getByRole('img', { name: label });
}

export async function openMeetings(page) {
  await page.getByRole('tab', { name: 'Meetings' }).click();
}

export async function openMeeting(page, title) {
  await openMeetings(page);
  await getButton(page, new RegExp(title)).click();
}

/** Starts on the chat list. */
export async function callFromChat(page, peerName, buttonName = 'Video call') {
  await openChat(page, peerName);
  await getButton(page, buttonName).click();
}

/** Sara makes a video call, and Omar accepts it. */
export async function startVideoCall(openApp) {
  const sara = await openApp('sara', { prepare: observeMedia });
  const omar = await openApp('omar', { prepare: observeMedia });
  await callFromChat(sara, 'Omar Haddad');
  await getButton(omar, 'Accept').click();
  return { sara, omar };
}

export async function scheduleMeeting(callApi, { title, startInMin, participantIds = [] }) {
  const getTime = minutes => new Date(Date.now() + minutes * 60_000).toISOString();
  const body = { title, startAt: getTime(startInMin), endAt: getTime(startInMin + 30), participantIds };
  return callApi('POST', '/meetings', body);
}

/** The participant sends no heartbeat, so the server removes it after 30 seconds. */
export function joinWithoutMedia(callApi, meetingId) {
  return callApi('POST', `/meetings/${meetingId}/join`, { isMuted: true, isCameraOn: false });
}
