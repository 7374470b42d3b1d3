export { deleteAttachmentDownloads, uploadPendingAttachment } from './attachment';
export type { PendingAttachment } from './attachment';
