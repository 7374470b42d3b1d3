import { MeshRoomClient } from '@/shared/room';
import type { MeetingsServices } from '@/shared/services';
import { createCallHardware } from './call-hardware';
import { NativeVideoView, nativeWebRtc } from './web-rtc';

export function createNativeMeetingsServices(): MeetingsServices {
  return {
    callHardware: createCallHardware(),
    createRoomClient: signalling => new MeshRoomClient(nativeWebRtc, signalling),
    VideoView: NativeVideoView,
  };
}
