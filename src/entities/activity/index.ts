export { ActivitySummary } from './ActivitySummary';
export { openTarget } from './open-target';
export {
  ACTIVITY_QUERY_KEY,
  useActivityCounts,
  useActivityItems,
  useAnnouncement,
  useAnnouncements,
  useMarkAllRead,
  useMarkRead,
} from './queries';
