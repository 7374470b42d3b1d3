import { createAccountStore, useAccount, type Account } from '@/entities/account';
import { TaskQueue } from '@/shared/lib';
import type { LocalNotification, NotificationChannel, Notifications } from '@/shared/services';
import { requestNotificationPermission } from './permission';
import { isChannelEnabled, redactNotification } from './policy';

const LOG_KEY = 'scheduled-notifications';
const LOG_RETENTION_MS = 24 * 60 * 60 * 1000;
// iOS keeps only 64 scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 60;

type ScheduledNotification = LocalNotification & { time: Date };

/** Remembers a scheduled id after it has fired, so that the server's push with that id stays silent. */
type ScheduleLog = Record<string, { channel: NotificationChannel; timeMs: number; isPushed?: boolean }>;

/** Shows and schedules notifications under the user's toggles and the app lock. No method rejects. */
class Notifier {
  private readonly notifications: Notifications;
  private readonly schedules = new Map<NotificationChannel, ScheduledNotification[]>();
  private isStarted = false;
  private readonly queue = new TaskQueue();

  constructor(private readonly account: Account) {
    this.notifications = account.services.notifications;
  }

  /** Call it once the settings are loaded, and after each change of them. */
  applySettings(): Promise<void> {
    this.isStarted = true;
    return this.enqueue(async () => {
      for (const channel of this.schedules.keys()) {
        await this.applySchedule(channel);
      }
    });
  }

  stop(): void {
    this.isStarted = false;
  }

  show(notification: LocalNotification): Promise<void> {
    return this.enqueue(async () => {
      if (isChannelEnabled(notification.channel) && (await this.claimScheduledId(notification.id))) {
        await this.notifications.display(redactNotification(notification));
      }
    });
  }

  cancel(id: string): Promise<void> {
    return this.enqueue(() => this.notifications.cancel(id));
  }

  /** Makes `schedule` the complete list for `channel`: others are cancelled, and past times are not added. */
  replaceScheduled(channel: NotificationChannel, schedule: ScheduledNotification[]): Promise<void> {
    this.schedules.set(channel, schedule);
    return this.enqueue(() => this.applySchedule(channel));
  }

  requestPermission(): Promise<void> {
    return requestNotificationPermission(this.account).catch(this.account.services.crashReporter.reportError);
  }

  private enqueue(run: () => Promise<void>): Promise<void> {
    return this.queue
      .run(async () => (this.isStarted ? run() : undefined))
      .catch(this.account.services.crashReporter.reportError);
  }

  /** Returns false if a scheduled notification with this id has fired, and cancels one that has not. */
  private async claimScheduledId(id: string): Promise<boolean> {
    const log = this.loadLog();
    const entry = log[id];
    if (!entry) {
      return true;
    }
    this.saveLog({ ...log, [id]: { ...entry, isPushed: true } });
    const isPending = (await this.notifications.listScheduledIds()).includes(id);
    if (isPending) {
      await this.notifications.cancel(id);
    }
    return isPending;
  }

  private async applySchedule(channel: NotificationChannel): Promise<void> {
    const now = Date.now();
    const log = this.loadLog();
    const schedule = isChannelEnabled(channel) ? (this.schedules.get(channel) ?? []) : [];
    const upcoming = schedule
      .filter(({ id, time }) => time.getTime() > now && !log[id]?.isPushed)
      .sort((first, second) => first.time.getTime() - second.time.getTime())
      .slice(0, MAX_SCHEDULED_COUNT);
    // A listed notification stays after its time, because an inexact alarm can be late.
    const kept = [
      ...upcoming,
      ...schedule.filter(({ id, time }) => time.getTime() <= now || log[id]?.isPushed),
    ];
    const obsoleteIds = Object.keys(log).filter(
      id => log[id]?.channel === channel && !kept.some(notification => notification.id === id),
    );
    for (const id of obsoleteIds) {
      await this.notifications.cancel(id);
      delete log[id];
      this.saveLog(log);
    }
    for (const { time, ...notification } of upcoming) {
      await this.notifications.schedule(redactNotification(notification), time.getTime());
      log[notification.id] = { channel, timeMs: time.getTime() };
      this.saveLog(log);
    }
  }

  private loadLog(): ScheduleLog {
    const entries = Object.entries(this.account.database.getValue<ScheduleLog>(LOG_KEY) ?? {});
    return Object.fromEntries(entries.filter(([, { timeMs }]) => Date.now() - timeMs < LOG_RETENTION_MS));
  }

  private saveLog(log: ScheduleLog): void {
    // The account, and with it the database, can close while a native call is pending.
    if (this.isStarted) {
      this.account.database.setValue(LOG_KEY, log);
    }
  }
}

export const getNotifier = createAccountStore(account => new Notifier(account));

export function useNotifier(): Notifier {
  return getNotifier(useAccount());
}
