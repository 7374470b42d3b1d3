import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import { useChat, useConversation, type MessageWindow } from '@/entities/chat';
import { GUTTER } from '@/shared/theme';
import { Badge, Button, IconButton } from '@/shared/ui';
import { MessageRow } from '../message/MessageRow';
import { OutboxRow } from '../message/OutboxRow';
import { useViewStore } from '../view-state';
import { DayMarker, UnreadMarker } from './Markers';
import type { TimelineItem } from './timeline-items';
import { useReadReporting } from './use-read-reporting';

const NEAR_END_DISTANCE = 200;
const ANCHOR_OFFSET = { viewOffset: -96 };
const VIEWABILITY = { minimumViewTime: 50, itemVisiblePercentThreshold: 1 };
const FOLLOWING_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };
// While newer pages load at the end, following the end would skip through all of them.
const FIXED_POSITION = { startRenderingFromBottom: true };

type TimelineListProps = {
  conversationId: string;
  messageWindow: MessageWindow;
  items: TimelineItem[];
  anchorSequence?: number;
};

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  switch (item.type) {
    case 'day':
      return <DayMarker sentAt={item.sentAt} />;
    case 'unread':
      return <UnreadMarker />;
    case 'message':
      return <MessageRow message={item.message} showsSender={item.showsSender} />;
    case 'outbox':
      return <OutboxRow item={item.item} showsSender={item.showsSender} />;
  }
}

function getItemKey(item: TimelineItem): string {
  return item.key;
}

function getItemType(item: TimelineItem): string {
  return item.type === 'message' ? item.message.kind : item.type;
}

function JumpToLatestButton({
  conversationId,
  onPress,
}: {
  conversationId: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useConversation(conversationId, conversation => conversation?.unreadCount ?? 0);
  return (
    <View style={styles.jumpButton}>
      <IconButton variant="filled" icon="chevron-down" label={t('chat.jumpToLatest')} onPress={onPress} />
      <View style={styles.jumpBadge}>
        <Badge count={unreadCount} />
      </View>
    </View>
  );
}

export function TimelineList({
  conversationId,
  messageWindow,
  items,
  anchorSequence,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const { socket } = useAccount();
  const { outbox } = useChat();
  const viewStore = useViewStore();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const isAtLatest = useStore(messageWindow.state, state => state.isAtLatest);
  const hasError = useStore(messageWindow.state, state => state.error !== null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [anchorIndex] = useState(() =>
    items.findIndex(item => item.type === 'message' && item.message.sequence === anchorSequence),
  );
  const reportViewableItems = useReadReporting(conversationId, contentHeight <= listHeight + 1 ? items : []);

  function jumpToLatest(): void {
    if (messageWindow.state.getState().isAtLatest) {
      requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: false }));
    } else {
      viewStore.setState({ jump: {} });
    }
  }

  /** The keyboard and a growing composer shorten the list. */
  function keepEndVisible(height: number): void {
    if (height < listHeight && isNearEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    setListHeight(height);
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setIsNearEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE);
  }

  // Sending shows the sent message, wherever the list was.
  useEffect(() =>
    outbox.store.state.subscribe((state, previous) => {
      if (
        state.items.length > previous.items.length &&
        state.items.at(-1)?.conversationId === conversationId
      ) {
        jumpToLatest();
      }
    }),
  );
  useEffect(
    () => (hasError ? socket.subscribe('ready', () => messageWindow.retryLoading()) : undefined),
    [hasError, socket, messageWindow],
  );

  return (
    <View
      testID="timeline-frame"
      style={styles.container}
      onLayout={event => keepEndVisible(event.nativeEvent.layout.height)}
    >
      {hasError && (
        <Button
          isCompact
          variant="plain"
          icon="reload"
          label={t('chat.loadMoreFailed')}
          onPress={() => messageWindow.retryLoading()}
        />
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={anchorIndex < 0 ? undefined : anchorIndex}
        initialScrollIndexParams={anchorIndex < 0 ? undefined : ANCHOR_OFFSET}
        maintainVisibleContentPosition={isAtLatest && isNearEnd ? FOLLOWING_POSITION : FIXED_POSITION}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onStartReached={() => messageWindow.loadOlder()}
        onStartReachedThreshold={1}
        onEndReached={() => messageWindow.loadNewer()}
        onEndReachedThreshold={1}
        onScroll={event => trackScroll(event.nativeEvent)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onViewableItemsChanged={reportViewableItems}
        viewabilityConfig={VIEWABILITY}
        testID="timeline"
      />
      {!(isAtLatest && isNearEnd) && (
        <JumpToLatestButton conversationId={conversationId} onPress={jumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: { position: 'absolute', end: GUTTER - 4, bottom: 12 },
  jumpBadge: { position: 'absolute', top: -8, end: -4, pointerEvents: 'none' },
});
