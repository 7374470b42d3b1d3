import type { TaskDetail, TimeConflictDetail, TimeEntryDetail } from '@/shared/api';

export type ProjectsRoutes = {
  Task: { taskId: string };
  /** Edits `task`, or else adds a task with the given defaults. */
  TaskForm: { task?: TaskDetail; projectId?: string; assigneeId?: string };
  Project: { projectId: string };
  /** Edits `entry`, corrects `conflict`, or else adds an entry with the given defaults. */
  TimeEntry: {
    entry?: TimeEntryDetail;
    conflict?: TimeConflictDetail;
    date?: string;
    projectId?: string;
    taskId?: string;
    taskTitle?: string;
  };
  TimesheetReview: { timesheetId: string };
  TimesheetRejection: { timesheetId: string; ownerName: string };
  TeamTimesheets: { date: string };
};
