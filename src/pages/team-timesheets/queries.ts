import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getTeamWeek, remindTeamMembers, unwrapData, type TeamWeek } from '@/shared/api';
import { showToast } from '@/shared/ui';

function buildTeamWeekKey(day: string): string[] {
  return ['timesheets', 'team', day];
}

export function useTeamWeek(day: string): UseQueryResult<TeamWeek> {
  return useQuery({
    queryKey: buildTeamWeekKey(day),
    queryFn: () => unwrapData(getTeamWeek({ path: { day } })),
    // The server sends a lead no event when a member edits a draft.
    staleTime: 0,
  });
}

/** `mutate` takes the ids of the members to remind. */
export function useRemindMembers(day: string): UseMutationResult<TeamWeek, Error, string[]> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: userIds => unwrapData(remindTeamMembers({ path: { day }, body: { userIds } })),
    onSuccess(teamWeek) {
      queryClient.setQueryData(buildTeamWeekKey(teamWeek.weekStart), teamWeek);
      showToast(t('projects.team.reminderSent'));
    },
  });
}
