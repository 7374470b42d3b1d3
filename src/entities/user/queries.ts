import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listColleagues, PAGED_QUERY_OPTIONS, unwrapData, type PageColleague } from '@/shared/api';

/** Every active colleague if `searchText` is empty. */
export function useColleagueSearch(searchText: string): UseInfiniteQueryResult<InfiniteData<PageColleague>> {
  const query = searchText.trim() || undefined;
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ['account', 'colleagues', query],
    queryFn: ({ pageParam, signal }) =>
      unwrapData(listColleagues({ query: { query, cursor: pageParam }, signal })),
    placeholderData: keepPreviousData,
    meta: { isTransient: query !== undefined },
  });
}
