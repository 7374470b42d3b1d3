import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProjectProgress, useProject } from '@/entities/project';
import { TaskRow, useProjectTasks } from '@/entities/task';
import { Avatar } from '@/entities/user';
import { TimerButton } from '@/features/control-timer';
import { getPageItems, type ProjectDetail } from '@/shared/api';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import {
  Card,
  Chip,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  ListRow,
  QueryList,
  QueryView,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '@/shared/ui';

const SEGMENTS = ['tasks', 'members'] as const;

type ProjectTasksProps = { projectId: string; header: ReactElement };

function ProjectTasks({ projectId, header }: ProjectTasksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useProjectTasks(projectId);
  const tasks = getPageItems(query.data);
  const addAction = {
    icon: 'plus',
    label: t('projects.task.add'),
    onPress: () => navigation.navigate('TaskForm', { projectId }),
  } as const;
  return (
    <>
      <QueryList
        query={query}
        items={tasks}
        keyExtractor={task => task.id}
        renderItem={({ item }) => (
          <TaskRow task={item} subtitle={item.assignee?.displayName ?? t('projects.task.unassigned')} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            illustration="interface-essential-list"
            title={t('projects.project.noTasks')}
            message={t('projects.project.noTasksMessage')}
            action={addAction}
          />
        }
      />
      {tasks.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
}

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactElement {
  const { t } = useTranslation();
  const query = useProject(route.params.projectId);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('tasks');

  function renderProject(project: ProjectDetail): ReactElement {
    const header = (
      <View style={styles.summary}>
        <Card>
          {project.description ? <Text align="content">{project.description}</Text> : null}
          <View style={styles.progress}>
            <ProjectProgress project={project} />
          </View>
          <TimerButton project={project} />
        </Card>
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`projects.project.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
    );
    if (segment === 'tasks') {
      return <ProjectTasks projectId={project.id} header={header} />;
    }
    return (
      <QueryList
        query={query}
        items={project.members}
        keyExtractor={member => member.id}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar user={item} />}
            title={item.displayName}
            subtitle={item.title}
            trailing={item.isLead && <Chip label={t('projects.project.lead')} />}
            onPress={() => navigation.navigate('Colleague', { userId: item.id })}
          />
        )}
        ListHeaderComponent={header}
        empty={null}
      />
    );
  }

  const subtitle = query.data && t('projects.project.memberCount', { count: query.data.members.length });
  return (
    <Screen
      header={<ScreenHeader title={query.data?.name ?? t('projects.project.label')} subtitle={subtitle} />}
    >
      <QueryView query={query}>{renderProject}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, paddingHorizontal: GUTTER, paddingVertical: 8 },
  progress: { paddingVertical: 4 },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
