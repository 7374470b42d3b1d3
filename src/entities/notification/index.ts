export { notificationModule } from './module';
export { getNotifier, useNotifier } from './notifier';
export type { ScheduledNotification } from './notifier';
export { requestNotificationPermission, useNotificationPermission } from './permission';
