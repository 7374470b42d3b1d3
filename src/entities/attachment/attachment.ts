import type { Account } from '@/entities/account';
import { deleteDownload, uploadFile } from '@/entities/file';
import { uploadAttachment, type Attachment } from '@/shared/api';
import type { LocalFile, TransferOptions } from '@/shared/services';

/** An attachment before its upload. It is plain JSON, so the outbox can store it. */
export type PendingAttachment = {
  kind: Attachment['kind'];
  file: LocalFile;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
};

export function uploadPendingAttachment(
  account: Account,
  { kind, file, durationSec, waveform }: PendingAttachment,
  transfer: TransferOptions,
): Promise<Attachment> {
  return uploadFile(account, file, transfer, (part, options) =>
    uploadAttachment({ ...options, body: { file: part, name: file.name, kind, durationSec, waveform } }),
  );
}

/** Removes the phone's copies of an attachment whose message was deleted. */
export async function deleteAttachmentDownloads(account: Account, attachment: Attachment): Promise<void> {
  const urls = [attachment.url, attachment.thumbnailUrl].filter(url => url !== null);
  await Promise.all(urls.map(url => deleteDownload(account, url)));
}
