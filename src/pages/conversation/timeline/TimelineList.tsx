import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MessageWindow } from '@/entities/chat';
import { Button } from '@/shared/ui';
import { MessageRow } from '../message/MessageRow';
import { OutboxRow } from '../message/OutboxRow';
import { JumpToLatestButton } from './JumpToLatestButton';
import { DayMarker, StickyDayMarker, UnreadMarker } from './Markers';
import type { TimelineItem } from './timeline-items';
import { useEndFollowing } from './use-end-following';
import { useInitialPosition } from './use-initial-position';
import { useOnSend } from './use-on-send';
import { useReadReporting } from './use-read-reporting';
import { useRevealSelection } from './use-reveal-selection';

const ANCHOR_OFFSET = { viewOffset: -96 };
/** A partly visible row counts from about one line of text, so that its padding alone does not mark it read. */
const VIEWABILITY = { minimumViewTime: 50, viewAreaCoveragePercentThreshold: 3 };
/** In screens. Less than the half page above an anchor, so that opening at one prepends nothing. */
const START_THRESHOLD = 0.5;
const CONTENT_POSITION = { startRenderingFromBottom: true };

type TimelineListProps = {
  conversationId: string;
  messageWindow: MessageWindow;
  items: TimelineItem[];
  anchorSequence?: number;
};

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  switch (item.type) {
    case 'day':
      return <DayMarker day={item.day} />;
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

/** None while a marker of the list is near the top, where the two would overlap. */
function getStickyDay(visibleItems: TimelineItem[]): string | undefined {
  return visibleItems.slice(0, 2).some(({ type }) => type === 'day') ? undefined : visibleItems[0]?.day;
}

export function TimelineList({
  conversationId,
  messageWindow,
  items,
  anchorSequence,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const isAtLatest = useStore(messageWindow.state, state => state.isAtLatest);
  const hasError = useStore(messageWindow.state, state => state.error !== null);
  const initialPosition = useInitialPosition();
  const anchorIndex = items.findIndex(
    item => item.type === 'message' && item.message.sequence === anchorSequence,
  );
  const following = useEndFollowing({
    listRef,
    isAtLatest,
    startsAtEnd: anchorIndex < 0,
    lastItemKey: items.at(-1)?.key,
  });
  const reportViewableItems = useReadReporting(conversationId, following.isContentShort ? items : []);
  const revealSelection = useRevealSelection(listRef, items);
  const [stickyDay, setStickyDay] = useState<string>();
  useOnSend(conversationId, following.followEnd);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }) => {
      const visibleItems = viewableItems.flatMap(({ item }) => item ?? []);
      reportViewableItems(visibleItems);
      setStickyDay(getStickyDay(visibleItems));
    },
    [reportViewableItems],
  );

  /** FlashList also reports the start before its initial scroll has moved away from it. */
  async function loadOlderIfNearStart(): Promise<void> {
    await initialPosition.settled;
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() <= list.getWindowSize().height * START_THRESHOLD + 1) {
      await messageWindow.loadOlder();
    }
  }

  return (
    <View testID="timeline-frame" style={styles.container} onLayout={following.handleLayout}>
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
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLoad={initialPosition.handleLoad}
        onStartReached={loadOlderIfNearStart}
        onStartReachedThreshold={START_THRESHOLD}
        onEndReached={() => messageWindow.loadNewer()}
        onEndReachedThreshold={1}
        onScroll={following.handleScroll}
        onContentSizeChange={following.handleContentSizeChange}
        onCommitLayoutEffect={revealSelection}
        onViewableItemsChanged={handleViewableItemsChanged}
        viewabilityConfig={VIEWABILITY}
        testID="timeline"
      />
      {stickyDay && !hasError && !following.isContentShort && <StickyDayMarker day={stickyDay} />}
      {isAtLatest && !following.isFollowing && !following.isContentShort && (
        <JumpToLatestButton conversationId={conversationId} onPress={following.followEnd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
