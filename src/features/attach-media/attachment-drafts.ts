import { createStore, useStore, type StoreApi } from 'zustand';
import { createAccountStore, useAccount, type Account } from '@/entities/account';
import type { PendingAttachment } from '@/entities/attachment';
import { deleteLocalFile } from '@/entities/file';

const STORAGE_KEY = 'attachment-drafts';
const NO_ATTACHMENTS: PendingAttachment[] = [];

type AttachmentsByConversation = Record<string, PendingAttachment[]>;

/** Attachments that are picked but not sent. Like a text draft, they survive a restart. */
class AttachmentDrafts {
  readonly store: StoreApi<AttachmentsByConversation>;

  constructor(private readonly account: Account) {
    this.store = createStore(() => account.database.getValue<AttachmentsByConversation>(STORAGE_KEY) ?? {});
  }

  listAttachments(conversationId: string): PendingAttachment[] {
    return this.store.getState()[conversationId] ?? NO_ATTACHMENTS;
  }

  addAttachment(conversationId: string, attachment: PendingAttachment): void {
    this.saveAttachments(conversationId, [...this.listAttachments(conversationId), attachment]);
  }

  discardAttachment(conversationId: string, attachment: PendingAttachment): Promise<void> {
    const remainingAttachments = this.listAttachments(conversationId).filter(other => other !== attachment);
    this.saveAttachments(conversationId, remainingAttachments);
    return deleteLocalFile(this.account, attachment.file);
  }

  /** Empties the draft, and leaves its files to the caller. */
  takeAttachments(conversationId: string): PendingAttachment[] {
    const attachments = this.listAttachments(conversationId);
    this.saveAttachments(conversationId, []);
    return attachments;
  }

  private saveAttachments(conversationId: string, attachments: PendingAttachment[]): void {
    this.store.setState({ [conversationId]: attachments });
    this.account.database.setValue(STORAGE_KEY, this.store.getState());
  }
}

const getAttachmentDrafts = createAccountStore(account => new AttachmentDrafts(account));

export function useAttachmentDrafts(): AttachmentDrafts {
  return getAttachmentDrafts(useAccount());
}

export function useDraftAttachments(conversationId: string): PendingAttachment[] {
  return useStore(useAttachmentDrafts().store, drafts => drafts[conversationId] ?? NO_ATTACHMENTS);
}
