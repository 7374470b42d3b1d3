import { FakeWebRtc } from '@test/fakes/web-rtc';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  MeshRoomClient,
  SPEAKER_INTERVAL_MS,
} from '../mesh-room-client';
import { CONNECT_TIMEOUT_MS, DISCONNECT_TIMEOUT_MS } from '../peer-link';

const TARGET = { type: 'meeting', id: 'meeting' };

/** `memberIds` are in join order, and `self` is the client under test. */
function buildRoom(version, memberIds) {
  const members = memberIds.map((id, joinOrder) => ({
    id,
    joinOrder,
    isMuted: false,
    isCameraOn: true,
    user: { id },
  }));
  return { name: 'room', version, members };
}

function buildSession(memberIds, iceConfiguration = { iceServers: [] }) {
  return { participantId: 'self', room: buildRoom(1, memberIds), iceConfiguration };
}

function buildSignalEvent(senderId, attempt, kind) {
  return {
    type: 'room.signal',
    envelope: { senderId, targetId: 'self', attempt, signal: { kind, sdp: kind } },
  };
}

function createClient(memberIds) {
  const webRtc = new FakeWebRtc();
  const signalling = {
    join: jest.fn(async () => buildSession(memberIds)),
    sendHeartbeat: jest.fn(async () => buildSession(memberIds)),
    leave: jest.fn(),
    sendSignal: jest.fn(),
    subscribe: jest.fn(() => () => undefined),
  };
  const client = new MeshRoomClient(webRtc, signalling);
  const emitEvent = async event => {
    signalling.subscribe.mock.calls[0][0](event);
    await jest.advanceTimersByTimeAsync(0);
  };
  const listSignals = () =>
    signalling.sendSignal.mock.calls.map(([{ targetId, attempt, signal }]) => [
      targetId,
      attempt,
      signal.kind,
    ]);
  return { client, webRtc, signalling, emitEvent, listSignals, getState: client.store.getState };
}

async function joinRoom(memberIds) {
  const context = createClient(memberIds);
  await context.client.startMicrophone();
  await context.client.setCamera('user');
  await context.client.join(TARGET);
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

async function joinConnectedRoom(memberIds) {
  const context = await joinRoom(memberIds);
  for (const senderId of memberIds.slice(0, -1)) {
    await context.emitEvent(buildSignalEvent(senderId, 1, 'answer'));
  }
  context.webRtc.connections.forEach(connection => connection.setConnectionState('connected'));
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('negotiation', () => {
  it('offers only to the participants who joined earlier', async () => {
    const { listSignals } = await joinRoom(['omar', 'self', 'noura']);

    expect(listSignals()).toEqual([['omar', 1, 'offer']]);
  });

  it('answers an offer that arrives before the join response', async () => {
    const { client, signalling, emitEvent, listSignals } = createClient(['self']);
    signalling.join.mockImplementation(async () => {
      await emitEvent({ type: 'room.updated', room: buildRoom(2, ['self', 'omar']) });
      await emitEvent(buildSignalEvent('omar', 1, 'offer'));
      return buildSession(['self']);
    });

    await client.join(TARGET);
    await jest.advanceTimersByTimeAsync(0);

    expect(listSignals()).toEqual([['omar', 1, 'answer']]);
  });

  it('offers again when the answer is lost', async () => {
    const { listSignals } = await joinRoom(['omar', 'self']);

    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    expect(listSignals().at(-1)).toEqual(['omar', 2, 'offer']);
  });

  it('gives a slow peer twice the time in the second attempt', async () => {
    const { listSignals } = await joinRoom(['omar', 'self']);

    await jest.advanceTimersByTimeAsync(3 * CONNECT_TIMEOUT_MS - 1);

    expect(listSignals()).toHaveLength(2);
  });

  it('answers only the newest of the offers that are queued', async () => {
    const { emitEvent, listSignals } = await joinRoom(['self', 'omar']);

    await Promise.all([1, 2].map(attempt => emitEvent(buildSignalEvent('omar', attempt, 'offer'))));

    expect(listSignals()).toEqual([['omar', 2, 'answer']]);
  });

  it('ignores the answer to a previous attempt', async () => {
    const { webRtc, emitEvent } = await joinRoom(['omar', 'self']);
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    await emitEvent(buildSignalEvent('omar', 1, 'answer'));

    expect(webRtc.connections[1].remoteDescription).toBeNull();
  });

  it('ignores a snapshot that is older than the current one', async () => {
    const { emitEvent, getState } = await joinRoom(['self']);
    await emitEvent({ type: 'room.updated', room: buildRoom(3, ['self', 'omar', 'noura']) });

    await emitEvent({ type: 'room.updated', room: buildRoom(2, ['self', 'omar']) });

    expect(getState().participants.map(({ id }) => id)).toEqual(['omar', 'noura']);
  });
});

describe('reconnection', () => {
  it('reports a lost connection', async () => {
    const { webRtc, getState } = await joinConnectedRoom(['omar', 'self']);

    webRtc.connections[0].setConnectionState('disconnected');

    expect(getState().status).toBe('reconnecting');
  });

  it('replaces a lost connection, with the newest TURN credentials', async () => {
    const { webRtc, signalling } = await joinConnectedRoom(['omar', 'self']);
    const renewed = { iceServers: [{ username: 'renewed' }] };
    signalling.sendHeartbeat.mockResolvedValue(buildSession(['omar', 'self'], renewed));
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    webRtc.connections[0].setConnectionState('disconnected');
    await jest.advanceTimersByTimeAsync(DISCONNECT_TIMEOUT_MS);

    expect(webRtc.connections[1].configuration).toEqual(renewed);
  });

  it('stays in the room while media flows and the server is unreachable', async () => {
    const { signalling, getState } = await joinConnectedRoom(['omar', 'self']);
    signalling.sendHeartbeat.mockRejectedValue(new Error('Network error'));

    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_TIMEOUT_MS);

    expect(getState().status).toBe('reconnecting');
  });

  it('ends when neither media nor the server is reachable', async () => {
    const { signalling, webRtc, getState } = await joinRoom(['omar', 'self']);
    signalling.sendHeartbeat.mockRejectedValue(new Error('Network error'));

    await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS);

    expect([getState().status, webRtc.openTracks]).toEqual(['removed', []]);
  });

  it('ends as cancelled when the organizer cancels', async () => {
    const { emitEvent, getState } = await joinRoom(['self']);

    await emitEvent({ type: 'room.removed', participantId: 'self', isCancelled: true });

    expect(getState().status).toBe('cancelled');
  });

  it('ends when a heartbeat finds the participant removed', async () => {
    const { signalling, getState } = await joinRoom(['self']);
    signalling.sendHeartbeat.mockResolvedValue(null);

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(getState().status).toBe('removed');
  });
});

