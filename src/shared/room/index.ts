export { MeshRoomClient } from './mesh-room-client';
export {
  INITIAL_ROOM_STATE,
  type PeerStatus,
  type RoomClient,
  type RoomSignalling,
  type RoomState,
  type RoomTarget,
} from './room-client';
export type { CameraFacing, MediaTrack, WebRtc } from './web-rtc';
