import { useEffect } from 'react';
import { useChat } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { useViewStore } from '../view-state';

function getCurrentTarget(target: Message | undefined, changedMessages: Message[]): Message | undefined {
  const current = changedMessages.find(({ id }) => id === target?.id) ?? target;
  return current?.deleted ? undefined : current;
}

/** The message being answered or edited follows its changes, and leaves the composer when it is deleted. */
export function useTargetUpdates(): void {
  const { store } = useChat();
  const viewStore = useViewStore();
  useEffect(
    () =>
      store.subscribe(({ messages = [] }) =>
        viewStore.setState(({ replyTarget, editTarget }) => ({
          replyTarget: getCurrentTarget(replyTarget, messages),
          editTarget: getCurrentTarget(editTarget, messages),
        })),
      ),
    [store, viewStore],
  );
}
