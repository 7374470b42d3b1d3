import { createStore } from 'zustand';
import type { MediaState, RoomSession } from '@/shared/api';
import {
  INITIAL_ROOM_STATE,
  type CameraFacing,
  type RoomClient,
  type RoomSignalling,
  type RoomState,
  type RoomTarget,
} from '@/shared/room';

const HEARTBEAT_INTERVAL_MS = 2_000;

/** Joins through the server and polls it for the participants. It sends no media. */
export class FakeRoomClient implements RoomClient {
  readonly store = createStore<RoomState>(() => INITIAL_ROOM_STATE);
  isMicrophoneOpen = false;
  private hasLeft = false;
  private participantId?: string;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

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
    const session = await this.signalling.join(target, this.getMediaState());
    const { participantId } = session;
    if (this.hasLeft) {
      this.signalling.leave(participantId);
      return;
    }
    this.participantId = participantId;
    this.applySession(session);
    this.heartbeatTimer = setInterval(() => {
      this.signalling.sendHeartbeat(participantId, this.getMediaState()).then(
        newSession => this.applySession(newSession),
        () => this.store.setState({ status: 'reconnecting' }),
      );
    }, HEARTBEAT_INTERVAL_MS);
  }

  leave(): void {
    this.hasLeft = true;
    clearInterval(this.heartbeatTimer);
    this.isMicrophoneOpen = false;
    this.store.setState({ cameraTrack: null, participants: [] });
    if (this.participantId) {
      this.signalling.leave(this.participantId);
    }
  }

  private getMediaState(): MediaState {
    const { isMuted, cameraTrack } = this.store.getState();
    return { isMuted, isCameraOn: cameraTrack !== null };
  }

  private applySession(session: RoomSession | null): void {
    const participants = (session?.room.members ?? [])
      .filter(member => member.id !== this.participantId)
      .map(member => ({ ...member, status: 'connected' as const, videoTrack: null }));
    this.store.setState({ status: session ? 'connected' : 'removed', participants });
  }
}
