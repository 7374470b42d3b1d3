import type { Account } from '@/entities/account';
import {
  deleteAttachmentDownloads,
  uploadPendingAttachment,
  type PendingAttachment,
} from '@/entities/attachment';
import { deleteLocalFile } from '@/entities/file';
import type { Attachment } from '@/shared/api';
import type { TransferOptions } from '@/shared/services';

/** What the chat does with files on the phone. */
export type ChatFiles = {
  uploadFile: (upload: PendingAttachment, transfer: TransferOptions) => Promise<Attachment>;
  deleteUpload: (upload: PendingAttachment) => void;
  deleteDownloads: (attachment: Attachment) => void;
};

export function createChatFiles(account: Account): ChatFiles {
  const { reportError } = account.services.crashReporter;
  return {
    uploadFile: (upload, transfer) => uploadPendingAttachment(account, upload, transfer),
    deleteUpload: upload => deleteLocalFile(account, upload.file).catch(reportError),
    deleteDownloads: attachment => deleteAttachmentDownloads(account, attachment).catch(reportError),
  };
}
