import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Account } from '@/entities/account';
import {
  listConversationMembers,
  listStarredMessageIds,
  starMessage,
  unstarMessage,
  unwrapData,
  type ConversationMember,
  type Message,
  type ReceiptEvent,
} from '@/shared/api';

function getMembersKey(conversationId: string): string[] {
  return ['conversation-members', conversationId];
}

function getStarredIdsKey(conversationId: string): string[] {
  return ['stars', 'ids', conversationId];
}

/** Members with their receipts. With `select`, only a change in its result re-renders. */
export function useConversationMembers<Value = ConversationMember[]>(
  conversationId: string,
  select?: (members: ConversationMember[]) => Value,
): UseQueryResult<Value> {
  return useQuery({
    queryKey: getMembersKey(conversationId),
    queryFn: async () =>
      (await unwrapData(listConversationMembers({ path: { conversation_id: conversationId } }))).items,
    select,
  });
}

function applyReceipt(member: ConversationMember, receipt: ReceiptEvent): ConversationMember {
  if (member.id !== receipt.userId) {
    return member;
  }
  return {
    ...member,
    deliveredSequence: Math.max(member.deliveredSequence, receipt.deliveredSequence),
    readSequence: Math.max(member.readSequence, receipt.readSequence),
  };
}

export function followMemberEvents({ socket, queryClient }: Account): () => void {
  const unsubscribers = [
    socket.subscribe('receipt', receipt => {
      const queryKey = getMembersKey(receipt.conversationId);
      queryClient.setQueryData<ConversationMember[]>(queryKey, members =>
        members?.map(member => applyReceipt(member, receipt)),
      );
    }),
    socket.subscribe('conversation.changed', ({ conversationId }) =>
      queryClient.invalidateQueries({ queryKey: getMembersKey(conversationId) }),
    ),
    socket.subscribe('conversation.removed', ({ conversationId }) =>
      queryClient.removeQueries({ queryKey: getMembersKey(conversationId) }),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

export function useIsStarred({ id, conversationId }: Message): boolean {
  const query = useQuery({
    queryKey: getStarredIdsKey(conversationId),
    queryFn: async () =>
      (await unwrapData(listStarredMessageIds({ path: { conversation_id: conversationId } }))).items,
    select: ids => ids.includes(id),
  });
  return query.data ?? false;
}

type StarChange = { message: Pick<Message, 'id' | 'conversationId'>; isStarred: boolean };

/** Shows the change at once, and undoes it on failure. */
export function useStarMutation(): UseMutationResult<unknown, Error, StarChange> {
  const queryClient = useQueryClient();

  function showStar({ message, isStarred }: StarChange): void {
    queryClient.setQueryData<string[]>(getStarredIdsKey(message.conversationId), (ids = []) =>
      isStarred ? [...ids, message.id] : ids.filter(id => id !== message.id),
    );
  }

  return useMutation({
    mutationFn: ({ message, isStarred }) =>
      (isStarred ? starMessage : unstarMessage)({ path: { message_id: message.id } }),
    onMutate: showStar,
    onError: (_error, change) => showStar({ ...change, isStarred: !change.isStarred }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['stars'] }),
  });
}
