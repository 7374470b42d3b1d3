import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import { useChat, useOutboxItems, type MessageWindow } from '@/entities/chat';
import { useFormatters } from '@/shared/i18n';
import { EmptyState, ErrorState } from '@/shared/ui';
import { useViewState } from '../view-state';
import { buildTimelineItems } from './timeline-items';
import { TimelineList } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';

type WindowViewProps = { conversationId: string; anchorSequence?: number; firstUnreadSequence?: number };

function WindowView({ conversationId, anchorSequence, firstUnreadSequence }: WindowViewProps): ReactElement {
  const { t } = useTranslation();
  const { getCalendarDay } = useFormatters();
  const { userId } = useAccount();
  const chat = useChat();
  const [messageWindow] = useState<MessageWindow>(() => chat.createWindow(conversationId, anchorSequence));
  const { messages, isAtLatest, isPending, error } = useStore(messageWindow.state);
  const outboxItems = useOutboxItems(conversationId);
  useEffect(() => messageWindow.open(), [messageWindow]);

  const items = useMemo(
    () =>
      buildTimelineItems({
        messages,
        outboxItems: isAtLatest ? outboxItems : [],
        userId,
        firstUnreadSequence,
        getCalendarDay,
      }),
    [messages, isAtLatest, outboxItems, userId, firstUnreadSequence, getCalendarDay],
  );

  const hasAnchor = messages.length > 0 && (anchorSequence ?? Infinity) >= (messages[0]?.sequence ?? 0);
  if (isPending && !hasAnchor) {
    return <TimelineSkeleton />;
  }
  if (items.length > 0) {
    // The list positions itself once, so it starts again when a partial first page is completed.
    return (
      <TimelineList
        key={String(isPending)}
        conversationId={conversationId}
        messageWindow={messageWindow}
        items={items}
        anchorSequence={anchorSequence}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={() => messageWindow.retryLoading()} />
  ) : (
    <EmptyState
      illustration="interface-essential-message"
      title={t('chat.noMessages.title')}
      message={t('chat.noMessages.message')}
    />
  );
}

/** Opens at the first unread message. Each jump starts a new window. */
export function Timeline({ conversationId }: { conversationId: string }): ReactElement {
  const { store } = useChat();
  const jump = useViewState(state => state.jump);
  const [firstUnreadSequence] = useState(() => {
    const conversation = store.getConversation(conversationId);
    return conversation?.unreadCount ? conversation.readSequence + 1 : undefined;
  });
  const [lastJump, setLastJump] = useState({ jump, count: 0 });
  if (jump !== lastJump.jump) {
    setLastJump({ jump, count: lastJump.count + 1 });
  }
  return (
    <WindowView
      key={lastJump.count}
      conversationId={conversationId}
      anchorSequence={jump ? jump.sequence : firstUnreadSequence}
      firstUnreadSequence={firstUnreadSequence}
    />
  );
}
