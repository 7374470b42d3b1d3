import type { Account } from '@/entities/account';
import { deleteDownload, uploadFile, type RemoteFile } from '@/entities/file';
import { uploadAttachment, type Attachment } from '@/shared/api';
import type { LocalFile, TransferOptions } from '@/shared/services';
import { getVoicePlayback } from './voice-playback';

/** An attachment before its upload. It is plain JSON, so the outbox can store it. */
export type PendingAttachment = {
  kind: Attachment['kind'];
  file: LocalFile;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
};

export type AnyAttachment = Attachment | PendingAttachment;

export function getAttachmentFile(attachment: AnyAttachment): Attachment | LocalFile {
  return 'file' in attachment ? attachment.file : attachment;
}

export function getThumbnailFile(attachment: AnyAttachment): RemoteFile | LocalFile {
  if ('file' in attachment) {
    return attachment.file;
  }
  return { url: attachment.thumbnailUrl ?? attachment.url, name: attachment.name, mime: attachment.mime };
}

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
  getVoicePlayback(account).pauseFile(attachment);
  const urls = [attachment.url, attachment.thumbnailUrl].filter(url => url !== null);
  await Promise.all(urls.map(url => deleteDownload(account, url)));
}
