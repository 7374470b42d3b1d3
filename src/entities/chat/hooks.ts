import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/entities/account';
import type { TypingEvent } from '@/shared/api';
import type { Chat } from './model/chat';
import type { LocalConversation } from './model/conversation';
import type { OutboxItem } from './model/outbox-store';
import { getChat } from './module';

export function useChat(): Chat {
  return getChat(useAccount());
}

/** Re-renders only when the selected value changes. `select` gets undefined for an unknown conversation. */
export function useConversation<Value = LocalConversation | undefined>(
  conversationId: string,
  select: (conversation: LocalConversation | undefined) => Value = conversation => conversation as Value,
): Value {
  return useStore(
    useChat().store.conversations,
    useShallow(conversations => select(conversations[conversationId])),
  );
}

/** Pinned ones first, then by latest message. */
export function useConversations(): LocalConversation[] {
  const conversations = useStore(useChat().store.conversations);
  return useMemo(
    () =>
      Object.values(conversations).sort(
        (left, right) =>
          Number(right.isPinned) - Number(left.isPinned) ||
          (right.lastMessageAt > left.lastMessageAt ? 1 : -1),
      ),
    [conversations],
  );
}

export function useOutboxItems(conversationId: string): OutboxItem[] {
  return useStore(
    useChat().outbox.store.state,
    useShallow(({ items }) => items.filter(item => item.conversationId === conversationId)),
  );
}

export function useDraft(conversationId: string): string {
  return useStore(useChat().drafts.texts, texts => texts[conversationId] ?? '');
}

export function useTypist(conversationId: string): TypingEvent | undefined {
  return useStore(useChat().presence.typists, typists => typists[conversationId]);
}

export function useIsUserOnline(userId: string | undefined): boolean {
  return useStore(useChat().presence.online, online => online[userId ?? ''] ?? false);
}
