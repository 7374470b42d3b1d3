import { useStore } from 'zustand';
import { createAccountStore, useAccount, type AccountModule } from '@/entities/account';
import type { RunningTimer } from '@/shared/api';
import { getRunMinutes, ProjectTimer, TIMER_STORAGE_KEY } from './project-timer';

export const getProjectTimer = createAccountStore(account => new ProjectTimer(account));

export function useProjectTimer(): ProjectTimer {
  return getProjectTimer(useAccount());
}

export function useRunningTimer(): RunningTimer | null {
  return useStore(useProjectTimer().store, data => data.running);
}

/** The minutes of stopped runs that have not reached the server. */
export function useUnsentMinutes(): number {
  return useStore(useProjectTimer().store, data =>
    data.unsentStops.reduce((total, run) => total + getRunMinutes(run), 0),
  );
}

export const timerModule: AccountModule = {
  async start(account) {
    const timer = getProjectTimer(account);
    await timer.restore();
    const unsubscribers = [
      account.socket.subscribe('ready', () => timer.sync()),
      account.socket.subscribe('changed', ({ topic }) => {
        // A change to a project can be the deletion of the task that the timer runs on.
        if (topic === 'timer' || (topic === 'projects' && timer.store.getState().running?.taskId)) {
          void timer.sync();
        }
      }),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      timer.close();
    };
  },
  countUnsent(account) {
    const { isStartUnsent, unsentStops } = getProjectTimer(account).store.getState();
    return unsentStops.filter(run => getRunMinutes(run) > 0).length + Number(isStartUnsent);
  },
  erase: ({ plainStorage }) => plainStorage.removeItem(TIMER_STORAGE_KEY),
};
