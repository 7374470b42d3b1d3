export { NotificationPermissionNotice } from './NotificationPermissionNotice';
