import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useProjects } from '@/entities/project';
import { TASK_STATUSES, TaskRow, useMyTasks, type TaskStatus } from '@/entities/task';
import { getPageItems } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Chip, EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton, QueryList } from '@/shared/ui';

export function MyTasks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const [status, setStatus] = useState<TaskStatus>();
  const query = useMyTasks(status);
  const projects = useProjects().data ?? [];
  const emptyKind = status ? 'filtered' : 'empty';

  function addTask(): void {
    const projectId = projects.length === 1 ? projects[0]?.id : undefined;
    navigation.navigate('TaskForm', { projectId, assigneeId: userId });
  }

  return (
    <>
      <View style={styles.filters}>
        {[undefined, ...TASK_STATUSES].map(value => (
          <Chip
            key={value ?? 'all'}
            label={t(`projects.status.${value ?? 'all'}`)}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </View>
      <QueryList
        key={status}
        query={query}
        items={getPageItems(query.data)}
        keyExtractor={task => task.id}
        renderItem={({ item }) => <TaskRow task={item} subtitle={item.projectName} />}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            illustration="interface-essential-list"
            title={t(`projects.myTasks.${emptyKind}Title`)}
            message={t(`projects.myTasks.${emptyKind}Message`)}
            action={status && { label: t('projects.myTasks.showAll'), onPress: () => setStatus(undefined) }}
          />
        }
      />
      {projects.length > 0 && <FloatingButton icon="plus" label={t('projects.task.add')} onPress={addTask} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: GUTTER },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
