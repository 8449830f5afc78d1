import type { Unsubscribe } from '../ports';
import type { TaskQueue } from './task-queue';

interface Watcher<Result = unknown> {
  tables: readonly string[];
  runQuery(): Promise<Result>;
  onResult(result: Result): void;
  onError(error: unknown): void;
}

/**
 * Refreshes live queries in batches. The queries of a batch run concurrently and deliver their
 * results together, so that a screen renders once for all of them.
 */
export class QueryWatchers {
  private readonly watchers = new Set<Watcher>();
  private readonly queuedWatchers = new Set<Watcher>();
  /** The queued batch that further refreshes join. */
  private openBatch: Watcher[] | null = null;

  constructor(private readonly queue: TaskQueue) {}

  add<Result>(watcher: Watcher<Result>): Unsubscribe {
    this.watchers.add(watcher);
    this.queueRefresh(watcher);
    return () => this.watchers.delete(watcher);
  }

  clear(): void {
    this.watchers.clear();
  }

  refreshTables(changedTables: ReadonlySet<string>): void {
    for (const watcher of this.watchers) {
      if (watcher.tables.some((table) => changedTables.has(table))) this.queueRefresh(watcher);
    }
  }

  /** Makes later refreshes run after every task that is queued now. */
  closeBatch(): void {
    this.openBatch = null;
  }

  private queueRefresh(watcher: Watcher): void {
    if (this.queuedWatchers.has(watcher)) return;
    this.queuedWatchers.add(watcher);
    if (!this.openBatch) {
      const batch: Watcher[] = [];
      this.openBatch = batch;
      void this.queue.run(() => this.runBatch(batch));
    }
    this.openBatch.push(watcher);
  }

  private async runBatch(batch: Watcher[]): Promise<void> {
    if (this.openBatch === batch) this.closeBatch();
    for (const watcher of batch) this.queuedWatchers.delete(watcher);
    const refreshes = batch
      .filter((watcher) => this.watchers.has(watcher))
      .map((watcher) => ({ watcher, resultPromise: watcher.runQuery() }));
    await Promise.allSettled(refreshes.map(({ resultPromise }) => resultPromise));

    for (const { watcher, resultPromise } of refreshes) {
      try {
        const result = await resultPromise;
        if (this.watchers.has(watcher)) watcher.onResult(result);
      } catch (error) {
        watcher.onError(error);
      }
    }
  }
}
