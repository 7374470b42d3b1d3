import type { PushEvent, RealtimeSocket } from '@/shared/api';

export type NotificationChannel = 'chat' | 'meetings' | 'calls' | 'approvals' | 'general';

/** What a notification or an Activity item is about. `sequence` is a message of a conversation. */
export type NotificationTarget = { refType: string; refId: string; sequence?: number };

export type LocalNotification = {
  /** A notification replaces the one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target?: NotificationTarget;
};

export type Notifications = {
  createChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  display: (notification: LocalNotification) => Promise<void>;
  /** Uses an exact alarm if the user allows one, and an inexact alarm otherwise. */
  schedule: (notification: LocalNotification, timeMs: number) => Promise<void>;
  /** The notifications that have not fired yet. */
  listScheduledIds: () => Promise<string[]>;
  /** Removes a displayed or a scheduled notification. */
  cancel: (id: string) => Promise<void>;
  cancelDisplayed: () => Promise<void>;
  cancelAll: () => Promise<void>;
  /** A press from before the subscription, such as the one that started the app, is delivered too. */
  subscribeToPresses: (listener: (target: NotificationTarget) => void) => () => void;
};

/** Delivers server pushes. A push vendor would be another implementation of this interface. */
export type PushChannel = { subscribe: (listener: (push: PushEvent) => void) => () => void };

export type AuthenticationMethod = 'biometrics' | 'passcode' | 'either';

export type DeviceSecurity = {
  getAvailability: () => Promise<{ biometrics: boolean; passcode: boolean }>;
  /** Always shows the system's prompt. Resolves to false if it fails or is cancelled. */
  authenticate: (method: AuthenticationMethod, prompt: { title: string; cancel: string }) => Promise<boolean>;
  /** Includes deep sleep, and ignores changes of the wall clock. */
  getUptimeMs: () => number;
  /** Hides the app's content in the app switcher. */
  setContentProtected: (isProtected: boolean) => void;
};

export type AccountServices = {
  appVersion: string;
  notifications: Notifications;
  createPushChannel: (socket: RealtimeSocket) => PushChannel;
  deviceSecurity: DeviceSecurity;
  /** Reports each URL that opens the app, the one that launched it included. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
};
