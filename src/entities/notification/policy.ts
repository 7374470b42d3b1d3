import { useSettingsStore } from '@/entities/settings';
import { i18n } from '@/shared/i18n';
import type { LocalNotification, NotificationChannel } from '@/shared/services';

export function isChannelEnabled(channel: NotificationChannel): boolean {
  const { notifyChat, notifyMeetings, notifyApprovals, notifyUpdates } = useSettingsStore.getState();
  return {
    chat: notifyChat,
    meetings: notifyMeetings,
    calls: true,
    approvals: notifyApprovals,
    general: notifyUpdates,
  }[channel];
}

/** While app lock is on, a notification names only its channel. */
export function redactNotification(notification: LocalNotification): LocalNotification {
  if (!useSettingsStore.getState().appLock) {
    return notification;
  }
  return {
    ...notification,
    title: i18n.t('common.appName'),
    body: i18n.t(`lock.hiddenNotifications.${notification.channel}`),
  };
}
