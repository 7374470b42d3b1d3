import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setTaskStatus, type TaskDetail } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

export type TaskStatus = TaskDetail['status'];
type StatusChange = { taskId: string; status: TaskStatus };

export const TASK_STATUSES: TaskStatus[] = ['todo', 'in_progress', 'done'];

const MUTATION_KEY = ['task-status'];

/** The status of the latest pending change, else the saved one. A failed change thus rolls back by itself. */
export function useTaskStatus(task: TaskDetail): TaskStatus {
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as StatusChange,
  });
  return pendingChanges.filter(change => change.taskId === task.id).pop()?.status ?? task.status;
}

export function useChangeTaskStatus(taskId: string): (status: TaskStatus) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Sends quick changes of one task in order.
    scope: { id: taskId },
    mutationFn: ({ status }: StatusChange) => setTaskStatus({ path: { task_id: taskId }, body: { status } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['projects'] }),
    onError: error => showToast(`${t('projects.task.statusFailed')} ${translateError(error)}`, 'error'),
    meta: { showsOwnError: true },
  });
  return status => mutate({ taskId, status });
}
