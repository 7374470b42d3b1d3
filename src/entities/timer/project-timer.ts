import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import type { Account } from '@/entities/account';
import { sumMinutes } from '@/entities/timesheet';
import {
  getErrorCode,
  getTimer,
  isTransientError,
  startTimer,
  stopTimer,
  unwrapData,
  type RunningTimer,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { getBackoffDelay, MINUTE_MS } from '@/shared/lib';
import { showToast } from '@/shared/ui';

export type TimerTarget = Omit<RunningTimer, 'id' | 'startedAt'>;
export type StoppedRun = RunningTimer & { stoppedAt: string };

export type TimerData = {
  running: RunningTimer | null;
  /** Whether the server has yet to confirm the start of `running`. */
  isStartUnsent: boolean;
  /** Oldest first. */
  unsentStops: StoppedRun[];
};

export const TIMER_STORAGE_KEY = 'timer';

export function getRunMinutes(run: StoppedRun): number {
  return Math.max(0, Math.floor((Date.parse(run.stoppedAt) - Date.parse(run.startedAt)) / MINUTE_MS));
}

/** Starts and stops on the phone first, then mirrors to the server, which turns runs into time entries. */
export class ProjectTimer {
  readonly store = createStore<TimerData>(() => ({ running: null, isStartUnsent: false, unsentStops: [] }));
  private isClosed = false;
  private isSyncing = false;
  private isSyncRequested = false;
  private failureCount = 0;
  private retryTimeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly account: Account) {}

  async restore(): Promise<void> {
    const json = await this.account.services.plainStorage.getItem(TIMER_STORAGE_KEY);
    if (json !== null) {
      this.store.setState(JSON.parse(json));
    }
  }

  /** Returns the run that this start has stopped, if any. */
  start(target: TimerTarget): StoppedRun | null {
    const now = new Date().toISOString();
    const stoppedRun = this.queueStop(now);
    this.save({ running: { ...target, id: createUuid(), startedAt: now }, isStartUnsent: true });
    void this.sync();
    return stoppedRun;
  }

  stop(): StoppedRun | null {
    const stoppedRun = this.queueStop(new Date().toISOString());
    void this.sync();
    return stoppedRun;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimeout);
  }

  /** Sends what is unsent, then takes the server's running timer. A call during a sync repeats it. */
  async sync(): Promise<void> {
    this.isSyncRequested = true;
    if (this.isSyncing) {
      return;
    }
    this.isSyncing = true;
    while (this.isSyncRequested && !this.isClosed) {
      this.isSyncRequested = false;
      clearTimeout(this.retryTimeout);
      try {
        await this.sendStops();
        await this.syncRunningTimer();
        this.failureCount = 0;
      } catch {
        this.scheduleRetry();
      }
    }
    this.isSyncing = false;
  }

  private queueStop(stoppedAt: string): StoppedRun | null {
    const { running, unsentStops } = this.store.getState();
    if (!running) {
      return null;
    }
    const run = { ...running, stoppedAt };
    this.save({ running: null, isStartUnsent: false, unsentStops: [...unsentStops, run] });
    return run;
  }

  private async sendStops(): Promise<void> {
    for (const run of this.store.getState().unsentStops) {
      if (this.isClosed) {
        return;
      }
      try {
        await this.sendStop(run);
      } catch (error) {
        if (isTransientError(error)) {
          throw error;
        }
        // The server refuses a stop only for an impossible date. The run stays, without holding up later ones.
        this.account.services.crashReporter.reportError(error);
      }
    }
  }

  private async sendStop(run: StoppedRun): Promise<void> {
    const { outcome, entries, conflicts } = await unwrapData(stopTimer({ body: run }));
    this.save({ unsentStops: this.store.getState().unsentStops.filter(({ id }) => id !== run.id) });
    void this.account.queryClient.invalidateQueries({ queryKey: ['timesheets'] });
    if (conflicts.length > 0) {
      showToast(i18n.t('projects.timer.conflict'), 'error');
    } else if (outcome !== 'already_stopped' && sumMinutes(entries) < getRunMinutes(run)) {
      showToast(i18n.t('projects.timer.shortened'), 'info');
    }
  }

  private async syncRunningTimer(): Promise<void> {
    // After a newer start or stop, the next round sends the stops first.
    if (this.isSyncRequested || this.isClosed) {
      return;
    }
    const { running, isStartUnsent } = this.store.getState();
    const isUnchanged = (): boolean => this.store.getState().running === running;
    try {
      const { timer } = await unwrapData(
        running && isStartUnsent ? startTimer({ body: running }) : getTimer(),
      );
      if (isUnchanged() && !this.isSyncRequested) {
        // The server moves a start that is in its future, but elapsed time follows this phone's clock.
        const startedAt = timer?.id === running?.id ? running?.startedAt : undefined;
        this.save({
          running: timer && { ...timer, startedAt: startedAt ?? timer.startedAt },
          isStartUnsent: false,
        });
      }
    } catch (error) {
      if (getErrorCode(error) !== 'not_found' || !isUnchanged()) {
        throw error;
      }
      // The user has left the project. Stopping keeps the minutes for them to move to another.
      showToast(i18n.t('projects.timer.projectUnavailable'), 'error');
      this.stop();
    }
  }

  private scheduleRetry(): void {
    const { isStartUnsent, unsentStops } = this.store.getState();
    if (!this.isClosed && (isStartUnsent || unsentStops.length > 0)) {
      this.failureCount += 1;
      this.retryTimeout = setTimeout(() => this.sync(), getBackoffDelay(this.failureCount));
    }
  }

  private save(changes: Partial<TimerData>): void {
    if (!this.isClosed) {
      const { plainStorage, crashReporter } = this.account.services;
      this.store.setState(changes);
      plainStorage
        .setItem(TIMER_STORAGE_KEY, JSON.stringify(this.store.getState()))
        .catch(crashReporter.reportError);
    }
  }
}
