import {
  dehydrate,
  hydrate,
  MutationCache,
  QueryClient,
  type DehydratedState,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { showToast } from '@/shared/ui';
import type { AccountModule } from './account';

declare module '@tanstack/react-query' {
  interface Register {
    /** A transient query, such as a search, is not saved for offline use. */
    queryMeta: { isTransient?: boolean };
    /** A failed mutation shows a toast, unless its screen shows the error. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

const STORAGE_KEY = 'query-cache';
const SAVE_DELAY_MS = 1000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline query fails instead of pausing, so that its screen can say why.
        networkMode: 'always',
        gcTime: CACHE_LIFETIME_MS,
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && getErrorCode(error) !== 'offline',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) {
          showToast(translateError(error), 'error');
        }
      },
    }),
  });
}

/** `invalidateQueries` restarts a refetch, but joins a first fetch, whose response can predate the change. */
export function invalidateServerData(queryClient: QueryClient, queryKey?: QueryKey): void {
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: query => query.state.data === undefined });
  void queryClient.invalidateQueries({ queryKey });
  firstFetches.forEach(async query => {
    await query.promise?.catch(() => undefined);
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
  });
}

function shouldSaveQuery({ state, meta }: Query): boolean {
  const isRefused = state.error !== null && !isTransientError(state.error);
  const isExpired = Date.now() - state.dataUpdatedAt > CACHE_LIFETIME_MS;
  return state.data !== undefined && !meta?.isTransient && !isRefused && !isExpired;
}

/** Saves server data for offline use, and refetches it when the server reports a change. */
export const queryCacheModule: AccountModule = {
  start({ database, queryClient, socket }) {
    hydrate(queryClient, database.getValue<DehydratedState>(STORAGE_KEY) ?? { queries: [], mutations: [] });

    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    function saveCache(): void {
      saveTimer = undefined;
      const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: shouldSaveQuery });
      const settledQueries = queries.map(query => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
      }));
      database.setValue(STORAGE_KEY, { queries: settledQueries, mutations: [] });
    }

    const unsubscribers = [
      queryClient.getQueryCache().subscribe(event => {
        if ((event.type === 'updated' || event.type === 'removed') && !event.query.meta?.isTransient) {
          saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
        }
      }),
      socket.subscribe('changed', ({ topic }) => invalidateServerData(queryClient, [topic])),
      // Events that were published while the socket was down are lost.
      socket.subscribe('ready', () => invalidateServerData(queryClient)),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      clearTimeout(saveTimer);
      queryClient.clear();
    };
  },
};
