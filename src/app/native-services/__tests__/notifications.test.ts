import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TARGET = { refType: 'meeting', refId: 'review' };
const NOTIFICATION = { id: 'reminder', channel: 'meetings', title: 'Review', body: '<b>R&D', target: TARGET };

let notifications;
let displayed;

beforeEach(async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifeeNotifications();
  await notifications.display(NOTIFICATION);
  [displayed] = notifee.displayNotification.mock.lastCall;
});

async function listPresses() {
  const targets = [];
  notifications.subscribeToPresses(target => targets.push(target));
  await Promise.resolve();
  return targets;
}

it('keeps markup in user text literal', () => {
  expect(displayed.body).toBe(Platform.select({ android: '&lt;b>R&amp;D', ios: '<b>R&D' }));
});

it.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with alarm setting %i schedules alarm type %i', async (alarm, type) => {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  await notifications.schedule(NOTIFICATION, 1000);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 1000,
    alarmManager: { type },
  });
});

it('delivers a press from before the subscription, once', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: displayed },
  });

  expect([await listPresses(), await listPresses()]).toEqual([[TARGET], []]);
});

it('ignores a dismissal', async () => {
  await notifee.onForegroundEvent.mock.lastCall[0]({
    type: EventType.DISMISSED,
    detail: { notification: displayed },
  });

  expect(await listPresses()).toEqual([]);
});

it('reads the press that started the app on Android only, since iOS sends an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: displayed });

  expect(await listPresses()).toEqual(Platform.select({ android: [TARGET], ios: [] }));
});
