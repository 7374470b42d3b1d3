import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '@/entities/task';
import { deleteTask, getErrorCode } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { confirmAction, IconButton, QueryView, Screen, ScreenHeader, showToast } from '@/shared/ui';
import { TaskDetails } from './TaskDetails';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { taskId } = route.params;
  const query = useTask(taskId);
  const deletion = useMutation({
    mutationFn: () => deleteTask({ path: { task_id: taskId } }),
    onSuccess() {
      showToast(t('projects.task.deleted'));
      void queryClient.invalidateQueries({ queryKey: ['projects'] });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('projects.task.deleteTitle'),
      message: t('projects.task.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  const isUnavailable = getErrorCode(query.error) === 'not_found';
  const actions = query.data?.canEdit && !isUnavailable && (
    <>
      <IconButton
        icon="pencil"
        label={t('projects.task.edit')}
        onPress={() => navigation.navigate('TaskForm', { task: query.data })}
      />
      <IconButton
        icon="trash"
        label={t('projects.task.delete')}
        isDisabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('projects.task.label')} actions={actions} />}>
      <QueryView query={query}>{task => <TaskDetails task={task} />}</QueryView>
    </Screen>
  );
}
