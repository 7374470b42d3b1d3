import { useEffect, useEffectEvent } from 'react';
import { useChat } from '@/entities/chat';

/** Calls `listener` whenever the user adds a message of this conversation to the outbox. */
export function useOnSend(conversationId: string, listener: () => void): void {
  const { outbox } = useChat();
  const reportSend = useEffectEvent(listener);
  useEffect(
    () =>
      outbox.store.state.subscribe(({ items }, previous) => {
        if (items.length > previous.items.length && items.at(-1)?.conversationId === conversationId) {
          reportSend();
        }
      }),
    [outbox, conversationId],
  );
}
