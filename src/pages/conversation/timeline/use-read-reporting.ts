import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useChat } from '@/entities/chat';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import type { TimelineItem } from './timeline-items';

function getLastSequence(items: TimelineItem[]): number {
  return Math.max(0, ...items.map(item => (item.type === 'message' ? item.message.sequence : 0)));
}

/**
 * Marks the messages on screen as read, but only while the user can see them. FlashList reports no
 * viewable items for content that is too short to scroll, so the caller passes those as `fittingItems`.
 */
export function useReadReporting(
  conversationId: string,
  fittingItems: TimelineItem[],
): (viewableItems: TimelineItem[]) => void {
  const { receipts } = useChat();
  const isFocused = useIsFocused();
  const isVisible = useDeviceStore(isAppVisible) && isFocused;
  const fittingSequence = getLastSequence(fittingItems);
  const viewport = useRef({ isVisible, lastSequence: 0 });

  const reportRead = useCallback(() => {
    if (viewport.current.isVisible) {
      receipts.markRead(conversationId, viewport.current.lastSequence);
    }
  }, [receipts, conversationId]);

  useEffect(() => {
    viewport.current.isVisible = isVisible;
    viewport.current.lastSequence = Math.max(viewport.current.lastSequence, fittingSequence);
    reportRead();
  }, [isVisible, fittingSequence, reportRead]);

  return useCallback(
    viewableItems => {
      viewport.current.lastSequence = getLastSequence(viewableItems);
      reportRead();
    },
    [reportRead],
  );
}
