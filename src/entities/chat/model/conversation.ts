/** How server data merges into a locally stored conversation. Every function is pure. */
import type { Conversation, ConversationVersion, Message, ReceiptEvent } from '@/shared/api';

export type LocalConversation = Conversation & {
  /** Every stored message of the conversation is current as of this version. */
  cursor: number;
  /** The highest sequence whose delivery the server has acknowledged. */
  deliveredSequence: number;
};

export type MessageStatus = Message['status'];

export function getConversationTitle(conversation: Pick<Conversation, 'title' | 'peer'>): string {
  return conversation.peer?.displayName ?? conversation.title ?? '';
}

export function getMessageStatus(conversation: ConversationVersion, sequence: number): MessageStatus {
  if (sequence <= conversation.othersReadSequence) {
    return 'read';
  }
  return sequence <= conversation.othersDeliveredSequence ? 'delivered' : 'sent';
}

export function advanceReadSequence(conversation: LocalConversation, sequence: number): LocalConversation {
  const readSequence = Math.max(conversation.readSequence, sequence);
  const unreadCount = Math.min(
    conversation.unreadCount,
    Math.max(conversation.lastSequence - readSequence, 0),
  );
  return {
    ...conversation,
    readSequence,
    unreadCount,
    hasUnreadMention: conversation.hasUnreadMention && unreadCount > 0,
  };
}

export function advanceOthersReceipts(
  conversation: LocalConversation,
  receipt: Pick<ReceiptEvent, 'deliveredSequence' | 'readSequence'>,
): LocalConversation {
  return {
    ...conversation,
    othersDeliveredSequence: Math.max(conversation.othersDeliveredSequence, receipt.deliveredSequence),
    othersReadSequence: Math.max(conversation.othersReadSequence, receipt.readSequence),
  };
}

/** A snapshot can be older than the live events that were applied while it was in transit. */
export function mergeSnapshot(
  local: LocalConversation | undefined,
  snapshot: Conversation,
  cursor: number,
): LocalConversation {
  if (!local) {
    return { ...snapshot, cursor, deliveredSequence: 0 };
  }
  const newest = snapshot.version >= local.version ? snapshot : local;
  const merged = {
    ...local,
    ...newest,
    isMuted: snapshot.isMuted,
    isPinned: snapshot.isPinned,
    cursor: Math.max(local.cursor, cursor),
    othersDeliveredSequence: Math.max(local.othersDeliveredSequence, snapshot.othersDeliveredSequence),
    othersReadSequence: Math.max(local.othersReadSequence, snapshot.othersReadSequence),
  };
  return advanceReadSequence(merged, local.readSequence);
}

/** Applies the change at `cursor + 1`. */
export function applyMessage(
  conversation: LocalConversation,
  message: Message,
  userId: string,
): LocalConversation {
  if (message.version <= conversation.version) {
    return { ...conversation, cursor: message.version };
  }
  const advanced = { ...conversation, cursor: message.version, version: message.version };
  if (message.sequence <= conversation.lastSequence) {
    return message.sequence === conversation.lastSequence ? { ...advanced, lastMessage: message } : advanced;
  }
  const isUnread = isUnreadMessage(conversation, message, userId);
  return {
    ...advanced,
    lastSequence: message.sequence,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: conversation.unreadCount + Number(isUnread),
    hasUnreadMention: conversation.hasUnreadMention || (isUnread && message.mentionUserIds.includes(userId)),
  };
}

export function isUnreadMessage(conversation: Conversation, message: Message, userId: string): boolean {
  return message.senderId !== userId && message.sequence > conversation.readSequence;
}

/** Whether the server has something that the local copy lacks, or lacks the user's read receipt. */
export function isOutdated(local: LocalConversation, remote: ConversationVersion): boolean {
  return (
    remote.version !== local.cursor ||
    remote.readSequence !== local.readSequence ||
    remote.othersDeliveredSequence > local.othersDeliveredSequence ||
    remote.othersReadSequence > local.othersReadSequence ||
    remote.isMuted !== local.isMuted ||
    remote.isPinned !== local.isPinned
  );
}
