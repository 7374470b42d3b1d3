export { notificationModule } from './module';
export { getNotifier, useNotifier } from './notifier';
export { useNotificationPermission } from './permission';
