import { createStore } from 'zustand';
import {
  getErrorCode,
  listConversationChanges,
  listConversations,
  listConversationVersions,
  listMessages,
  unwrapData,
  type ApiClient,
  type Conversation,
  type Message,
  type ReceiptEvent,
} from '@/shared/api';
import { createCoalescingQueue } from '@/shared/lib';
import type { ChatStore, ConversationUpdate } from './chat-store';
import {
  advanceOthersReceipts,
  advanceReadSequence,
  applyMessage,
  isOutdated,
  isUnreadMessage,
  mergeSnapshot,
  type LocalConversation,
} from './conversation';

export const PAGE_SIZE = 50;
/** Further behind than this, the newest page replaces the stored history. */
const MAX_CATCH_UP_VERSIONS = 200;
const PREFETCHED_CONVERSATION_COUNT = 15;

type SyncDependencies = {
  store: ChatStore;
  client: ApiClient;
  userId: string;
  /** Receives the server's view of each conversation that was fetched. */
  onSnapshot: (snapshot: Conversation) => void;
};

/** Keeps the store equal to the server, by one version cursor per conversation. See docs/chat.md. */
export class ChatSync {
  readonly status = createStore<{ hasListed: boolean; error: unknown }>(() => ({
    hasListed: false,
    error: null,
  }));
  private readonly abortController = new AbortController();
  private readonly runCoalesced = createCoalescingQueue();
  private readonly resetCounts = new Map<string, number>();
  private readonly store: ChatStore;
  private readonly requestOptions: { client: ApiClient; signal: AbortSignal };

  constructor(private readonly dependencies: SyncDependencies) {
    this.store = dependencies.store;
    this.requestOptions = { client: dependencies.client, signal: this.abortController.signal };
  }

  stop(): void {
    this.abortController.abort();
  }

  /** First load, reconnection and pull to refresh. A failure goes to `status`, and the next heartbeat retries. */
  catchUp(): Promise<void> {
    return this.runCoalesced('all', () => this.fetchAll()).catch(error => this.status.setState({ error }));
  }

  /** Detects lost events without fetching every conversation. */
  async compareVersions(): Promise<void> {
    const reply = await listConversationVersions({ ...this.requestOptions, throwOnError: false });
    const versions = reply.data?.items;
    const isCurrent =
      this.status.getState().error === null &&
      versions?.length === this.store.listConversations().length &&
      versions.every(remote => {
        const local = this.store.getConversation(remote.id);
        return local && !isOutdated(local, remote);
      });
    if (!isCurrent) {
      await this.catchUp();
    }
  }

  /** A failure leaves the cursor behind, which the next heartbeat detects. */
  pullChanges(conversationId: string): Promise<void> {
    return this.runCoalesced(conversationId, () => this.fetchChanges(conversationId)).catch(error => {
      if (getErrorCode(error) === 'not_found') {
        this.store.eraseConversation(conversationId);
      } else {
        this.status.setState({ error });
      }
    });
  }

  async receiveMessage(message: Message): Promise<void> {
    const { userId } = this.dependencies;
    const local = this.store.getConversation(message.conversationId);
    if (!local || message.version > local.cursor + 1) {
      await this.pullChanges(message.conversationId);
    } else if (message.version === local.cursor + 1) {
      this.store.saveUpdates([{ conversation: applyMessage(local, message, userId), messages: [message] }]);
      // Only the server can recount after an unread message was edited or deleted.
      const isUnreadChange =
        message.sequence <= local.lastSequence && isUnreadMessage(local, message, userId);
      if (isUnreadChange && (message.deleted || message.editedAt)) {
        await this.pullChanges(message.conversationId);
      }
    }
  }

  async receiveReceipt(receipt: ReceiptEvent): Promise<void> {
    const { conversationId } = receipt;
    if (receipt.userId !== this.dependencies.userId) {
      this.store.updateConversation(conversationId, local => advanceOthersReceipts(local, receipt));
      return;
    }
    this.store.updateConversation(conversationId, local => advanceReadSequence(local, receipt.readSequence));
    if (this.store.getConversation(conversationId)?.unreadCount) {
      await this.pullChanges(conversationId);
    }
  }

