import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  getTimesheet,
  getWeekTimesheet,
  listPendingTimesheets,
  listTimeConflicts,
  unwrapData,
  type PendingTimesheet,
  type TimeConflictDetail,
  type TimesheetDetail,
} from '@/shared/api';
import { isDayInWeek } from './week';

const WEEKS_KEY = ['timesheets', 'week'];

/** Only the server knows a week's bounds, so the key is any day in it, and other days' results are reused. */
export function useWeekTimesheet(day: string): UseQueryResult<TimesheetDetail> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...WEEKS_KEY, day],
    queryFn: () => unwrapData(getWeekTimesheet({ path: { day } })),
    initialData: () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: WEEKS_KEY })
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
        .map(query => queryClient.getQueryData<TimesheetDetail>(query.queryKey))
        .find(timesheet => timesheet && isDayInWeek(day, timesheet)),
    initialDataUpdatedAt: 0,
  });
}

export function useTimesheet(timesheetId: string): UseQueryResult<TimesheetDetail> {
  return useQuery({
    queryKey: ['timesheets', 'detail', timesheetId],
    queryFn: () => unwrapData(getTimesheet({ path: { timesheet_id: timesheetId } })),
  });
}

export function usePendingTimesheets(): UseQueryResult<PendingTimesheet[]> {
  return useQuery({
    queryKey: ['timesheets', 'pending'],
    queryFn: async () => (await unwrapData(listPendingTimesheets())).items,
  });
}

export function useTimeConflicts(): UseQueryResult<TimeConflictDetail[]> {
  return useQuery({
    queryKey: ['timesheets', 'conflicts'],
    queryFn: async () => (await unwrapData(listTimeConflicts())).items,
  });
}

/** For after a change. Activity is included because a decision closes a pending action. */
export function useRefetchTimesheets(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      ['timesheets', 'activity'].map(topic => queryClient.invalidateQueries({ queryKey: [topic] })),
    );
}
