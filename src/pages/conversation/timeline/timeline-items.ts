import type { OutboxItem } from '@/entities/chat';
import type { Message } from '@/shared/api';

/** After a longer pause, the sender's name is shown again. */
const MAX_RUN_GAP_MS = 10 * 60 * 1000;

/** `day` is the `YYYY-MM-DD` that the item belongs to. */
export type TimelineItem = { key: string; day: string } & (
  | { type: 'day' | 'unread' }
  | { type: 'message'; message: Message; showsSender: boolean }
  | { type: 'outbox'; item: OutboxItem; showsSender: boolean }
);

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
  function startLine(senderId: string | null, sentAt: string, day: string, key: string): boolean {
    const before = previous;
    previous = { senderId, sentAt, day };
    if (day !== before?.day) {
      items.push({ type: 'day', key: `day-${key}`, day });
      return true;
    }
    return senderId !== before.senderId || Date.parse(sentAt) - Date.parse(before.sentAt) > MAX_RUN_GAP_MS;
  }

  for (const message of source.messages) {
    // An own message keeps its outbox key, so that its row stays in place.
    const key = message.senderId === source.userId ? message.clientMessageId : message.id;
    const day = source.getCalendarDay(message.sentAt);
    const startsRun = startLine(message.deleted ? null : message.senderId, message.sentAt, day, key);
    const isFirstUnread = message.sequence >= markerSequence && message.senderId !== source.userId;
    if (isFirstUnread) {
      items.push({ type: 'unread', key: 'unread', day });
      markerSequence = Infinity;
    }
    items.push({
      type: 'message',
      key,
      day,
      message,
      showsSender: !message.deleted && (startsRun || isFirstUnread),
    });
  }
  for (const item of source.outboxItems) {
    const day = source.getCalendarDay(item.createdAt);
    const showsSender = startLine(source.userId, item.createdAt, day, item.id);
    items.push({ type: 'outbox', key: item.id, day, item, showsSender });
  }
  // The list holds its position by its top item, and an older page would move a leading day marker.
  return firstSequence > 1 ? items.slice(1) : items;
}
