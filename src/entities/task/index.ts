export { DueMark } from './DueMark';
export { useMyTasks, useProjectTasks, useTask } from './queries';
export { TASK_STATUSES, useChangeTaskStatus, useTaskStatus } from './status';
export type { TaskStatus } from './status';
export { TaskRow } from './TaskRow';
