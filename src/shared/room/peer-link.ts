import type { IceConfiguration, SignalEnvelope } from '@/shared/api';
import { TaskQueue } from '@/shared/lib';
import type { PeerStatus } from './room-client';
import type { VideoLimits } from './video-limits';
import type { MediaTrack, PeerConnection, TrackKind, Transceiver, WebRtc } from './web-rtc';

type Signal = SignalEnvelope['signal'];

export type PeerLinkOptions = {
  webRtc: WebRtc;
  isOfferer: boolean;
  getIceConfiguration(): IceConfiguration;
  getLocalTrack(kind: TrackKind): MediaTrack | null;
  getVideoLimits(): VideoLimits;
  sendSignal(attempt: number, signal: Signal): void;
  onChange(): void;
};

const TRACK_KINDS: TrackKind[] = ['audio', 'video'];
export const CONNECT_TIMEOUT_MS = 10_000;
const MAX_CONNECT_TIMEOUT_MS = 40_000;
export const DISCONNECT_TIMEOUT_MS = 3_000;

/**
 * The media path to one participant.
 *
 * A connection has one offer and one answer, and is never renegotiated: both transceivers exist from the
 * start, and only their tracks change. After any failure the offerer starts a new connection, so offers
 * never collide and a lost signal needs no handling of its own.
 */
export class PeerLink {
  status: PeerStatus = 'connecting';
  videoTrack: MediaTrack | null = null;

  private readonly queue = new TaskQueue();
  private connection: PeerConnection | null = null;
  private attempt = 0;
  private newestOfferAttempt = 0;
  private connectTimeoutMs = CONNECT_TIMEOUT_MS;
  private isClosed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private playbackStoppers: (() => void)[] = [];

  constructor(private readonly options: PeerLinkOptions) {
    if (options.isOfferer) {
      this.connect();
    }
  }

  receiveSignal(attempt: number, signal: Signal): void {
    if (signal.kind === 'offer') {
      this.newestOfferAttempt = Math.max(this.newestOfferAttempt, attempt);
    }
    this.enqueue(async () => {
      if (signal.kind === 'offer') {
        await this.answerOffer(attempt, signal.sdp);
      } else if (attempt !== this.attempt) {
        return;
      } else if (signal.kind === 'candidate') {
        await this.connection?.addIceCandidate({ candidate: signal.candidate, sdpMid: signal.sdpMid });
      } else {
        await this.connection?.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
        await this.startMedia();
      }
    });
  }

  /** Applies the current local tracks and video limits. */
  updateSenders(): void {
    this.enqueue(() => this.applySenders());
  }

  async readAudioLevel(): Promise<number> {
    let audioLevel = 0;
    // getStats rejects if the connection closes meanwhile.
    const reports = await this.findTransceiver('audio')
      ?.receiver.getStats()
      .catch(() => null);
    reports?.forEach(report => {
      if (report.type === 'inbound-rtp') {
        audioLevel = report.audioLevel ?? 0;
      }
    });
    return audioLevel;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.closeConnection();
  }

  private enqueue(task: () => Promise<void>): void {
    this.queue
      .run(async () => (this.isClosed ? undefined : task()))
      .catch(error => {
        // The retry timer replaces a connection that a failed step left unconnected.
        if (!this.isClosed) {
          console.warn(`Peer connection step failed in attempt ${this.attempt}`, error);
        }
      });
  }

  private connect(): void {
    this.scheduleRetry(this.connectTimeoutMs);
    // With a fixed timeout, a peer that is slower than it would never connect.
    this.connectTimeoutMs = Math.min(2 * this.connectTimeoutMs, MAX_CONNECT_TIMEOUT_MS);
    this.enqueue(async () => {
      const connection = this.openConnection(this.attempt + 1);
      TRACK_KINDS.forEach(kind => connection.addTransceiver(kind, { direction: 'sendrecv' }));
      await this.sendDescription(connection, 'offer', await connection.createOffer());
    });
  }

  private async answerOffer(attempt: number, sdp: string): Promise<void> {
    if (this.options.isOfferer || attempt <= this.attempt || attempt < this.newestOfferAttempt) {
      return;
    }
    const connection = this.openConnection(attempt);
    await connection.setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.sendDescription(connection, 'answer', await connection.createAnswer());
    await this.startMedia();
  }

  private async sendDescription(
    connection: PeerConnection,
    kind: 'offer' | 'answer',
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    // setLocalDescription starts the candidates, which must reach the peer after the description.
    this.options.sendSignal(this.attempt, { kind, sdp });
    await connection.setLocalDescription({ type: kind, sdp });
  }

  private openConnection(attempt: number): PeerConnection {
    this.closeConnection();
    const connection = this.options.webRtc.createPeerConnection(this.options.getIceConfiguration());
    this.connection = connection;
    this.attempt = attempt;
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate?.candidate) {
        const sdpMid = candidate.sdpMid ?? null;
        this.options.sendSignal(attempt, { kind: 'candidate', candidate: candidate.candidate, sdpMid });
      }
    });
    connection.addEventListener('connectionstatechange', () => {
      if (connection === this.connection) {
        this.handleConnectionState(connection.connectionState);
      }
    });
    this.options.onChange();
    return connection;
  }

  private closeConnection(): void {
    this.playbackStoppers.forEach(stopPlayback => stopPlayback());
    this.connection?.close();
    this.playbackStoppers = [];
    this.connection = null;
    this.videoTrack = null;
  }

  private handleConnectionState(state: string): void {
    if (state === 'connected') {
      clearTimeout(this.retryTimer);
      this.connectTimeoutMs = CONNECT_TIMEOUT_MS;
      this.status = 'connected';
    } else if (this.status === 'connected') {
      this.scheduleRetry(DISCONNECT_TIMEOUT_MS);
      this.status = 'reconnecting';
    }
    this.options.onChange();
  }

  private scheduleRetry(delayMs: number): void {
    clearTimeout(this.retryTimer);
    if (this.options.isOfferer) {
      this.retryTimer = setTimeout(() => this.connect(), delayMs);
    }
  }

  private findTransceiver(kind: TrackKind): Transceiver | undefined {
    return this.connection?.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
  }

  private async startMedia(): Promise<void> {
    const tracks = TRACK_KINDS.flatMap(kind => this.findTransceiver(kind)?.receiver.track ?? []);
    this.playbackStoppers = tracks.map(track => this.options.webRtc.startPlayback(track));
    this.videoTrack = this.findTransceiver('video')?.receiver.track ?? null;
    this.options.onChange();
    await this.applySenders();
  }

  private async applySenders(): Promise<void> {
    for (const kind of TRACK_KINDS) {
      await this.findTransceiver(kind)?.sender.replaceTrack(this.options.getLocalTrack(kind));
    }
    const sender = this.findTransceiver('video')?.sender;
    const parameters = sender?.getParameters();
    if (sender && parameters?.encodings[0]) {
      Object.assign(parameters.encodings[0], this.options.getVideoLimits());
      await sender.setParameters(parameters);
    }
  }
}
