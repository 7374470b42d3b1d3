import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications, NotificationTarget } from '@/shared/services';

function convertNotification({ id, channel, title, body, target }: LocalNotification): Notification {
  // Notifee renders HTML on Android, and these strings hold user text.
  const formatText = (text: string): string =>
    Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: target ? { target: JSON.stringify(target) } : {},
    android: { channelId: channel, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { threadId: channel, sound: 'default' },
  };
}

function listenToPresses(): Notifications['subscribeToPresses'] {
  let listener: ((target: NotificationTarget) => void) | null = null;
  let pendingTarget: NotificationTarget | null = null;

  function deliverPendingTarget(): void {
    if (listener && pendingTarget) {
      listener(pendingTarget);
      pendingTarget = null;
    }
  }

  function recordPress(notification: Notification | undefined): void {
    if (typeof notification?.data?.target === 'string') {
      pendingTarget = JSON.parse(notification.data.target);
      deliverPendingTarget();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return newListener => {
    listener = newListener;
    deliverPendingTarget();
    // iOS reports the press that started the app as a foreground event. Android keeps it in the
    // activity's intent, and no activity exists yet when the bundle loads.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(initial => recordPress(initial?.notification));
    }
    return () => {
      listener = null;
    };
  };
}

/** Call it while the bundle loads: Notifee needs its background handler before the first event. */
export function createNotifeeNotifications(): Notifications {
  return {
    createChannels: names =>
      notifee.createChannels(
        Object.entries(names).map(([id, name]) => ({
          id,
          name,
          sound: 'default',
          importance: id === 'general' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
        })),
      ),
    async hasPermission() {
      return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async display(notification) {
      await notifee.displayNotification(convertNotification(notification));
    },
    async schedule(notification, timestamp) {
      const { android } = await notifee.getNotificationSettings();
      const type =
        android.alarm === AndroidNotificationSetting.DISABLED
          ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(convertNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type },
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelDisplayed: () => notifee.cancelDisplayedNotifications(),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenToPresses(),
  };
}
