import { pick } from '@react-native-documents/picker';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createSound } from 'react-native-nitro-sound';
import { request } from 'react-native-permissions';
import { createAudioPlayer, createAudioRecorder } from '../audio';
import { acquireKeepAwake, releaseKeepAwake } from '../keep-awake';
import { permissions } from '../permissions';
import { pickers } from '../pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: { IOS: { MICROPHONE: 'ios' }, ANDROID: { RECORD_AUDIO: 'android' } },
}));

describe('pickers', () => {
  it('asks the library for photos of at most 2048 pixels, with HEIC converted', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] });

    await pickers.pickPhotos(10);

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      maxWidth: 2048,
      maxHeight: 2048,
      selectionLimit: 10,
      assetRepresentationMode: 'compatible',
    });
  });

  it('gives a photo a readable name and keeps its size', async () => {
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///1', type: 'image/jpg', width: 4, height: 3 }],
    });

    expect(await pickers.takePhoto()).toMatchObject([
      { name: expect.stringMatching(/^IMG_\d+\.jpg$/), width: 4, height: 3 },
    ]);
  });

  it('rejects when there is no camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickers.takePhoto()).rejects.toThrow('camera_unavailable');
  });

  it('returns no files when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickFiles({ allowsMultiple: true })).toEqual([]);
  });

  it('describes a file whose provider gives no name or type', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null }]);

    expect(await pickers.pickFiles({ allowsMultiple: true })).toEqual([
      { uri: 'content://1', name: 'file', mime: 'application/octet-stream' },
    ]);
  });
});

describe('permissions', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])("reports the platform's %s as %s", async (nativeStatus, expectedStatus) => {
    request.mockImplementation(async permission => permission === Platform.OS && nativeStatus);

    expect(await permissions.request('microphone')).toBe(expectedStatus);
  });
});

describe('audio', () => {
  let sound;
  const listeners = { onLevel: jest.fn(), onInterruption: jest.fn() };

  function emitLevel() {
    sound.addRecordBackListener.mock.calls[0][0]({ currentMetering: -20, currentPosition: 100 });
  }

  beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
    sound = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
    createSound.mockReturnValue(sound);
  });

  afterEach(() => {
    jest.useRealTimers();
    ['call', 'recording', 'playback'].forEach(releaseKeepAwake);
  });

  it('keeps the screen awake until a recording stops', async () => {
    const recorder = createAudioRecorder();

    await recorder.start(listeners);
    await recorder.stop();

    expect([activateKeepAwake.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 1]);
  });

  it('keeps the screen awake for the call that stopped a playback', async () => {
    const player = createAudioPlayer();
    await player.play('file:///note.m4a', { positionMs: 0, speed: 1 });
    acquireKeepAwake('call');

    await player.stop();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('reports metered levels', async () => {
    await createAudioRecorder().start(listeners);

    emitLevel();

    expect(sound.startRecorder).toHaveBeenCalledWith('/caches/recording.m4a', expect.anything(), true);
    expect(listeners.onLevel).toHaveBeenCalledWith(-20, 100);
  });

  it('reports an interruption when levels stop arriving', async () => {
    await createAudioRecorder().start(listeners);
    emitLevel();

    jest.advanceTimersByTime(2000);

    expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('reports no interruption after a stop', async () => {
    const recorder = createAudioRecorder();
    await recorder.start(listeners);
    emitLevel();

    await recorder.stop();
    jest.runAllTimers();

    expect(listeners.onInterruption).not.toHaveBeenCalled();
  });

  it('sets the position and the speed once the player exists', async () => {
    sound.startPlayer.mockImplementation(async () => expect(sound.setPlaybackSpeed).not.toHaveBeenCalled());

    await createAudioPlayer().play('file:///note.m4a', { positionMs: 3000, speed: 1.5 });

    expect([sound.seekToPlayer.mock.calls, sound.setPlaybackSpeed.mock.calls]).toEqual([[[3000]], [[1.5]]]);
  });
});
