import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type MutationMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getMeeting,
  getPageItems,
  listMeetings,
  listOccupiedRooms,
  PAGED_QUERY_OPTIONS,
  unwrapData,
  type MeetingDetails,
  type PageMeetingDetails,
} from '@/shared/api';

const LIST_QUERY_KEY = ['meetings', 'list'];

type MeetingPages = InfiniteData<PageMeetingDetails>;

function buildDetailKey(meetingId: string): string[] {
  return ['meetings', 'detail', meetingId];
}

export function useMeetings(): UseInfiniteQueryResult<MeetingPages> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: LIST_QUERY_KEY,
    queryFn: ({ pageParam, signal }) => unwrapData(listMeetings({ query: { cursor: pageParam }, signal })),
  });
}

/** Starts from the list's copy, so that a meeting opens at once and offline. */
export function useMeeting(meetingId: string): UseQueryResult<MeetingDetails> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(meetingId),
    queryFn: ({ signal }) => unwrapData(getMeeting({ path: { meeting_id: meetingId }, signal })),
    initialData: () =>
      getPageItems(queryClient.getQueryData<MeetingPages>(LIST_QUERY_KEY)).find(({ id }) => id === meetingId),
    staleTime: 0,
  });
}

/** Returns a function from a meeting to the users who are in its room now. */
export function useRoomOccupants(): (meeting: MeetingDetails) => string[] {
  const { data } = useQuery({
    queryKey: ['meetings', 'rooms'],
    queryFn: ({ signal }) => unwrapData(listOccupiedRooms({ signal })),
    meta: { isTransient: true },
  });
  return meeting => data?.items.find(room => room.meetingId === meeting.id)?.userIds ?? [];
}

/** For any request that changes a meeting and returns it. */
export function useMeetingMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: MeetingDetails }>,
  meta?: MutationMeta,
): UseMutationResult<MeetingDetails, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => unwrapData(sendRequest(variables)),
    onSuccess(meeting) {
      queryClient.setQueryData(buildDetailKey(meeting.id), meeting);
      void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
    meta,
  });
}
