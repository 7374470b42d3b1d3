import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DueMark, TASK_STATUSES, useChangeTaskStatus, useTaskStatus } from '@/entities/task';
import { Avatar } from '@/entities/user';
import { TimerButton } from '@/features/control-timer';
import { getTaskTime, unwrapData, type TaskDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Icon, ListRow, SegmentedControl, Text, Tile } from '@/shared/ui';

function LoggedTime({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { data: time } = useQuery({
    queryKey: ['timesheets', 'task', taskId],
    queryFn: () => unwrapData(getTaskTime({ path: { task_id: taskId } })),
  });
  return (
    <>
      <ListRow
        leading={<Tile icon="clock" />}
        title={time ? formatMinutes(time.ownMinutes) : '–'}
        subtitle={t('projects.task.ownTime')}
      />
      {typeof time?.teamMinutes === 'number' && (
        <ListRow
          leading={<Tile icon="users" />}
          title={formatMinutes(time.teamMinutes)}
          subtitle={t('projects.task.teamTime')}
        />
      )}
    </>
  );
}

export function TaskDetails({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const status = useTaskStatus(task);
  const changeStatus = useChangeTaskStatus(task.id);
  const { projectId, assignee, dueDate } = task;
  return (
    <>
      <View style={styles.section}>
        <Text selectable role="heading" variant="heading" align="content">
          {task.title}
        </Text>
        {task.description ? (
          <Text selectable color="textSecondary" align="content">
            {task.description}
          </Text>
        ) : null}
        <SegmentedControl
          options={TASK_STATUSES.map(value => ({ value, label: t(`projects.status.${value}`) }))}
          value={status}
          onChange={changeStatus}
          style={styles.status}
        />
      </View>
      <ListRow
        leading={<Tile icon="briefcase" />}
        title={task.projectName}
        subtitle={t('projects.project.label')}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Project', { projectId }, { pop: true })}
      />
      <ListRow
        leading={assignee ? <Avatar user={assignee} /> : <Tile icon="user" />}
        title={assignee?.displayName ?? t('projects.task.unassigned')}
        subtitle={t('projects.task.assignee')}
        trailing={assignee && <Icon name="chevron-right" />}
        onPress={assignee ? () => navigation.navigate('Colleague', { userId: assignee.id }) : undefined}
      />
      <ListRow
        leading={<Tile icon="calendar" />}
        title={dueDate ? formatDate(dueDate) : t('projects.task.noDueDate')}
        subtitle={t('projects.task.dueDate')}
        trailing={dueDate && status !== 'done' ? <DueMark dueDate={dueDate} hasDate={false} /> : null}
      />
      <LoggedTime taskId={task.id} />
      <View style={[styles.section, styles.actions]}>
        <TimerButton project={{ id: projectId, name: task.projectName }} task={task} />
        <Button
          variant="outline"
          icon="plus"
          label={t('projects.entry.add')}
          onPress={() =>
            navigation.navigate('TimeEntry', { projectId, taskId: task.id, taskTitle: task.title })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  status: { marginTop: 8 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 12 },
});
