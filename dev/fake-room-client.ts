import { createStore } from 'zustand';
import {
  INITIAL_ROOM_STATE,
  type CameraFacing,
  type RoomClient,
  type RoomSignalling,
  type RoomState,
  type RoomTarget,
} from '@/shared/room';

/** Joins through the server and lists who was there, with no media and no heartbeats. */
export class FakeRoomClient implements RoomClient {
  readonly store = createStore<RoomState>(() => INITIAL_ROOM_STATE);
  isMicrophoneOpen = false;
  private participantId?: string;

  constructor(private readonly signalling: RoomSignalling) {}

  async startMicrophone(): Promise<void> {
    this.isMicrophoneOpen = true;
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
  }

  async setCamera(facing: CameraFacing | null): Promise<void> {
    this.store.setState(
      facing
        ? { cameraFacing: facing, cameraTrack: { kind: 'video', enabled: true } }
        : { cameraTrack: null },
    );
  }

  async join(target: RoomTarget): Promise<void> {
    const { isMuted, cameraTrack } = this.store.getState();
    const { participantId, room } = await this.signalling.join(target, {
      isMuted,
      isCameraOn: Boolean(cameraTrack),
    });
    this.participantId = participantId;
    const others = room.members.filter(member => member.id !== participantId);
    const participants = others.map(member => ({
      ...member,
      status: 'connected' as const,
      videoTrack: null,
    }));
    this.store.setState({ status: 'connected', participants });
  }

  leave(): void {
    this.isMicrophoneOpen = false;
    this.store.setState({ cameraTrack: null, participants: [] });
    if (this.participantId) {
      this.signalling.leave(this.participantId);
    }
  }
}
