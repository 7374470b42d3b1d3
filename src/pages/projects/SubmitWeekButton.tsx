import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunningTimer, useUnsentMinutes } from '@/entities/timer';
import { formatWeek, useRefetchTimesheets } from '@/entities/timesheet';
import { submitWeek, type TimesheetDetail } from '@/shared/api';
import { translateError, useFormatters } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Button, confirmAction, ErrorMessage, showToast } from '@/shared/ui';

export function SubmitWeekButton({ timesheet }: { timesheet: TimesheetDetail }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { haptics } = useServices();
  const running = useRunningTimer();
  const unsentMinutes = useUnsentMinutes();
  const refetchTimesheets = useRefetchTimesheets();
  const mutation = useMutation({
    mutationFn: () => submitWeek({ path: { day: timesheet.weekStart } }),
    onSuccess() {
      haptics.trigger('success');
      showToast(t('projects.submit.done'));
    },
    onSettled: refetchTimesheets,
    meta: { showsOwnError: true },
  });

  async function confirmSubmission(): Promise<void> {
    const isTimerInWeek = running && formatters.getCalendarDay(running.startedAt) <= timesheet.weekEnd;
    const summary = t('projects.submit.message', { hours: formatters.formatMinutes(timesheet.totalMinutes) });
    const isConfirmed = await confirmAction({
      title: t('projects.submit.title', { week: formatWeek(timesheet, formatters) }),
      message:
        isTimerInWeek || unsentMinutes > 0 ? `${summary}\n\n${t('projects.submit.timerWarning')}` : summary,
      confirmLabel: t('projects.submit.confirm'),
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <>
      {mutation.error && <ErrorMessage message={translateError(mutation.error)} />}
      <Button
        label={t('projects.submit.action')}
        isBusy={mutation.isPending}
        isDisabled={timesheet.entries.length === 0}
        onPress={confirmSubmission}
      />
    </>
  );
}
