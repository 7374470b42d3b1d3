import { createStore } from 'zustand';
import type { Message } from '@/shared/api';
import type { ChatStore, ConversationUpdate } from './chat-store';
import { PAGE_SIZE, type ChatSync } from './chat-sync';

type WindowState = {
  /** Consecutive messages, oldest first. A message keeps its identity until it changes. */
  messages: Message[];
  /** Whether the window ends at the newest message, and so grows with each new one. */
  isAtLatest: boolean;
  /** Whether the first page is still incomplete. */
  isPending: boolean;
  error: unknown;
};

/** The part of a conversation that a screen shows: one page at first, extended in both directions. */
export class MessageWindow {
  readonly state = createStore<WindowState>(() => ({
    messages: [],
    isAtLatest: false,
    isPending: true,
    error: null,
  }));
  private firstSequence: number;
  private lastSequence: number;
  /** The last sequence of each page in flight. An older and a newer page can load together. */
  private readonly loadingPages = new Set<number>();

  /** Reads the first page from SQLite: around `anchorSequence`, or the newest. */
  constructor(
    private readonly store: ChatStore,
    private readonly sync: ChatSync,
    private readonly conversationId: string,
    anchorSequence = Infinity,
  ) {
    this.lastSequence = Math.min(
      Math.max(anchorSequence + PAGE_SIZE / 2, PAGE_SIZE),
      this.getNewestSequence(),
    );
    this.firstSequence = Math.max(this.lastSequence - PAGE_SIZE + 1, 1);
    const messages = this.readMessages(this.firstSequence, this.lastSequence);
    this.publishMessages(messages, { isPending: messages.length <= this.lastSequence - this.firstSequence });
  }

  /** Follows the store until the result is called. */
  open(): () => void {
    const unsubscribe = this.store.subscribe(
      update => update.conversation.id === this.conversationId && this.applyUpdate(update),
    );
    this.applyStoredMessages();
    if (this.state.getState().isPending) {
      void this.loadRange(this.firstSequence, this.lastSequence);
    }
    return unsubscribe;
  }

  async loadOlder(): Promise<void> {
    const { messages, isPending } = this.state.getState();
    const lastSequence = (messages[0]?.sequence ?? this.lastSequence + 1) - 1;
    if (lastSequence >= 1 && !isPending) {
      await this.loadRange(Math.max(lastSequence - PAGE_SIZE + 1, 1), lastSequence);
    }
  }

  async loadNewer(): Promise<void> {
    const { isAtLatest, isPending } = this.state.getState();
    if (!isAtLatest && !isPending) {
      await this.loadRange(
        this.lastSequence + 1,
        Math.min(this.lastSequence + PAGE_SIZE, this.getNewestSequence()),
      );
    }
  }

  /** After an error, loads the incomplete first page, or else the page on each side. */
  async retryLoading(): Promise<void> {
    const { messages, error } = this.state.getState();
    if (error && messages.length <= this.lastSequence - this.firstSequence) {
      this.state.setState({ isPending: true });
      await this.loadRange(this.firstSequence, this.lastSequence);
    } else if (error) {
      await Promise.all([this.loadOlder(), this.loadNewer()]);
    }
  }

  private async loadRange(firstSequence: number, lastSequence: number): Promise<void> {
    if (this.loadingPages.has(lastSequence)) {
      return;
    }
    this.loadingPages.add(lastSequence);
    this.state.setState({ error: null });
    try {
      await this.sync.loadPage(this.conversationId, lastSequence);
      this.firstSequence = Math.min(this.firstSequence, firstSequence);
      this.lastSequence = Math.max(this.lastSequence, lastSequence);
      this.mergeMessages(this.readMessages(firstSequence, lastSequence), { isPending: false });
    } catch (error) {
      this.state.setState({ isPending: false, error });
    } finally {
      this.loadingPages.delete(lastSequence);
    }
  }

  /** Changes can be saved between the constructor and `open`. */
  private applyStoredMessages(): void {
    const conversation = this.store.getConversation(this.conversationId);
    if (conversation && conversation.lastSequence > this.lastSequence && this.state.getState().isAtLatest) {
      this.applyUpdate({
        conversation,
        messages: this.readMessages(this.lastSequence + 1, conversation.lastSequence),
      });
    }
  }

  private applyUpdate({ conversation, messages = [], isReset }: ConversationUpdate): void {
    if (isReset) {
      this.lastSequence = conversation.lastSequence;
      this.firstSequence = Math.max(this.lastSequence - PAGE_SIZE + 1, 1);
      this.publishMessages(messages);
      void this.loadRange(this.firstSequence, this.lastSequence);
    } else if (messages.length > 0) {
      const sequences = new Set(messages.map(message => message.sequence));
      while (this.state.getState().isAtLatest && sequences.has(this.lastSequence + 1)) {
        this.lastSequence += 1;
      }
      this.mergeMessages(messages);
    }
  }

  private mergeMessages(newMessages: Message[], state?: Partial<WindowState>): void {
    const messagesBySequence = new Map(
      this.state.getState().messages.map(message => [message.sequence, message]),
    );
    for (const message of newMessages) {
      const isInWindow = message.sequence >= this.firstSequence && message.sequence <= this.lastSequence;
      if (isInWindow && message.version > (messagesBySequence.get(message.sequence)?.version ?? 0)) {
        messagesBySequence.set(message.sequence, message);
      }
    }
    this.publishMessages(
      [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence),
      state,
    );
  }

  /** Drops the rows before a gap, which the store has only because they changed. */
  private publishMessages(messages: Message[], state?: Partial<WindowState>): void {
    const consecutiveMessages = messages.filter(
      (message, index) => this.lastSequence - message.sequence === messages.length - 1 - index,
    );
    const isAtLatest = this.state.getState().isAtLatest || this.lastSequence >= this.getNewestSequence();
    this.state.setState({ messages: consecutiveMessages, isAtLatest, ...state });
  }

  private readMessages(firstSequence: number, lastSequence: number): Message[] {
    return this.store.readMessages(this.conversationId, firstSequence, lastSequence);
  }

  private getNewestSequence(): number {
    return this.store.getConversation(this.conversationId)?.lastSequence ?? 0;
  }
}
