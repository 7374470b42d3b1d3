/** Lists of messages that the server computes, as opposed to a conversation's history in SQLite. */
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { AccountModule } from '@/entities/account';
import { getChat } from '@/entities/chat';
import {
  listSharedMessages,
  listStarredMessages,
  PAGED_QUERY_OPTIONS,
  searchMessages,
  unwrapData,
  type Message,
  type PageMessage,
  type PageMessageHit,
  type PageStarredMessage,
} from '@/shared/api';

const RESULTS_KEY = 'message-results';

export type SharedCategory = 'media' | 'files';

export function useMessageSearch(
  query: string,
  conversationId?: string,
): UseInfiniteQueryResult<InfiniteData<PageMessageHit>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['search', RESULTS_KEY, query, conversationId],
    queryFn: ({ pageParam, signal }) =>
      unwrapData(searchMessages({ query: { query, conversationId, cursor: pageParam }, signal })),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useStarredMessages(): UseInfiniteQueryResult<InfiniteData<PageStarredMessage>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['stars', RESULTS_KEY],
    queryFn: ({ pageParam, signal }) =>
      unwrapData(listStarredMessages({ query: { cursor: pageParam }, signal })),
    staleTime: 0,
  });
}

export function useSharedMessages(
  conversationId: string,
  category: SharedCategory,
): UseInfiniteQueryResult<InfiniteData<PageMessage>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['shared', RESULTS_KEY, conversationId, category],
    queryFn: ({ pageParam, signal }) =>
      unwrapData(
        listSharedMessages({
          path: { conversation_id: conversationId },
          query: { category, cursor: pageParam },
          signal,
        }),
      ),
    staleTime: 0,
  });
}

function removeResults(queryClient: QueryClient, shouldRemove: (message: Message) => boolean): void {
  queryClient.setQueriesData<InfiniteData<PageMessage>>(
    { predicate: ({ queryKey }) => queryKey[1] === RESULTS_KEY },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({ ...page, items: page.items.filter(item => !shouldRemove(item)) })),
      },
  );
}

/** A closed list is not refetched, so without this its saved copy would keep what the user may no longer see. */
export const messageResultsModule: AccountModule = {
  start(account) {
    const { store } = getChat(account);
    const unsubscribers = [
      store.subscribe(({ messages = [] }) => {
        const deletedIds = messages.filter(({ deleted }) => deleted).map(({ id }) => id);
        if (deletedIds.length > 0) {
          removeResults(account.queryClient, ({ id }) => deletedIds.includes(id));
        }
      }),
      store.conversations.subscribe((conversations, previous) => {
        if (Object.keys(previous).some(id => !(id in conversations))) {
          removeResults(account.queryClient, ({ conversationId }) => !(conversationId in conversations));
        }
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
};
