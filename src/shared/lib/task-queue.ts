/** Runs asynchronous tasks one at a time. A rejection reaches only the caller of that task. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
