import type { Message } from '@/shared/api';
import { i18n } from '@/shared/i18n';

const MAX_PREVIEW_LENGTH = 200;

export const STATUS_ICONS = {
  sending: 'clock',
  sent: 'check',
  delivered: 'check',
  read: 'check-double',
  failed: 'square-alert',
} as const;

type PreviewSource = Pick<Message, 'kind'> &
  Partial<Pick<Message, 'text' | 'deleted' | 'attachment' | 'call'>>;

/** One line that stands for a message in a list, a quote or a notification. */
export function getMessagePreview({ kind, text, deleted, attachment, call }: PreviewSource): string {
  if (deleted) {
    return i18n.t('chat.deleted');
  }
  if (text) {
    return text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
  }
  if (call) {
    return i18n.t(`chat.calls.${call.outcome === 'ended' ? call.media : call.outcome}`);
  }
  return kind === 'file' && attachment ? attachment.name : i18n.t(`chat.kinds.${kind}`);
}
