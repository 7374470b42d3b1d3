import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunningTimer } from '@/entities/timer';
import { Button, IconButton } from '@/shared/ui';
import { useTimerControls } from './use-timer-controls';

type TimerButtonProps = {
  project: { id: string; name: string };
  task?: { id: string; title: string };
  isIconOnly?: boolean;
};

/** Starts the timer on a project or on one of its tasks, or stops it while it runs there. */
export function TimerButton({ project, task, isIconOnly }: TimerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { start, stop } = useTimerControls();
  const running = useRunningTimer();
  const isRunning = task ? running?.taskId === task.id : running?.projectId === project.id;
  const action = isRunning ? 'stop' : 'start';
  const icon = isRunning ? 'stop' : 'play';
  const target = {
    projectId: project.id,
    projectName: project.name,
    taskId: task?.id ?? null,
    taskTitle: task?.title ?? null,
  };
  const toggle = (): void => (isRunning ? stop() : start(target));

  if (isIconOnly) {
    const label = t(`projects.timer.${action}On`, { project: project.name });
    return (
      <IconButton icon={icon} variant={isRunning ? 'filled' : 'subtle'} label={label} onPress={toggle} />
    );
  }
  return <Button icon={icon} label={t(`projects.timer.${action}`)} onPress={toggle} />;
}
