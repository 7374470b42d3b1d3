import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaskDetail } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Text, Tile, Touchable } from '@/shared/ui';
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
    <Touchable onPress={() => navigation.navigate('Task', { taskId: task.id })} style={styles.row}>
      <View role="img" aria-label={t(`projects.status.${status}`)}>
        <Tile icon={STATUS_ICONS[status]} />
      </View>
      <View style={styles.texts}>
        <Text
          variant={isDone ? 'body' : 'title'}
          color={isDone ? 'textSecondary' : 'foreground'}
          numberOfLines={2}
        >
          {task.title}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
          {task.dueDate && !isDone ? <DueMark dueDate={task.dueDate} /> : null}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  details: {
    minHeight: 26,
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
