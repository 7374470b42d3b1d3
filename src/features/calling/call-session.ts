import { createStore, type StoreApi } from 'zustand';
import type { Account } from '@/entities/account';
import { getErrorCode, type CallDetails, type UserSummary } from '@/shared/api';
import type { RoomClient } from '@/shared/room';
import { CallDevices } from './call-devices';
import { createRoomSignalling } from './signalling';

export const RING_TIMEOUT_MS = 45_000;

export type CallMedia = CallDetails['media'];
export type CallSubject =
  | { type: 'call'; id: string; peer: UserSummary; media: CallMedia }
  | { type: 'meeting'; id: string; title: string; media: CallMedia };

/** An end that the user is told about. Any other end just closes the screen. */
export type CallOutcome =
  | { type: 'noAnswer' | 'declined' | 'busy' | 'disconnected' | 'meetingCancelled' }
  | { type: 'microphoneDenied' | 'microphoneUnavailable' }
  | { type: 'failed'; error: unknown };

export type CallState = {
  subject: CallSubject;
  phase: 'incoming' | 'preparing' | 'outgoing' | 'joining' | 'joined' | 'ended';
  joinedAt: number | null;
  outcome: CallOutcome | null;
};

const OUTCOMES_BY_END_REASON: Partial<Record<NonNullable<CallDetails['endReason']>, CallOutcome>> = {
  timeout: { type: 'noAnswer' },
  declined: { type: 'declined' },
  busy: { type: 'busy' },
  disconnected: { type: 'disconnected' },
};

/** One call or one visit to a meeting on this device, from the first ring to the release of the devices. */
export class CallSession {
  readonly store: StoreApi<CallState>;
  readonly room: RoomClient;
  readonly devices: CallDevices;
  private stopRinging?: () => void;

  constructor(
    private readonly account: Account,
    subject: CallSubject,
  ) {
    this.store = createStore<CallState>(() => ({
      subject,
      phase: 'preparing',
      joinedAt: null,
      outcome: null,
    }));
    this.room = account.services.createRoomClient(createRoomSignalling(account.socket));
    this.devices = new CallDevices(account.services, this.room);
    this.room.store.subscribe(({ status }) => {
      if (status === 'removed' || status === 'cancelled') {
        this.finish({ type: status === 'removed' ? 'disconnected' : 'meetingCancelled' });
      }
    });
  }

  get state(): CallState {
    return this.store.getState();
  }

  /** Places the call, or joins the meeting. */
  start(): Promise<void> {
    const { subject } = this.state;
    return this.runWithDevices(subject.media, async () => {
      if (subject.type === 'meeting') {
        return this.joinRoom();
      }
      const { callHardware } = this.account.services;
      callHardware.startRingback();
      this.store.setState({ phase: 'outgoing' });
      this.limitRinging(RING_TIMEOUT_MS, () => callHardware.stopRingback());
      const { id: callId, peer, media } = subject;
      await this.account.socket.request({ type: 'call.invite', callId, calleeId: peer.id, media });
    });
  }

  ring(durationMs: number): void {
    const { callHardware } = this.account.services;
    callHardware.startRingtone(durationMs);
    this.store.setState({ phase: 'incoming' });
    this.limitRinging(durationMs, () => callHardware.stopRingtone());
  }

  async accept(media: CallMedia): Promise<void> {
    if (this.state.phase !== 'incoming') {
      return;
    }
    this.stopRinging?.();
    this.store.setState({ phase: 'preparing' });
    await this.runWithDevices(media, async () => {
      this.store.setState({ phase: 'joining' });
      await this.account.socket.request({ type: 'call.accept', callId: this.state.subject.id });
      await this.joinRoom();
    });
  }

  /** Declines, cancels or leaves, according to the phase. If the frame is lost, the server times out. */
  hangUp(outcome: CallOutcome | null = null): void {
    const { phase, subject } = this.state;
    if (subject.type === 'call' && phase !== 'ended') {
      // Until this device has accepted, another one may have, and a decline cannot end that call.
      const isUnanswered = phase === 'incoming' || phase === 'preparing';
      this.account.socket.send({ type: isUnanswered ? 'call.decline' : 'call.end', callId: subject.id });
    }
    this.finish(outcome);
  }

  handleAccepted(call: CallDetails): void {
    const { phase, subject } = this.state;
    if (phase === 'incoming' && call.id === subject.id) {
      this.finish(null);
    }
    // When two users call each other at once, the server accepts one call, which can be the peer's.
    if (
      phase === 'outgoing' &&
      subject.type === 'call' &&
      [call.callerId, call.calleeId].includes(subject.peer.id)
    ) {
      this.store.setState({ subject: { ...subject, id: call.id } });
      this.joinRoom().catch(error => this.hangUp({ type: 'failed', error }));
    }
  }

  handleEnded({ id, endReason, callerId, startedAt }: CallDetails): void {
    if (id === this.state.subject.id) {
      const isExplained = endReason && (startedAt || callerId === this.account.userId);
      this.finish((isExplained && OUTCOMES_BY_END_REASON[endReason]) || null);
    }
  }

  /** Ends the session on this device only. */
  finish(outcome: CallOutcome | null): void {
    if (this.hasEnded()) {
      return;
    }
    this.stopRinging?.();
    this.store.setState({ phase: 'ended', outcome });
    this.devices.release();
  }

  private hasEnded(): boolean {
    return this.state.phase === 'ended';
  }

  private async runWithDevices(media: CallMedia, run: () => Promise<void>): Promise<void> {
    const { subject } = this.state;
    try {
      const problem = await this.devices.open({
        withCamera: media === 'video',
        prefersSpeaker: subject.type === 'meeting' || subject.media === 'video',
      });
      if (problem) {
        this.finish({ type: problem });
      } else if (!this.hasEnded()) {
        await run();
      }
    } catch (error) {
      if (getErrorCode(error) === 'call_not_ringing') {
        // Not a hang-up, because another device of this user may have accepted.
        this.finish({ type: 'failed', error });
      } else {
        this.hangUp({ type: 'failed', error });
      }
    }
  }

  private async joinRoom(): Promise<void> {
    if (this.hasEnded()) {
      return;
    }
    this.stopRinging?.();
    this.store.setState({ phase: 'joining' });
    const { type, id } = this.state.subject;
    await this.room.join({ type, id });
    if (!this.hasEnded()) {
      this.store.setState({ phase: 'joined', joinedAt: Date.now() });
    }
  }

  /** Ringing has a timeout of its own, because `call.ended` can be lost. */
  private limitRinging(durationMs: number, stopSound: () => void): void {
    const timer = setTimeout(
      () => (this.state.phase === 'outgoing' ? this.hangUp({ type: 'noAnswer' }) : this.finish(null)),
      durationMs,
    );
    this.stopRinging = () => {
      this.stopRinging = undefined;
      clearTimeout(timer);
      stopSound();
    };
  }
}
