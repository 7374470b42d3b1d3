import type { Account } from '@/entities/account';
import type { Message } from '@/shared/api';
import type { ChatFiles } from './chat-files';
import { ChatStore, type ConversationUpdate } from './chat-store';
import { ChatSync } from './chat-sync';
import { Drafts } from './drafts';
import { buildMessages, type MessageContent } from './message-content';
import { MessageWindow } from './message-window';
import { Outbox } from './outbox';
import { OutboxStore, type OutgoingMessage } from './outbox-store';
import { Presence } from './presence';
import { ReceiptReporter } from './receipt-reporter';

type ChatAccount = Pick<Account, 'userId' | 'database' | 'socket' | 'apiClient'>;

/** The chat of one account: it builds the parts, and routes socket events to them. */
export class Chat {
  readonly store: ChatStore;
  readonly sync: ChatSync;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly presence: Presence;
  readonly receipts: ReceiptReporter;
  /** The conversation whose screen is in front. */
  openConversationId: string | null = null;

  constructor(
    private readonly account: ChatAccount,
    files: ChatFiles,
  ) {
    const { database, socket, userId, apiClient } = account;
    this.store = new ChatStore(database, files);
    this.outbox = new Outbox(new OutboxStore(database), socket, files);
    this.drafts = new Drafts(database);
    this.presence = new Presence(socket);
    this.receipts = new ReceiptReporter(this.store, socket);
    this.sync = new ChatSync({
      store: this.store,
      client: apiClient,
      userId,
      onSnapshot: snapshot => this.receipts.reconcileSnapshot(snapshot),
    });
  }

  start(): () => void {
    const { socket, userId } = this.account;
    const unsubscribers = [
      this.store.subscribe(update => this.removeStoredOutboxItems(update)),
      this.store.conversations.subscribe(() => this.removeOrphanedOutboxItems()),
      socket.subscribe('ready', () => {
        this.outbox.flush();
        void this.reconcile(() => this.sync.catchUp());
      }),
      // The socket sends a heartbeat on foreground too.
      socket.subscribe('pong', () => this.reconcile(() => this.sync.compareVersions())),
      socket.subscribe('disconnected', () => this.presence.clear()),
      socket.subscribe('message.new', ({ message }) => this.receiveNewMessage(message)),
      socket.subscribe('message.updated', ({ message }) => this.sync.receiveMessage(message)),
      socket.subscribe('message.deleted', ({ message }) => this.sync.receiveMessage(message)),
      socket.subscribe('receipt', receipt => this.sync.receiveReceipt(receipt)),
      socket.subscribe('conversation.changed', ({ conversationId }) => this.sync.pullChanges(conversationId)),
      socket.subscribe('conversation.removed', ({ conversationId }) =>
        this.store.eraseConversation(conversationId),
      ),
      socket.subscribe('presence', event => this.presence.receivePresence(event)),
      socket.subscribe('typing', event => event.userId !== userId && this.presence.receiveTyping(event)),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.outbox.stop();
      this.sync.stop();
      this.receipts.stop();
      this.presence.clear();
    };
  }

  /** Durable once it returns. */
  sendMessage(message: OutgoingMessage): void {
    this.outbox.enqueueMessage(message);
  }

  sendContent(conversationId: string, content: MessageContent): void {
    buildMessages(conversationId, content).forEach(message => this.sendMessage(message));
  }

  setOpenConversation(conversationId: string | null): void {
    this.openConversationId = conversationId;
    this.watchPresence();
  }

  createWindow(conversationId: string, anchorSequence?: number): MessageWindow {
    return new MessageWindow(this.store, this.sync, conversationId, anchorSequence);
  }

  private async receiveNewMessage(message: Message): Promise<void> {
    this.presence.endTyping(message.conversationId, message.senderId);
    await this.sync.receiveMessage(message);
    this.receipts.markDelivered(message.conversationId);
  }

  private removeStoredOutboxItems({ messages = [] }: ConversationUpdate): void {
    messages
      .filter(({ senderId }) => senderId === this.account.userId)
      .forEach(({ clientMessageId }) => this.outbox.removeItem(clientMessageId));
  }

  /** The user has left the conversation, so these can be neither sent nor shown. */
  private removeOrphanedOutboxItems(): void {
    const orphanedItems = this.outbox.store
      .listItems()
      .filter(item => !this.store.getConversation(item.conversationId));
    orphanedItems.forEach(({ id }) => this.outbox.removeItem(id));
  }

  /** A synchronization that starts after an acknowledgement covers that message, even if its event was lost. */
  private async reconcile(synchronize: () => Promise<void>): Promise<void> {
    const sentItems = this.outbox.store.listItems().filter(({ status }) => status === 'sent');
    await synchronize();
    if (this.sync.status.getState().error === null) {
      sentItems.forEach(({ id }) => this.outbox.removeItem(id));
      this.watchPresence();
    }
  }

  private watchPresence(): void {
    const openConversation = this.store.getConversation(this.openConversationId ?? '');
    const peerIds = this.store.listConversations().flatMap(({ peer }) => peer?.id ?? []);
    this.presence.watchUsers([...(openConversation?.memberIds ?? []), ...peerIds]);
  }
}
