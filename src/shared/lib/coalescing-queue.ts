type Task = () => Promise<void>;

/**
 * Runs one task per key at a time. Calls during a run share a single further run, so each call is
 * followed by a run that started after it.
 */
export function createCoalescingQueue(): (key: string, task: Task) => Promise<void> {
  const runningTasks = new Map<string, Promise<void>>();
  const waitingTasks = new Map<string, Promise<void>>();

  return function runCoalesced(key, task) {
    const runningTask = runningTasks.get(key);
    if (!runningTask) {
      const run = task().finally(() => runningTasks.delete(key));
      runningTasks.set(key, run);
      return run;
    }
    const runAgain = (): Promise<void> => {
      waitingTasks.delete(key);
      return runCoalesced(key, task);
    };
    const waitingTask = waitingTasks.get(key) ?? runningTask.then(runAgain, runAgain);
    waitingTasks.set(key, waitingTask);
    return waitingTask;
  };
}
