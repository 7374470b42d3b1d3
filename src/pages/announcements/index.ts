export { AnnouncementScreen } from './AnnouncementScreen';
export { AnnouncementsScreen } from './AnnouncementsScreen';
