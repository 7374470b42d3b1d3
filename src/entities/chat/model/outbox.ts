import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import type { PendingAttachment } from '@/entities/attachment';
import { getErrorCode, isTransientError, type RealtimeSocket } from '@/shared/api';
import { getBackoffDelay } from '@/shared/lib';
import type { ChatFiles } from './chat-files';
import type { OutboxItem, OutboxStore, OutgoingMessage } from './outbox-store';

const MAX_ATTEMPTS = 3;
const MAX_CONCURRENT_UPLOADS = 3;

/** Sends each conversation's messages one at a time, in order. Failed and uploading ones are passed over. */
export class Outbox {
  /** From 0 to 1, by item id. */
  readonly uploadProgress = createStore<Record<string, number>>(() => ({}));
  private readonly activeAttempts = new Map<string, AbortController>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    readonly store: OutboxStore,
    private readonly socket: RealtimeSocket,
    private readonly files: ChatFiles,
  ) {}

  enqueueMessage(message: OutgoingMessage): void {
    this.store.addItem({
      ...message,
      id: createUuid(),
      createdAt: new Date().toISOString(),
      status: 'sending',
      failureCount: 0,
    });
    this.flush();
  }

  retryItem(id: string): void {
    this.store.updateItem(id, { status: 'sending', failureCount: 0, errorCode: undefined });
    this.flush();
  }

  /** After the server's copy is stored, or when the user discards the message or cancels its upload. */
  removeItem(id: string): void {
    const item = this.store.getItem(id);
    if (item) {
      this.activeAttempts.get(id)?.abort();
      this.store.deleteItem(id);
      if (item.upload) {
        this.files.deleteUpload(item.upload);
      }
      this.flush();
    }
  }

  /** Starts whatever can start now. No attempt is made, or counted, without a connection. */
  flush(): void {
    if (!this.socket.isReady || this.isStopped) {
      return;
    }
    const busyConversationIds = new Set<string>();
    const uploadingBatchIds = new Set<string | undefined>();
    let uploadCount = 0;
    for (const item of this.store.listItems().filter(({ status }) => status === 'sending')) {
      const { upload, batchId } = item;
      const isWaitingForBatch = batchId !== undefined && uploadingBatchIds.has(batchId);
      if (upload && !item.attachmentId) {
        uploadingBatchIds.add(batchId);
        if (++uploadCount <= MAX_CONCURRENT_UPLOADS) {
          void this.runAttempt(item, signal => this.uploadAttachment(item, upload, signal));
        }
      } else if (!isWaitingForBatch && !busyConversationIds.has(item.conversationId)) {
        busyConversationIds.add(item.conversationId);
        void this.runAttempt(item, () => this.sendFrame(item));
      }
    }
  }

  stop(): void {
    this.isStopped = true;
    this.activeAttempts.forEach(attempt => attempt.abort());
    this.retryTimers.forEach(timer => clearTimeout(timer));
  }

  private async runAttempt(
    item: OutboxItem,
    run: (signal: AbortSignal) => Promise<Partial<OutboxItem>>,
  ): Promise<void> {
    if (this.activeAttempts.has(item.id) || this.retryTimers.has(item.id)) {
      return;
    }
    const attempt = new AbortController();
    this.activeAttempts.set(item.id, attempt);
    const changes = await run(attempt.signal).catch(error =>
      attempt.signal.aborted ? {} : this.handleFailure(item, error),
    );
    this.activeAttempts.delete(item.id);
    if (!attempt.signal.aborted) {
      this.store.updateItem(item.id, changes);
      this.flush();
    }
  }

  private async uploadAttachment(
    item: OutboxItem,
    upload: PendingAttachment,
    signal: AbortSignal,
  ): Promise<Partial<OutboxItem>> {
    const onProgress = (progress: number): void => this.uploadProgress.setState({ [item.id]: progress });
    const attachment = await this.files.uploadFile(upload, { signal, onProgress });
    return { attachmentId: attachment.id, failureCount: 0 };
  }

  private async sendFrame({
    id,
    conversationId,
    kind,
    text,
    attachmentId,
    replyTo,
  }: OutboxItem): Promise<Partial<OutboxItem>> {
    await this.socket.request({
      type: 'message.send',
      clientMessageId: id,
      conversationId,
      kind,
      text,
      attachmentId,
      replyToId: replyTo?.id,
    });
    return { status: 'sent' };
  }

  private handleFailure(item: OutboxItem, error: unknown): Partial<OutboxItem> {
    const errorCode = getErrorCode(error);
    if (errorCode === 'offline' && !this.socket.isReady) {
      return {};
    }
    const failureCount = item.failureCount + 1;
    if (failureCount >= MAX_ATTEMPTS || !isTransientError(error)) {
      // The server deletes unused uploads, so a refused attachment is uploaded again on Retry.
      return {
        status: 'failed',
        failureCount,
        errorCode,
        attachmentId: isTransientError(error) ? item.attachmentId : undefined,
      };
    }
    const timer = setTimeout(() => {
      this.retryTimers.delete(item.id);
      this.flush();
    }, getBackoffDelay(failureCount));
    this.retryTimers.set(item.id, timer);
    return { failureCount };
  }
}
