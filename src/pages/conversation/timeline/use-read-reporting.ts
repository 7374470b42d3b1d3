import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useChat } from '@/entities/chat';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import type { TimelineItem } from './timeline-items';

type ViewabilityChange = { viewableItems: { item: TimelineItem }[] };

/** Marks the messages on screen as read, but only while the user can see them. */
export function useReadReporting(conversationId: string): (change: ViewabilityChange) => void {
  const { receipts } = useChat();
  const isFocused = useIsFocused();
  const isVisible = useDeviceStore(isAppVisible) && isFocused;
  const viewport = useRef({ isVisible, lastSequence: 0 });

  const reportRead = useCallback(() => {
    if (viewport.current.isVisible) {
      receipts.markRead(conversationId, viewport.current.lastSequence);
    }
  }, [receipts, conversationId]);

  useEffect(() => {
    viewport.current.isVisible = isVisible;
    reportRead();
  }, [isVisible, reportRead]);

  return useCallback(
    ({ viewableItems }) => {
      const sequences = viewableItems.map(({ item }) =>
        item?.type === 'message' ? item.message.sequence : 0,
      );
      viewport.current.lastSequence = Math.max(0, ...sequences);
      reportRead();
    },
    [reportRead],
  );
}
