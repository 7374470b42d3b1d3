import notifee from '@notifee/react-native';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { createCallHardware } from '../call-hardware';
import { NativeVideoView, nativeWebRtc } from '../web-rtc';

const mockStream = { getTracks: () => [{ kind: 'video' }], toURL: () => 'stream', release: jest.fn() };

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: async () => mockStream },
  MediaStream: jest.fn(() => mockStream),
  RTCView: 'RTCView',
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({
  startRingtone: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  startProximitySensor: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { BLUETOOTH_CONNECT: 'bluetooth' } },
  request: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 },
  registerForegroundService: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
}));

function acquireHardware(prefersSpeaker = false) {
  const hardware = createCallHardware();
  hardware.acquire({ prefersSpeaker, notificationTitle: 'Call in progress' });
  return hardware;
}

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => jest.clearAllMocks());

describe('call hardware', () => {
  it('runs a microphone foreground service on Android only', async () => {
    acquireHardware();
    await flushPromises();

    const serviceTypes = notifee.displayNotification.mock.calls.map(
      ([{ android }]) => android.foregroundServiceTypes,
    );
    expect(serviceTypes).toEqual(Platform.OS === 'android' ? [[128]] : []);
  });

  it('requests the Bluetooth permission on Android only', async () => {
    await createCallHardware().requestHeadsetPermission();

    expect(request.mock.calls).toEqual(Platform.OS === 'android' ? [['bluetooth']] : []);
  });

  it('vibrates for as long as it rings', () => {
    createCallHardware().startRingtone(40_000);

    const [, pattern] = InCallManager.startRingtone.mock.lastCall;
    expect(pattern.reduce((totalMs, stepMs) => totalMs + stepMs)).toBe(40_000);
  });

  it('releases the audio session, the wake lock and the service', async () => {
    acquireHardware().release();
    await flushPromises();

    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    [false, null],
    [true, false],
  ])('turns the speaker off with prefersSpeaker %s by forcing %s', async (prefersSpeaker, expectedFlag) => {
    acquireHardware(prefersSpeaker).setSpeakerOn(false);
    await flushPromises();

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
  });
});

describe('react-native-webrtc', () => {
  it('frees the device by releasing the stream with its tracks', async () => {
    const capture = await nativeWebRtc.startCapture({ audio: true });

    capture.release();

    expect(mockStream.release).toHaveBeenCalledWith();
  });

  it('renders the camera through the stream of its capture', async () => {
    const { track } = await nativeWebRtc.startCapture({ video: { facingMode: 'user' } });

    render(<NativeVideoView track={track} />);

    expect(screen.toJSON().props.streamURL).toBe('stream');
  });

  it('releases no stream when a view unmounts', async () => {
    const { track } = await nativeWebRtc.startCapture({ video: { facingMode: 'user' } });

    render(<NativeVideoView track={track} />).unmount();

    expect(mockStream.release).not.toHaveBeenCalled();
  });

  it('leaves a remote track to its connection when playback stops', () => {
    const stopPlayback = nativeWebRtc.startPlayback({ kind: 'video' });

    stopPlayback();

    expect(mockStream.release).toHaveBeenCalledWith(false);
  });
});
