import { v4 as createUuid } from 'uuid';
import type { PendingAttachment } from '@/entities/attachment';
import type { MessageQuote } from '@/shared/api';
import type { OutgoingMessage } from './outbox-store';

/** What one press of Send holds. */
export type MessageContent = { text?: string; uploads: PendingAttachment[]; replyTo?: MessageQuote };

/** A message carries one attachment, so the first message takes the quote and the last one the caption. */
export function buildMessages(
  conversationId: string,
  { text, uploads, replyTo }: MessageContent,
): OutgoingMessage[] {
  if (uploads.length === 0) {
    return [{ conversationId, kind: 'text', text, replyTo }];
  }
  const batchId = createUuid();
  return uploads.map((upload, index) => ({
    conversationId,
    kind: upload.kind,
    upload,
    batchId,
    replyTo: index === 0 ? replyTo : undefined,
    text: index === uploads.length - 1 && text ? text : undefined,
  }));
}
