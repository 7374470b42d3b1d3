import type { StoreApi } from 'zustand';
import type {
  MediaState,
  RoomMember,
  RoomRemovedEvent,
  RoomSession,
  RoomSignalEvent,
  RoomUpdatedEvent,
  SignalEnvelope,
} from '@/shared/api';
import type { CameraFacing, MediaTrack } from './web-rtc';

export type RoomTarget = { type: 'call' | 'meeting'; id: string };
export type PeerStatus = 'connecting' | 'connected' | 'reconnecting';
export type RemoteParticipant = RoomMember & { status: PeerStatus; videoTrack: MediaTrack | null };

export type RoomState = {
  /** `removed`: the server dropped this device, or it stayed unreachable. `cancelled`: by the organizer. */
  status: 'idle' | 'connected' | 'reconnecting' | 'removed' | 'cancelled';
  isMuted: boolean;
  cameraTrack: MediaTrack | null;
  cameraFacing: CameraFacing;
  participants: RemoteParticipant[];
  activeSpeakerId: string | null;
};

export const INITIAL_ROOM_STATE: RoomState = {
  status: 'idle',
  isMuted: false,
  cameraTrack: null,
  cameraFacing: 'user',
  participants: [],
  activeSpeakerId: null,
};

/** One visit to one room. The devices can be opened before `join`, while a call rings. */
export interface RoomClient {
  readonly store: StoreApi<RoomState>;
  startMicrophone(): Promise<void>;
  setMuted(isMuted: boolean): void;
  /** `null` turns the camera off. */
  setCamera(facing: CameraFacing | null): Promise<void>;
  join(target: RoomTarget): Promise<void>;
  /** Releases the devices and connections. The client cannot be used afterwards. */
  leave(): void;
}

export type RoomEvent = RoomSignalEvent | RoomUpdatedEvent | RoomRemovedEvent;

export interface RoomSignalling {
  join(target: RoomTarget, mediaState: MediaState): Promise<RoomSession>;
  /** Resolves to `null` if the participant is no longer in the room. */
  sendHeartbeat(participantId: string, mediaState: MediaState): Promise<RoomSession | null>;
  leave(participantId: string): void;
  sendSignal(envelope: SignalEnvelope): void;
  subscribe(listener: (event: RoomEvent) => void): () => void;
}
