import { v4 as createUuid } from 'uuid';
import { createStore, useStore } from 'zustand';
import { createAccountStore, useAccount, type Account, type AccountModule } from '@/entities/account';
import { getNotifier } from '@/entities/notification';
import {
  getCurrentCall,
  unwrapData,
  type CallDetails,
  type MeetingDetails,
  type UserSummary,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import { showToast } from '@/shared/ui';
import { CallSession, type CallMedia, type CallSubject } from './call-session';
import { describeOutcome } from './descriptions';

const INCOMING_NOTIFICATION_ID = 'incoming-call';

type ManagerState = { session: CallSession | null; isMinimized: boolean };

/** Holds the device's one session, and routes the server's call events to it. */
class CallManager {
  readonly store = createStore<ManagerState>(() => ({ session: null, isMinimized: false }));
  /** A response or a reordered event must not make these ring again. */
  private readonly knownCallIds = new Set<string>();

  constructor(private readonly account: Account) {}

  private get liveSession(): CallSession | null {
    const { session } = this.store.getState();
    return session?.state.phase === 'ended' ? null : session;
  }

  placeCall(peer: UserSummary, media: CallMedia): void {
    this.startSession({ type: 'call', id: createUuid(), peer, media });
  }

  joinMeeting({ id, title }: Pick<MeetingDetails, 'id' | 'title'>, media: CallMedia): void {
    this.startSession({ type: 'meeting', id, title, media });
  }

  retry(subject: CallSubject): void {
    this.startSession(subject.type === 'call' ? { ...subject, id: createUuid() } : subject);
  }

  /** A session that has ended is dismissed instead. */
  minimize(): void {
    this.store.setState(this.liveSession ? { isMinimized: true } : { session: null, isMinimized: false });
  }

  expand(): void {
    this.store.setState({ isMinimized: false });
  }

  listen(): () => void {
    const { socket } = this.account;
    const unsubscribers = [
      this.store.subscribe(({ session }) => useDeviceStore.setState({ isInCall: session !== null })),
      socket.subscribe('ready', () => this.synchronize()),
      socket.subscribe('call.ringing', ({ call }) => this.applyCall(call)),
      socket.subscribe('call.accepted', ({ call }) => this.applyCall(call)),
      socket.subscribe('call.ended', ({ call }) => this.applyCall(call)),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.liveSession?.hangUp();
      useDeviceStore.setState({ isInCall: false });
    };
  }

  private startSession(subject: CallSubject): void {
    const { liveSession } = this;
    if (!liveSession) {
      void this.openSession(subject).start();
      return;
    }
    if (liveSession.state.subject.id !== subject.id) {
      showToast(i18n.t('meetings.call.alreadyInCall'), 'info');
    }
    this.expand();
  }

  private openSession(subject: CallSubject): CallSession {
    const session = new CallSession(this.account, subject);
    session.store.subscribe((state, previous) => {
      if (previous.phase === 'incoming') {
        void getNotifier(this.account).cancel(INCOMING_NOTIFICATION_ID);
      }
      if (state.phase === 'ended' && (!state.outcome || this.store.getState().isMinimized)) {
        this.store.setState({ session: null, isMinimized: false });
        if (state.outcome) {
          showToast(describeOutcome(state.outcome).title, 'info');
        }
      }
    });
    this.store.setState({ session, isMinimized: false });
    return session;
  }

  private applyCall(call: CallDetails): void {
    const isNew = !this.knownCallIds.has(call.id);
    this.knownCallIds.add(call.id);
    if (call.state === 'active') {
      this.liveSession?.handleAccepted(call);
    } else if (call.state !== 'ringing') {
      this.liveSession?.handleEnded(call);
    } else if (
      isNew &&
      call.calleeId === this.account.userId &&
      call.remainingRingMs > 0 &&
      !this.liveSession
    ) {
      this.ring(call);
    }
  }

  private ring({ id, caller, media, remainingRingMs }: CallDetails): void {
    this.openSession({ type: 'call', id, peer: caller, media }).ring(remainingRingMs);
    if (!isAppVisible(useDeviceStore.getState())) {
      void getNotifier(this.account).show({
        id: INCOMING_NOTIFICATION_ID,
        channel: 'calls',
        title: i18n.t(`meetings.call.incoming.${media}`),
        body: caller.displayName,
      });
    }
  }

  /** Catches up on the events that were published while the socket was down. */
  private async synchronize(): Promise<void> {
    const session = this.liveSession;
    const wasRinging = session?.state.phase === 'incoming' || session?.state.phase === 'outgoing';
    // After a failure, the ring timeout still applies.
    const current = await unwrapData(getCurrentCall()).catch(() => null);
    if (current && wasRinging && current.call?.id !== session.state.subject.id) {
      session.finish(session.state.phase === 'outgoing' ? { type: 'noAnswer' } : null);
    }
    if (current?.call) {
      this.applyCall(current.call);
    }
  }
}

export const getCallManager = createAccountStore(account => new CallManager(account));

export const callingModule: AccountModule = { start: account => getCallManager(account).listen() };

export function useCallManager(): CallManager {
  return getCallManager(useAccount());
}

export function useCurrentCall(): ManagerState {
  return useStore(useCallManager().store);
}

/** Whether this device has a session in the room of `meetingId`. */
export function useIsInMeeting(meetingId: string): boolean {
  return useStore(useCallManager().store, ({ session }) => session?.state.subject.id === meetingId);
}
