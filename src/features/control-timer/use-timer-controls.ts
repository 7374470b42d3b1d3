import { useTranslation } from 'react-i18next';
import { useNotifier } from '@/entities/notification';
import { getRunMinutes, useProjectTimer, type StoppedRun, type TimerTarget } from '@/entities/timer';
import { useFormatters } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

type TimerControls = { start: (target: TimerTarget) => void; stop: () => void };

/** Both actions tell the user what became of the run that they stopped. */
export function useTimerControls(): TimerControls {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { haptics } = useServices();
  const notifier = useNotifier();
  const timer = useProjectTimer();

  function reportChange(stoppedRun: StoppedRun | null): void {
    haptics.trigger('light');
    if (!stoppedRun) {
      return;
    }
    const minutes = getRunMinutes(stoppedRun);
    if (minutes === 0) {
      showToast(t('projects.timer.discarded'), 'info');
    } else {
      showToast(
        t('projects.timer.stopped', { hours: formatMinutes(minutes), project: stoppedRun.projectName }),
      );
    }
  }

  return {
    start(target) {
      reportChange(timer.start(target));
      // For the warning after 10 hours.
      void notifier.requestPermission();
    },
    stop: () => reportChange(timer.stop()),
  };
}
