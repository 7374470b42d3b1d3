import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotifier } from '@/entities/notification';
import type { RunningTimer } from '@/shared/api';

const WARNING_DELAY_MS = 10 * 60 * 60 * 1000;

/** Scheduled on the phone, so that it also arrives offline and after an app kill. */
export function useLongTimerWarning(running: RunningTimer | null): void {
  const { t } = useTranslation();
  const notifier = useNotifier();
  useEffect(() => {
    const warning = running && {
      // The id of the server's push, so that the warning shows once.
      id: `long_timer_warning:${running.id}`,
      channel: 'general' as const,
      title: t('projects.timer.warningTitle'),
      body: t('projects.timer.warningBody', { project: running.projectName }),
      target: { refType: 'timer', refId: running.id },
      time: new Date(Date.parse(running.startedAt) + WARNING_DELAY_MS),
    };
    void notifier.replaceScheduled('general', warning ? [warning] : []);
  }, [notifier, running, t]);
}
