import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import { useChat, useOutboxItems, type MessageWindow } from '@/entities/chat';
import { EmptyState, ErrorState } from '@/shared/ui';
import { useViewState, useViewStore } from '../view-state';
import { JumpToLatestButton } from './JumpToLatestButton';
import { buildTimelineItems } from './timeline-items';
import { TimelineList } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useCalendarDay } from './use-calendar-day';
import { useOnSend } from './use-on-send';

type WindowViewProps = { conversationId: string; anchorSequence?: number; firstUnreadSequence?: number };
type WindowContentProps = WindowViewProps & { messageWindow: MessageWindow };

function WindowContent({
  conversationId,
  anchorSequence,
  firstUnreadSequence,
  messageWindow,
}: WindowContentProps): ReactElement {
  const { t } = useTranslation();
  const getCalendarDay = useCalendarDay();
  const { userId } = useAccount();
  const { messages, isAtLatest, isPending, error } = useStore(messageWindow.state);
  const outboxItems = useOutboxItems(conversationId);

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

function WindowView(props: WindowViewProps): ReactElement {
  const { conversationId, anchorSequence } = props;
  const { socket } = useAccount();
  const chat = useChat();
  const viewStore = useViewStore();
  const [messageWindow] = useState(() => chat.createWindow(conversationId, anchorSequence));
  const isAtLatest = useStore(messageWindow.state, state => state.isAtLatest);
  const jumpToLatest = (): void => viewStore.setState({ jump: {} });

  useEffect(() => messageWindow.open(), [messageWindow]);
  useEffect(() => socket.subscribe('ready', () => messageWindow.retryLoading()), [socket, messageWindow]);
  useOnSend(conversationId, () => !isAtLatest && jumpToLatest());

  return (
    <View style={styles.container}>
      <WindowContent {...props} messageWindow={messageWindow} />
      {!isAtLatest && <JumpToLatestButton conversationId={conversationId} onPress={jumpToLatest} />}
    </View>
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

const styles = StyleSheet.create({
  container: { flex: 1 },
});