  /** Stores a conversation that an HTTP call returned. */
  async receiveSnapshot(snapshot: Conversation): Promise<void> {
    this.saveSnapshots([snapshot]);
    await this.pullIfBehind(snapshot);
  }

  /** Stores the page of history that ends at `lastSequence`, unless all of it is stored. */
  async loadPage(conversationId: string, lastSequence: number): Promise<void> {
    const firstSequence = Math.max(lastSequence - PAGE_SIZE + 1, 1);
    if (
      this.store.readMessages(conversationId, firstSequence, lastSequence).length >
      lastSequence - firstSequence
    ) {
      return;
    }
    const resetCount = this.resetCounts.get(conversationId);
    const { items } = await unwrapData(
      listMessages({
        ...this.requestOptions,
        path: { conversation_id: conversationId },
        query: { before: lastSequence + 1 },
      }),
    );
    const conversation = this.store.getConversation(conversationId);
    if (resetCount !== this.resetCounts.get(conversationId)) {
      // The page can predate changes that the new cursor skipped.
      await this.loadPage(conversationId, lastSequence);
    } else if (conversation) {
      this.store.saveUpdates([{ conversation, messages: items }]);
    }
  }

  private async fetchAll(): Promise<void> {
    // A conversation that arrives during the request is missing from the list, but must stay.
    const knownConversations = this.store.listConversations();
    const { items } = await unwrapData(listConversations(this.requestOptions));
    const listedIds = new Set(items.map(({ id }) => id));
    knownConversations
      .filter(({ id }) => !listedIds.has(id))
      .forEach(({ id }) => this.store.eraseConversation(id));
    // A version goes back only when the server's database was restored from a backup.
    const knownCursors = new Map(knownConversations.map(({ id, cursor }) => [id, cursor]));
    const restoredItems = items.filter(({ id, version }) => version < (knownCursors.get(id) ?? 0));
    this.store.saveUpdates(restoredItems.map(snapshot => this.buildReset(snapshot, undefined)));
    this.saveSnapshots(items);
    this.status.setState({ hasListed: true, error: null });
    await Promise.all(items.map(snapshot => this.pullIfBehind(snapshot)));
    for (const { id, lastSequence } of items.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
      await this.loadPage(id, lastSequence);
    }
  }

  private async pullIfBehind({ id, version }: Conversation): Promise<void> {
    if (version > (this.store.getConversation(id)?.cursor ?? version)) {
      await this.pullChanges(id);
    }
  }

  private async fetchChanges(conversationId: string): Promise<void> {
    const afterVersion = this.store.getConversation(conversationId)?.cursor ?? 0;
    const changes = await unwrapData(
      listConversationChanges({
        ...this.requestOptions,
        path: { conversation_id: conversationId },
        query: { afterVersion },
      }),
    );
    const local = this.store.getConversation(conversationId);
    if (changes.hasMore || (local?.cursor ?? 0) < afterVersion) {
      this.store.saveUpdates([this.buildReset(changes.conversation, local)]);
    } else if (changes.version >= (local?.cursor ?? 0)) {
      this.store.saveUpdates([
        {
          conversation: mergeSnapshot(local, changes.conversation, changes.version),
          messages: changes.items,
        },
      ]);
    } else {
      // Live events overtook the reply, so its rows and its unread count can be outdated.
      return this.fetchChanges(conversationId);
    }
    this.dependencies.onSnapshot(changes.conversation);
  }

  private saveSnapshots(snapshots: Conversation[]): void {
    this.store.saveUpdates(
      snapshots.map(snapshot => {
        const local = this.store.getConversation(snapshot.id);
        return local && snapshot.version - local.cursor <= MAX_CATCH_UP_VERSIONS
          ? { conversation: mergeSnapshot(local, snapshot, local.cursor) }
          : this.buildReset(snapshot, local);
      }),
    );
    snapshots.forEach(this.dependencies.onSnapshot);
  }

  private buildReset(snapshot: Conversation, local: LocalConversation | undefined): ConversationUpdate {
    this.resetCounts.set(snapshot.id, (this.resetCounts.get(snapshot.id) ?? 0) + 1);
    const merged = mergeSnapshot(local, snapshot, snapshot.version);
    const messages = snapshot.lastMessage ? [snapshot.lastMessage] : [];
    return { conversation: { ...merged, cursor: snapshot.version }, messages, isReset: true };
  }
}
