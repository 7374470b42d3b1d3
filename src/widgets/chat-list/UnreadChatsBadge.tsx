import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useChat } from '@/entities/chat';
import { Badge } from '@/shared/ui';

/** Counts conversations, not messages. A muted one counts only for a mention. */
export function UnreadChatsBadge(): ReactElement {
  const count = useStore(
    useChat().store.conversations,
    conversations =>
      Object.values(conversations).filter(({ unreadCount, isMuted, hasUnreadMention }) =>
        isMuted ? hasUnreadMention : unreadCount > 0,
      ).length,
  );
  return <Badge count={count} />;
}
