import { openAccount } from '@test/account';
import { buildCall, buildMeeting, buildRoomSession } from '@test/factories/meetings';
import { buildColleague } from '@test/factories/users';
import { Refusal } from '@test/fakes/api';
import { notificationModule } from '@/entities/notification';
import { settingsModule } from '@/entities/settings';
import { useDeviceStore } from '@/shared/lib';
import { callingModule, getCallManager } from '../call-manager';
import { RING_TIMEOUT_MS } from '../call-session';

const OMAR = buildColleague('omar');

let services;
let accountManager;
let callManager;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSession = () => callManager.store.getState().session;

async function emitCall(type, fields) {
  services.socketServer.emit({ type, call: buildCall(fields) });
  await flushPromises();
}

async function callOmar(media = 'video') {
  callManager.placeCall(OMAR, media);
  await flushPromises();
  return { id: getSession().state.subject.id, callerId: 'sara', calleeId: 'omar' };
}

async function joinMeeting() {
  callManager.joinMeeting(buildMeeting(), 'video');
  await flushPromises();
  return getSession();
}

async function reconnectSocket() {
  services.socketServer.dropConnection();
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const opened = await openAccount({ modules: [settingsModule, notificationModule, callingModule] });
  ({ services, manager: accountManager } = opened);
  callManager = getCallManager(opened.account);
  services.api.on('POST /calls/call/join', buildRoomSession());
  services.api.on('POST /meetings/review/join', buildRoomSession());
  await flushPromises();
});

describe('an incoming call', () => {
  it('stops ringing after 45 seconds when call.ended is lost', async () => {
    await emitCall('call.ringing');
    await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS - 1);
    expect(services.callHardware.sound).toBe('ringtone');

    await jest.advanceTimersByTimeAsync(1);

    expect([services.callHardware.sound, getSession()]).toEqual([null, null]);
  });

  it('stops ringing when another device accepts', async () => {
    await emitCall('call.ringing');

    await emitCall('call.accepted', { state: 'active' });

    expect([services.callHardware.sound, getSession()]).toEqual([null, null]);
  });

  it('does not end the call that another device accepted first', async () => {
    services.socketServer.on('call.accept', () => {
      throw new Refusal(409, 'call_not_ringing');
    });
    await emitCall('call.ringing');

    await getSession().accept('audio');
    await flushPromises();

    expect(services.socketServer.getFrames('call.end')).toEqual([]);
  });

  it('joins once when Accept is pressed twice', async () => {
    await emitCall('call.ringing');

    await Promise.all([getSession().accept('video'), getSession().accept('video')]);

    expect(services.api.getRequests('POST /calls/call/join')).toHaveLength(1);
  });

  it('rings on a device that connects while it is ringing', async () => {
    services.api.on('GET /calls/current', { call: buildCall({ remainingRingMs: 20_000 }) });

    await reconnectSocket();

    expect(services.callHardware.sound).toBe('ringtone');
  });

  it('does not ring when its events arrive in reverse order', async () => {
    await emitCall('call.ended', { state: 'missed', endReason: 'cancelled' });

    await emitCall('call.ringing');

    expect(getSession()).toBeNull();
  });

  it('has a notification in the background for as long as it rings', async () => {
    useDeviceStore.setState({ isForeground: false });
    await emitCall('call.ringing');

    await emitCall('call.ended', { state: 'missed', endReason: 'cancelled' });

    expect(services.notifications.history).toMatchObject([{ title: 'Incoming video call', body: 'Omar' }]);
    expect(services.notifications.displayed.size).toBe(0);
  });
});

describe('an outgoing call', () => {
  it('ends unanswered after 45 seconds when call.ended is lost', async () => {
    await callOmar();

    await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS);

    expect([getSession().state.outcome.type, services.callHardware.sound]).toEqual(['noAnswer', null]);
  });

  it.each(['busy', 'declined'])('reports that the callee is %s', async endReason => {
    const call = await callOmar();

    await emitCall('call.ended', { ...call, state: 'missed', endReason });

    expect(getSession().state.outcome.type).toBe(endReason);
  });

  it('joins the call of a peer who called at the same time', async () => {
    await callOmar();
    await emitCall('call.ringing');

    await emitCall('call.accepted', { state: 'active' });

    expect(getSession().state).toMatchObject({ phase: 'joined', subject: { id: 'call' } });
  });

  it('joins after a reconnection when call.accepted was lost', async () => {
    const call = await callOmar();
    services.api.on('GET /calls/current', { call: buildCall({ ...call, state: 'active' }) });
    services.api.on(`POST /calls/${call.id}/join`, buildRoomSession());

    await reconnectSocket();

    expect(getSession().state.phase).toBe('joined');
  });

  it('is not placed without the microphone permission', async () => {
    services.permissions.statuses.microphone = 'blocked';

    await callOmar();

    expect(getSession().state.outcome.type).toBe('microphoneDenied');
    expect(services.socketServer.getFrames('call.invite')).toEqual([]);
  });

  it('is not placed when it is cancelled during the permission prompt', async () => {
    callManager.placeCall(OMAR, 'video');

    getSession().hangUp();
    await flushPromises();

    expect([services.socketServer.getFrames('call.invite'), services.callHardware.isAcquired]).toEqual([
      [],
      false,
    ]);
  });

  it('does not replace a meeting in progress', async () => {
    const session = await joinMeeting();

    await callOmar();

    expect(getSession()).toBe(session);
  });
});

describe('a room', () => {
  const listHeldDevices = ({ room }) => ({
    microphone: room.isMicrophoneOpen,
    camera: room.store.getState().cameraTrack !== null,
    wakeLock: services.callHardware.isAcquired,
  });
  const NO_DEVICES = { microphone: false, camera: false, wakeLock: false };

  it('is joined audio-only when only the camera is denied', async () => {
    services.permissions.statuses.camera = 'blocked';

    const session = await joinMeeting();

    expect(listHeldDevices(session)).toEqual({ microphone: true, camera: false, wakeLock: true });
  });

  it('releases the camera, the microphone and the wake lock on leaving', async () => {
    const session = await joinMeeting();

    session.hangUp();

    expect(listHeldDevices(session)).toEqual(NO_DEVICES);
  });

  it('releases the devices when the server refuses the join', async () => {
    services.api.refuse('POST /meetings/review/join', 409, 'room_full');

    expect(listHeldDevices(await joinMeeting())).toEqual(NO_DEVICES);
  });

  it('releases the devices when the account closes', async () => {
    const session = await joinMeeting();

    accountManager.closeAccount();

    expect(listHeldDevices(session)).toEqual(NO_DEVICES);
  });

  it('keeps the microphone and pauses the camera in the background', async () => {
    const session = await joinMeeting();

    useDeviceStore.setState({ isForeground: false });

    expect(listHeldDevices(session)).toEqual({ microphone: true, camera: false, wakeLock: true });
  });

  it('resumes the camera in the foreground', async () => {
    const session = await joinMeeting();
    useDeviceStore.setState({ isForeground: false });

    useDeviceStore.setState({ isForeground: true });

    expect(listHeldDevices(session).camera).toBe(true);
  });
});