describe('media', () => {
  it('lowers the video bitrate when the room grows', async () => {
    const { webRtc, emitEvent } = await joinConnectedRoom(['omar', 'self']);
    const [encoding] = webRtc.connections[0].video.sender.parameters.encodings;
    const initialBitrate = encoding.maxBitrate;

    await emitEvent({ type: 'room.updated', room: buildRoom(2, ['omar', 'self', 'noura']) });

    expect(encoding.maxBitrate).toBe(initialBitrate / 2);
  });

  it('silences the microphone and tells the room when muted', async () => {
    const { client, webRtc, signalling } = await joinConnectedRoom(['omar', 'self']);

    client.setMuted(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(webRtc.connections[0].audio.sender.track.enabled).toBe(false);
    expect(signalling.sendHeartbeat).toHaveBeenLastCalledWith('self', { isMuted: true, isCameraOn: true });
  });

  it('releases the camera when it is turned off', async () => {
    const { client, webRtc } = await joinConnectedRoom(['omar', 'self']);

    await client.setCamera(null);

    expect(webRtc.openTracks.map(track => track.kind)).toEqual(['audio']);
  });

  it('sends the rear camera after a flip', async () => {
    const { client, webRtc } = await joinConnectedRoom(['omar', 'self']);

    await client.setCamera('environment');
    await jest.advanceTimersByTimeAsync(0);

    expect(webRtc.connections[0].video.sender.track.constraints.video.facingMode).toBe('environment');
  });

  it('marks the loudest participant as the active speaker', async () => {
    const { webRtc, getState } = await joinConnectedRoom(['omar', 'noura', 'self']);
    webRtc.connections[0].audio.receiver.audioLevel = 0.1;
    webRtc.connections[1].audio.receiver.audioLevel = 0.4;

    await jest.advanceTimersByTimeAsync(SPEAKER_INTERVAL_MS);

    expect(getState().activeSpeakerId).toBe('noura');
  });
});

describe('leaving', () => {
  it('releases the devices, the connections and the timers', async () => {
    const { client, webRtc } = await joinConnectedRoom(['omar', 'self']);

    client.leave();

    expect([webRtc.openTracks, webRtc.connections[0].connectionState, jest.getTimerCount()]).toEqual([
      [],
      'closed',
      0,
    ]);
  });

  it('releases a camera that opens after the user has left', async () => {
    const { client, webRtc } = createClient(['self']);
    const startCapture = webRtc.startCapture.bind(webRtc);
    webRtc.startCapture = constraints => {
      client.leave();
      return startCapture(constraints);
    };

    await client.setCamera('user');

    expect(webRtc.openTracks).toEqual([]);
  });

  it('leaves a room whose join completes after the user has left', async () => {
    const { client, signalling } = createClient(['self']);
    const joining = client.join(TARGET);

    client.leave();
    await joining;

    expect(signalling.leave).toHaveBeenCalledWith('self');
  });
});
