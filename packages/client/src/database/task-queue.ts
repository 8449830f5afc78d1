/** Runs asynchronous tasks one at a time, in the order of submission. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
