import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskDetail } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { DetailRow, Tile } from '@/shared/ui';
import { DueMark } from './DueMark';
import { useTaskStatus } from './status';

const STATUS_ICONS = { todo: 'square', in_progress: 'hourglass', done: 'checkbox-on' } as const;

type TaskRowProps = { task: TaskDetail; subtitle: string };

export function TaskRow({ task, subtitle }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useTaskStatus(task);
  const isDone = status === 'done';
  return (
    <DetailRow
      title={task.title}
      subtitle={subtitle}
      leading={
        <View role="img" aria-label={t(`projects.status.${status}`)}>
          <Tile icon={STATUS_ICONS[status]} />
        </View>
      }
      detail={task.dueDate && !isDone ? <DueMark dueDate={task.dueDate} /> : null}
      isMuted={isDone}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}
