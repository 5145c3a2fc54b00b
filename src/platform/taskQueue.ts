/** Runs asynchronous tasks one at a time, in the order of their submission. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** The result settles as `task` does. A rejected task does not block the following ones. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
