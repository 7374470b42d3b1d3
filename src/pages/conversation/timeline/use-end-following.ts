import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineItem } from './timeline-items';

const END_DISTANCE = 48;

type ScrollMetrics = { offset: number; contentHeight: number; listHeight: number };

type EndFollowingOptions = {
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  /** False while newer pages can load, because following would skip through all of them. */
  isAtLatest: boolean;
  startsAtEnd: boolean;
  lastItemKey: string | undefined;
};

type EndFollowing = {
  isFollowing: boolean;
  /** Whether the content is too short to scroll. */
  isContentShort: boolean;
  followEnd: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleContentSizeChange: (width: number, height: number) => void;
};

/** Shorter content or a taller list also pulls the offset back, by at most that change. */
function hasScrolledUp(previous: ScrollMetrics, current: ScrollMetrics): boolean {
  const contentShrinkage = Math.max(previous.contentHeight - current.contentHeight, 0);
  const listGrowth = Math.max(current.listHeight - previous.listHeight, 0);
  return previous.offset - current.offset > contentShrinkage + listGrowth;
}

/**
 * Keeps the end of the list on screen until the user scrolls up. FlashList's `autoscrollToBottomThreshold`
 * goes by distance alone, so it loses the end when messages arrive faster than it scrolls.
 */
export function useEndFollowing({
  listRef,
  isAtLatest,
  startsAtEnd,
  lastItemKey,
}: EndFollowingOptions): EndFollowing {
  const [isFollowing, setIsFollowing] = useState(startsAtEnd && isAtLatest);
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const lastScroll = useRef<ScrollMetrics>({ offset: 0, contentHeight: 0, listHeight: 0 });
  const isContentShort = contentHeight <= listHeight + 1;

  // Short content has no scroll events to report that its end is on screen.
  const [previousLastItemKey, setPreviousLastItemKey] = useState(lastItemKey);
  if (lastItemKey !== previousLastItemKey) {
    setPreviousLastItemKey(lastItemKey);
    setIsFollowing(isFollowing || (isAtLatest && isContentShort));
  }

  // New messages lengthen the content. The keyboard and a growing composer shorten the list.
  const scrollIfFollowing = useEffectEvent(
    () => isFollowing && listRef.current?.scrollToEnd({ animated: false }),
  );
  useEffect(() => void scrollIfFollowing(), [contentHeight, listHeight]);

  return {
    isFollowing,
    isContentShort,
    followEnd() {
      setIsFollowing(true);
      void listRef.current?.scrollToEnd({ animated: false });
    },
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const scroll = {
        offset: contentOffset.y,
        contentHeight: contentSize.height,
        listHeight: layoutMeasurement.height,
      };
      if (scroll.contentHeight - scroll.offset - scroll.listHeight <= END_DISTANCE) {
        setIsFollowing(isAtLatest);
      } else if (hasScrolledUp(lastScroll.current, scroll)) {
        setIsFollowing(false);
      }
      lastScroll.current = scroll;
    },
    handleLayout: event => setListHeight(event.nativeEvent.layout.height),
    handleContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
