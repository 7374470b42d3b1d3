import type { ComponentType } from 'react';
import type { MediaTrack, RoomClient, RoomSignalling } from '@/shared/room';

export type VideoViewProps = { track: MediaTrack; isMirrored?: boolean };

export type CallHardwareOptions = {
  /** Without a headset, sound starts on the speaker instead of the earpiece. */
  prefersSpeaker: boolean;
  /** The text of Android's ongoing notification. */
  notificationTitle: string;
};

export type CallHardware = {
  startRingtone: (durationMs: number) => void;
  stopRingtone: () => void;
  startRingback: () => void;
  stopRingback: () => void;
  /** Call it before `acquire`. After a denial, calls work without Bluetooth headsets. */
  requestHeadsetPermission: () => Promise<void>;
  /** Until `release`, routes audio as a call, keeps it running in the background, and keeps the screen awake. */
  acquire: (options: CallHardwareOptions) => void;
  release: () => void;
  setSpeakerOn: (isOn: boolean) => void;
};

export type MeetingsServices = {
  callHardware: CallHardware;
  createRoomClient: (signalling: RoomSignalling) => RoomClient;
  /** Fills its parent with a camera track. */
  VideoView: ComponentType<VideoViewProps>;
};
