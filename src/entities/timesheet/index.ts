export { CellSheet } from './CellSheet';
export {
  usePendingTimesheets,
  useRefetchTimesheets,
  useTimeConflicts,
  useTimesheet,
  useWeekTimesheet,
} from './queries';
export { RejectionCard } from './RejectionCard';
export { ReviewList } from './ReviewList';
export { StateChip } from './StateChip';
export { formatWeek, getCalendarWeek, isDayInWeek, sumMinutes } from './week';
export { WeekGrid } from './WeekGrid';
export type { GridCell } from './WeekGrid';
export { WeekNavigator } from './WeekNavigator';
export { WeekTotal } from './WeekTotal';
