import { MeshRoomClient } from '@/shared/room';
import type { MeetingsServices } from '@/shared/services';
import { FakeCallHardware } from '../fake-call-hardware';
import { FakeRoomClient } from '../fake-room-client';
import { BrowserVideoView, browserWebRtc } from './web-rtc';

export function createBrowserMeetingsServices(): MeetingsServices {
  // `?fakeRoom` is for a computer without a microphone.
  const usesFakeRoom = new URLSearchParams(location.search).has('fakeRoom');
  return {
    callHardware: new FakeCallHardware(),
    createRoomClient: signalling =>
      usesFakeRoom ? new FakeRoomClient(signalling) : new MeshRoomClient(browserWebRtc, signalling),
    VideoView: usesFakeRoom ? () => null : BrowserVideoView,
  };
}
