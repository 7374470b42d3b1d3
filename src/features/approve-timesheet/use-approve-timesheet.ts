import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRefetchTimesheets } from '@/entities/timesheet';
import { approveTimesheet, unwrapData, type TimesheetDetail } from '@/shared/api';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

/** Approves the hours of the user's projects in the timesheet whose id is passed to `mutate`. */
export function useApproveTimesheet(): UseMutationResult<TimesheetDetail, Error, string> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const refetchTimesheets = useRefetchTimesheets();
  return useMutation({
    mutationFn: timesheetId => unwrapData(approveTimesheet({ path: { timesheet_id: timesheetId } })),
    onSuccess(timesheet) {
      haptics.trigger('success');
      showToast(t('projects.review.approvedToast', { name: timesheet.user.displayName }));
    },
    // After a refusal too: another lead may have decided first.
    onSettled: refetchTimesheets,
  });
}
