import { createStore } from 'zustand';
import type { MediaState, RoomMember, RoomSession, RoomSnapshot } from '@/shared/api';
import { TaskQueue } from '@/shared/lib';
import { selectActiveSpeaker } from './active-speaker';
import { LocalMedia } from './local-media';
import { PeerLink } from './peer-link';
import {
  INITIAL_ROOM_STATE,
  type RoomClient,
  type RoomEvent,
  type RoomSignalling,
  type RoomState,
  type RoomTarget,
} from './room-client';
import { getVideoLimits } from './video-limits';
import type { CameraFacing, WebRtc } from './web-rtc';

export const HEARTBEAT_INTERVAL_MS = 5_000;
// The server removes a participant after this time without a heartbeat.
export const HEARTBEAT_TIMEOUT_MS = 30_000;
export const SPEAKER_INTERVAL_MS = 700;

type Peer = { member: RoomMember; link: PeerLink };

/** A full mesh: one peer connection to each other participant, negotiated through the server. */
export class MeshRoomClient implements RoomClient {
  readonly store = createStore<RoomState>(() => INITIAL_ROOM_STATE);

  private readonly localMedia: LocalMedia;
  private readonly peers = new Map<string, Peer>();
  private readonly heartbeatQueue = new TaskQueue();
  private readonly timers: ReturnType<typeof setInterval>[] = [];
  private session: RoomSession | null = null;
  private roomVersion = -1;
  private lastHeartbeatTime = 0;
  private isServerReachable = true;
  private isReadingAudioLevels = false;
  private hasLeft = false;
  private unsubscribe?: () => void;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly signalling: RoomSignalling,
  ) {
    this.localMedia = new LocalMedia(webRtc, () => this.applyLocalMedia());
  }

  startMicrophone(): Promise<void> {
    return this.localMedia.startMicrophone();
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
    this.applyLocalMedia();
  }

  async setCamera(facing: CameraFacing | null): Promise<void> {
    if (facing) {
      this.store.setState({ cameraFacing: facing });
    }
    await this.localMedia.setCamera(facing);
  }

  async join(target: RoomTarget): Promise<void> {
    // An event can arrive before the response that names this participant.
    const earlyEvents: RoomEvent[] = [];
    this.unsubscribe = this.signalling.subscribe(event =>
      this.session ? this.handleEvent(event) : earlyEvents.push(event),
    );
    const session = await this.signalling.join(target, this.getMediaState());
    if (this.hasLeft) {
      this.signalling.leave(session.participantId);
      return;
    }
    this.timers.push(
      setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS),
      setInterval(() => this.updateActiveSpeaker(), SPEAKER_INTERVAL_MS),
    );
    this.applySession(session);
    earlyEvents.forEach(event => this.handleEvent(event));
  }

  leave(): void {
    if (this.hasLeft) {
      return;
    }
    this.hasLeft = true;
    this.unsubscribe?.();
    this.timers.forEach(timer => clearInterval(timer));
    this.store.setState({ cameraTrack: null, participants: [] });
    this.peers.forEach(({ link }) => link.close());
    this.peers.clear();
    this.localMedia.release();
    if (this.session) {
      this.signalling.leave(this.session.participantId);
    }
  }

  private getMediaState(): MediaState {
    const { isMuted, cameraTrack } = this.store.getState();
    return { isMuted, isCameraOn: cameraTrack !== null };
  }

  private applyLocalMedia(): void {
    const microphoneTrack = this.localMedia.getTrack('audio');
    if (microphoneTrack) {
      microphoneTrack.enabled = !this.store.getState().isMuted;
    }
    this.store.setState({ cameraTrack: this.localMedia.getTrack('video') });
    this.peers.forEach(({ link }) => link.updateSenders());
    this.sendHeartbeat();
  }

  /** Heartbeats carry the media state, so they are sent in order. */
  private sendHeartbeat(): void {
    this.heartbeatQueue
      .run(async () => {
        if (this.session && !this.hasLeft) {
          const session = await this.signalling.sendHeartbeat(
            this.session.participantId,
            this.getMediaState(),
          );
          return session ? this.applySession(session) : this.handleRemoval();
        }
      })
      .catch(() => this.handleHeartbeatFailure());
  }

  private handleHeartbeatFailure(): void {
    this.isServerReachable = false;
    this.publishState();
    const hasMedia = [...this.peers.values()].some(({ link }) => link.status === 'connected');
    if (!hasMedia && Date.now() - this.lastHeartbeatTime >= HEARTBEAT_TIMEOUT_MS) {
      this.handleRemoval();
    }
  }

  private handleRemoval(status: 'removed' | 'cancelled' = 'removed'): void {
    if (!this.hasLeft) {
      this.leave();
      this.store.setState({ status });
    }
  }

  private handleEvent(event: RoomEvent): void {
    if (event.type === 'room.updated') {
      this.applySnapshot(event.room);
    } else if (event.type === 'room.signal') {
      const { senderId, targetId, attempt, signal } = event.envelope;
      if (targetId === this.session?.participantId) {
        this.peers.get(senderId)?.link.receiveSignal(attempt, signal);
      }
    } else if (event.participantId === this.session?.participantId) {
      this.handleRemoval(event.isCancelled ? 'cancelled' : 'removed');
    }
  }

  private applySession(session: RoomSession): void {
    this.session = session;
    this.lastHeartbeatTime = Date.now();
    this.isServerReachable = true;
    this.applySnapshot(session.room);
    this.publishState();
  }

  private applySnapshot({ version, members }: RoomSnapshot): void {
    const session = this.session;
    const self = members.find(member => member.id === session?.participantId);
    if (this.hasLeft || !session || !self || version <= this.roomVersion) {
      return;
    }
    this.roomVersion = version;
    const previousCount = this.peers.size;
    for (const [id, { link }] of this.peers) {
      if (!members.some(member => member.id === id)) {
        link.close();
        this.peers.delete(id);
      }
    }
    for (const member of members.filter(other => other !== self)) {
      const link = this.peers.get(member.id)?.link ?? this.createLink(session, self, member);
      this.peers.set(member.id, { member, link });
    }
    if (this.peers.size !== previousCount) {
      this.peers.forEach(({ link }) => link.updateSenders());
    }
    this.publishState();
  }

  private createLink(session: RoomSession, self: RoomMember, member: RoomMember): PeerLink {
    return new PeerLink({
      webRtc: this.webRtc,
      isOfferer: self.joinOrder > member.joinOrder,
      // Each heartbeat renews the TURN credentials.
      getIceConfiguration: () => (this.session ?? session).iceConfiguration,
      getLocalTrack: kind => this.localMedia.getTrack(kind),
      getVideoLimits: () => getVideoLimits(this.peers.size),
      sendSignal: (attempt, signal) =>
        this.signalling.sendSignal({ senderId: self.id, targetId: member.id, attempt, signal }),
      onChange: () => this.publishState(),
    });
  }

  private publishState(): void {
    if (this.hasLeft) {
      return;
    }
    const participants = [...this.peers.values()].map(({ member, link }) => ({
      ...member,
      status: link.status,
      videoTrack: member.isCameraOn && link.status === 'connected' ? link.videoTrack : null,
    }));
    const hasLostEveryPeer =
      participants.length > 0 && participants.every(({ status }) => status === 'reconnecting');
    const status = this.isServerReachable && !hasLostEveryPeer ? 'connected' : 'reconnecting';
    this.store.setState({ participants, status });
  }

  private async updateActiveSpeaker(): Promise<void> {
    if (this.isReadingAudioLevels) {
      return;
    }
    this.isReadingAudioLevels = true;
    const audiblePeers = [...this.peers.values()].filter(
      ({ member, link }) => !member.isMuted && link.status === 'connected',
    );
    const levels = await Promise.all(
      audiblePeers.map(async ({ member, link }) => ({
        participantId: member.id,
        level: await link.readAudioLevel(),
      })),
    );
    this.isReadingAudioLevels = false;
    const currentId = this.store.getState().activeSpeakerId;
    const activeSpeakerId = selectActiveSpeaker(levels, currentId);
    if (activeSpeakerId !== currentId) {
      this.store.setState({ activeSpeakerId });
    }
  }
}
