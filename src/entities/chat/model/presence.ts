import { createStore } from 'zustand';
import type { PresenceEvent, RealtimeSocket, TypingEvent } from '@/shared/api';

const MAX_WATCHED_USERS = 1000;
const TYPING_SEND_INTERVAL_MS = 3000;
const TYPING_LIFETIME_MS = 5000;

/** Who is online and who is typing. Nothing here is stored. */
export class Presence {
  readonly online = createStore<Record<string, boolean>>(() => ({}));
  /** The latest typist of each conversation. */
  readonly typists = createStore<Record<string, TypingEvent | undefined>>(() => ({}));
  private readonly typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastTyping = { conversationId: '', sentAt: 0 };

  constructor(private readonly socket: RealtimeSocket) {}

  watchUsers(userIds: string[]): void {
    this.socket.send({
      type: 'presence.subscribe',
      userIds: [...new Set(userIds)].slice(0, MAX_WATCHED_USERS),
    });
  }

  receivePresence({ onlineUserIds, offlineUserIds }: PresenceEvent): void {
    this.online.setState(
      Object.fromEntries([...onlineUserIds.map(id => [id, true]), ...offlineUserIds.map(id => [id, false])]),
    );
  }

  sendTyping(conversationId: string): void {
    const isRepeat = conversationId === this.lastTyping.conversationId;
    if (!isRepeat || Date.now() - this.lastTyping.sentAt >= TYPING_SEND_INTERVAL_MS) {
      this.lastTyping = { conversationId, sentAt: Date.now() };
      this.socket.send({ type: 'typing', conversationId });
    }
  }

  receiveTyping(event: TypingEvent): void {
    const { conversationId, userId } = event;
    clearTimeout(this.typingTimers.get(conversationId));
    this.typingTimers.set(
      conversationId,
      setTimeout(() => this.endTyping(conversationId, userId), TYPING_LIFETIME_MS),
    );
    this.typists.setState({ [conversationId]: event });
  }

  endTyping(conversationId: string, userId: string): void {
    if (this.typists.getState()[conversationId]?.userId === userId) {
      this.typists.setState({ [conversationId]: undefined });
    }
  }

  clear(): void {
    this.typingTimers.forEach(timer => clearTimeout(timer));
    this.online.setState({}, true);
    this.typists.setState({}, true);
  }
}
