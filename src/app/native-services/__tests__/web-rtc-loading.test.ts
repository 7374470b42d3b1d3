import { createNativeMeetingsServices } from '../meetings';

const mockRecordLoad = jest.fn();

jest.mock('../call-hardware', () => ({ createCallHardware: jest.fn() }));
jest.mock('react-native-webrtc', () => {
  mockRecordLoad();
  const stream = { getTracks: () => [{ kind: 'audio' }], toURL: () => 'stream' };
  return { mediaDevices: { getUserMedia: async () => stream } };
});

it('loads react-native-webrtc only when a call starts the microphone', async () => {
  const room = createNativeMeetingsServices().createRoomClient({});
  expect(mockRecordLoad).not.toHaveBeenCalled();

  await room.startMicrophone();

  expect(mockRecordLoad).toHaveBeenCalledTimes(1);
});
