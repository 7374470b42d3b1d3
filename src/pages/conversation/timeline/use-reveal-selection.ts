import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useViewStore } from '../view-state';
import type { TimelineItem } from './timeline-items';

/**
 * Scrolls until the inline actions of a tapped message are on screen. They are measured only after they
 * render, so the result is the list's `onCommitLayoutEffect`.
 */
export function useRevealSelection(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  items: TimelineItem[],
): () => void {
  const viewStore = useViewStore();
  const unrevealedId = useRef<string>(undefined);

  useEffect(
    () =>
      viewStore.subscribe(({ selectedId }, previous) => {
        if (selectedId !== previous.selectedId) {
          unrevealedId.current = selectedId;
        }
      }),
    [viewStore],
  );

  return () => {
    const list = listRef.current;
    const messageId = unrevealedId.current;
    if (!list || !messageId) {
      return;
    }
    unrevealedId.current = undefined;
    const layout = list.getLayout(
      items.findIndex(item => item.type === 'message' && item.message.id === messageId),
    );
    const offset = layout ? layout.y + layout.height - list.getWindowSize().height : 0;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: true });
    }
  };
}
