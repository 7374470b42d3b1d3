import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getActivityCounts,
  getAnnouncement,
  listActivityItems,
  listAnnouncements,
  markActivityRead,
  markAllNotificationsRead,
  PAGED_QUERY_OPTIONS,
  unwrapData,
  type ActivityCounts,
  type ActivitySelection,
  type Announcement,
  type PageActivityItem,
  type PageAnnouncement,
} from '@/shared/api';

export const ACTIVITY_QUERY_KEY = ['activity'];

const NO_COUNTS: ActivityCounts = { unreadNotifications: 0, openActions: 0, unreadAnnouncements: 0 };

export function useActivityCounts(): ActivityCounts {
  const query = useQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'counts'],
    queryFn: () => unwrapData(getActivityCounts()),
  });
  return query.data ?? NO_COUNTS;
}

export function useActivityItems(
  type: 'notification' | 'action',
): UseInfiniteQueryResult<InfiniteData<PageActivityItem>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...ACTIVITY_QUERY_KEY, 'items', type],
    queryFn: ({ pageParam }) => unwrapData(listActivityItems({ query: { type, cursor: pageParam } })),
  });
}

export function useAnnouncements(filter: {
  query?: string;
  unread?: boolean;
}): UseInfiniteQueryResult<InfiniteData<PageAnnouncement>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...ACTIVITY_QUERY_KEY, 'announcements', filter],
    queryFn: ({ pageParam, signal }) =>
      unwrapData(listAnnouncements({ query: { ...filter, cursor: pageParam }, signal })),
    placeholderData: keepPreviousData,
    meta: { isTransient: filter.query !== undefined },
  });
}

/** Starts from a listed copy, so that an announcement opens at once and offline. */
export function useAnnouncement(announcementId: string): UseQueryResult<Announcement> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'announcement', announcementId],
    queryFn: () => unwrapData(getAnnouncement({ path: { announcement_id: announcementId } })),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<PageAnnouncement>>({
          queryKey: [...ACTIVITY_QUERY_KEY, 'announcements'],
        })
        .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
        .find(announcement => announcement.id === announcementId),
    initialDataUpdatedAt: 0,
  });
}

/** A failure is silent: the user did not ask for this, and the item simply stays unread. */
export function useMarkRead(): (selection: ActivitySelection) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ActivitySelection) => markActivityRead({ body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY }),
    meta: { showsOwnError: true },
  }).mutate;
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY }),
  });
}
