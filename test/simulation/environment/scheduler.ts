import { setImmediate as flushMicrotasks } from 'node:timers/promises';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * A virtual clock that runs one task at a time. The clients do no asynchronous I/O of their own, so
 * once the microtask queue is empty, each is waiting for a task of this scheduler.
 */
export class Scheduler {
  /** Sorted by `dueTimeMs`, then by the order of scheduling. */
  tasks = [];

  constructor(startTimeMs) {
    this.timeMs = startTimeMs;
  }

  /** No other task starts until the result of `callback` settles. Returns the cancel function. */
  scheduleTask(delayMs, callback) {
    const task = { dueTimeMs: this.timeMs + delayMs, callback };
    const index = this.tasks.findLastIndex(({ dueTimeMs }) => dueTimeMs <= task.dueTimeMs) + 1;
    this.tasks.splice(index, 0, task);
    return () => (this.tasks = this.tasks.filter((other) => other !== task));
  }

  /** Runs `callback`, which may do real I/O, as the next task and resolves to its result. */
  runTask(callback) {
    return new Promise((resolve) => this.scheduleTask(0, async () => resolve(await callback())));
  }

  waitFor(durationMs) {
    return new Promise((resolve) => this.scheduleTask(durationMs, resolve));
  }

  /** Moves the clock as if every app were suspended: overdue timers fire late, and only once. */
  skipTime(durationMs) {
    this.timeMs += durationMs;
  }

  async runUntilSettled(promise, maxTaskCount) {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    for (let taskCount = 0; taskCount < maxTaskCount; taskCount++) {
      await flushMicrotasks();
      if (isSettled) return promise;
      const task = this.tasks.shift();
      if (!task) throw new Error('Deadlock: the promise is pending and no task is scheduled.');
      this.timeMs = Math.max(this.timeMs, task.dueTimeMs);
      await task.callback();
    }
    throw new Error(`Livelock: the promise is pending after ${maxTaskCount} tasks.`);
  }
}
