import { timerModule } from '@/entities/timer';
import { ProjectScreen } from '@/pages/project';
import { TaskScreen } from '@/pages/task';
import { TaskFormScreen } from '@/pages/task-form';
import { TeamTimesheetsScreen } from '@/pages/team-timesheets';
import { TimeEntryScreen } from '@/pages/time-entry';
import { TimesheetRejectionScreen, TimesheetReviewScreen } from '@/pages/timesheet-review';
import { TimerBar } from '@/widgets/timer-bar';
import type { Area } from './area';

export const projectsArea: Area = {
  screens: {
    Project: ProjectScreen,
    Task: TaskScreen,
    TaskForm: TaskFormScreen,
    TeamTimesheets: TeamTimesheetsScreen,
    TimeEntry: TimeEntryScreen,
    TimesheetRejection: TimesheetRejectionScreen,
    TimesheetReview: TimesheetReviewScreen,
  },
  modules: [timerModule],
  TabBarAccessory: TimerBar,
};
