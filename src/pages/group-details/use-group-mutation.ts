import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useChat } from '@/entities/chat';

/** Succeeds once the change is in the local store too, so that the next screen already shows it. */
export function useGroupMutation<Variables>(
  conversationId: string,
  sendRequest: (path: { conversation_id: string }, variables: Variables) => Promise<unknown>,
): UseMutationResult<void, Error, Variables> {
  const chat = useChat();
  return useMutation({
    async mutationFn(variables) {
      await sendRequest({ conversation_id: conversationId }, variables);
      await chat.sync.pullChanges(conversationId);
    },
  });
}
