export type ProjectsRoutes = {
  Task: { taskId: string };
  Project: { projectId: string };
  TimesheetReview: { timesheetId: string };
};
