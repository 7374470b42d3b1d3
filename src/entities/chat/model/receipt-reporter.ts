import type { Conversation, RealtimeSocket } from '@/shared/api';
import type { ChatStore } from './chat-store';
import { advanceReadSequence } from './conversation';

const REPORT_DELAY_MS = 150;

/** Tells the server what was delivered and read, in at most one frame per conversation and interval. */
export class ReceiptReporter {
  private readonly unreportedReadIds = new Set<string>();
  private readonly unreportedDeliveryIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: ChatStore,
    private readonly socket: RealtimeSocket,
  ) {}

  markRead(conversationId: string, sequence: number): void {
    if (sequence > (this.store.getConversation(conversationId)?.readSequence ?? sequence)) {
      this.store.updateConversation(conversationId, local => advanceReadSequence(local, sequence));
      this.scheduleReport(this.unreportedReadIds, conversationId);
    }
  }

  markDelivered(conversationId: string): void {
    this.scheduleReport(this.unreportedDeliveryIds, conversationId);
  }

  /** Repeats a receipt that the server lacks, such as one for reading offline. */
  reconcileSnapshot({ id, readSequence }: Conversation): void {
    this.markDelivered(id);
    if ((this.store.getConversation(id)?.readSequence ?? 0) > readSequence) {
      this.scheduleReport(this.unreportedReadIds, id);
    }
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private scheduleReport(conversationIds: Set<string>, conversationId: string): void {
    conversationIds.add(conversationId);
    this.timer ??= setTimeout(() => this.sendReports(), REPORT_DELAY_MS);
  }

  private sendReports(): void {
    this.timer = undefined;
    this.unreportedReadIds.forEach(conversationId => {
      const sequence = this.store.getConversation(conversationId)?.readSequence ?? 0;
      this.socket.send({ type: 'message.read', conversationId, sequence });
    });
    this.unreportedDeliveryIds.forEach(conversationId => this.reportDelivery(conversationId));
    this.unreportedReadIds.clear();
    this.unreportedDeliveryIds.clear();
  }

  private reportDelivery(conversationId: string): void {
    const conversation = this.store.getConversation(conversationId);
    if (!conversation?.unreadCount || conversation.lastSequence <= conversation.deliveredSequence) {
      return;
    }
    const sequence = conversation.lastSequence;
    this.socket.request({ type: 'message.delivered', conversationId, sequence }).then(
      () =>
        this.store.updateConversation(conversationId, local => ({ ...local, deliveredSequence: sequence })),
      // The next snapshot repeats it.
      () => undefined,
    );
  }
}
