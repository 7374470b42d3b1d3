import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getPageItems,
  getTask,
  listMyTasks,
  listProjectTasks,
  PAGED_QUERY_OPTIONS,
  unwrapData,
  type PageTaskDetail,
  type TaskDetail,
} from '@/shared/api';
import type { TaskStatus } from './status';

type TaskPages = InfiniteData<PageTaskDetail>;

const TASK_LISTS_KEY = ['projects', 'tasks'];

export function useMyTasks(status: TaskStatus | undefined): UseInfiniteQueryResult<TaskPages> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...TASK_LISTS_KEY, 'mine', status],
    queryFn: ({ pageParam }) => unwrapData(listMyTasks({ query: { status, cursor: pageParam } })),
  });
}

export function useProjectTasks(projectId: string | undefined): UseInfiniteQueryResult<TaskPages> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...TASK_LISTS_KEY, projectId],
    queryFn: projectId
      ? ({ pageParam }) =>
          unwrapData(listProjectTasks({ path: { project_id: projectId }, query: { cursor: pageParam } }))
      : skipToken,
  });
}

/** Starts from the task's row in a cached list, so that it opens at once and offline. */
export function useTask(taskId: string): UseQueryResult<TaskDetail> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['projects', 'task', taskId],
    queryFn: () => unwrapData(getTask({ path: { task_id: taskId } })),
    initialData: () =>
      queryClient
        .getQueriesData<TaskPages>({ queryKey: TASK_LISTS_KEY })
        .flatMap(([, pages]) => getPageItems(pages))
        .find(task => task.id === taskId),
    initialDataUpdatedAt: 0,
  });
}
