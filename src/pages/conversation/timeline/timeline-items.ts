import type { OutboxItem } from '@/entities/chat';
import type { Message } from '@/shared/api';

/** After a longer pause, the sender's name is shown again. */
const MAX_RUN_GAP_MS = 10 * 60 * 1000;

export type TimelineItem =
  | { type: 'day'; key: string; sentAt: string }
  | { type: 'unread'; key: string }
  | { type: 'message'; key: string; message: Message; showsSender: boolean }
  | { type: 'outbox'; key: string; item: OutboxItem; showsSender: boolean };

type TimelineSource = {
  messages: Message[];
  outboxItems: OutboxItem[];
  userId: string;
  /** The "new" marker precedes the first message of another user from this sequence on, once it is loaded. */
  firstUnreadSequence: number | undefined;
  getCalendarDay: (time: string) => string;
};

export function buildTimelineItems(source: TimelineSource): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previous: { senderId: string | null; sentAt: string; day: string } | undefined;
  const { firstUnreadSequence = Infinity } = source;
  const firstSequence = source.messages[0]?.sequence ?? 1;
  let markerSequence = firstUnreadSequence >= firstSequence ? firstUnreadSequence : Infinity;

  /** Adds a day marker if the day has changed, and returns whether the line starts a new run. */
  function startLine(senderId: string | null, sentAt: string, key: string): boolean {
    const day = source.getCalendarDay(sentAt);
    const before = previous;
    previous = { senderId, sentAt, day };
    if (day !== before?.day) {
      items.push({ type: 'day', key: `day-${key}`, sentAt });
      return true;
    }
    return senderId !== before.senderId || Date.parse(sentAt) - Date.parse(before.sentAt) > MAX_RUN_GAP_MS;
  }

  for (const message of source.messages) {
    // An own message keeps its outbox key, so that its row stays in place.
    const key = message.senderId === source.userId ? message.clientMessageId : message.id;
    const startsRun = startLine(message.deleted ? null : message.senderId, message.sentAt, key);
    const isFirstUnread = message.sequence >= markerSequence && message.senderId !== source.userId;
    if (isFirstUnread) {
      items.push({ type: 'unread', key: 'unread' });
      markerSequence = Infinity;
    }
    items.push({
      type: 'message',
      key,
      message,
      showsSender: !message.deleted && (startsRun || isFirstUnread),
    });
  }
  for (const item of source.outboxItems) {
    const showsSender = startLine(source.userId, item.createdAt, item.id);
    items.push({ type: 'outbox', key: item.id, item, showsSender });
  }
  // The list holds its position by its top item, and an older page would move a leading day marker.
  return firstSequence > 1 ? items.slice(1) : items;
}
