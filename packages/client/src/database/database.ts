import type { SqlConnection, SqlValue, Unsubscribe } from '../ports';
import { TaskQueue } from './task-queue';

export interface SqlReader {
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** Runs an INSERT, UPDATE or DELETE. Live queries on its table refresh after the commit. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface LiveQuery<Result> {
  /** The tables whose changes make the result stale. */
  tables: readonly string[];
  run(reader: SqlReader): Promise<Result>;
}

type CommitListener = (changedTables: ReadonlySet<string>) => void;

type SynchronousMode = 'full' | 'normal';

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert (?:or \w+ )?into|update|delete from)\s+(\w+)/i;

/** Serializes all access to one connection, so that no statement lands in another caller's transaction. */
export class Database {
  private readonly queue = new TaskQueue();
  private readonly commitListeners = new Set<CommitListener>();
  private readonly reader: SqlReader;
  private synchronousMode: SynchronousMode | undefined;

  constructor(private readonly connection: SqlConnection) {
    this.reader = {
      select: <Row>(sql: string, parameters: SqlValue[] = []) =>
        connection.execute(sql, parameters) as Promise<Row[]>,
    };
  }

  read<Result>(query: Pick<LiveQuery<Result>, 'run'>): Promise<Result> {
    return this.queue.run(() => query.run(this.reader));
  }

  /** Runs `work` in a transaction. Calling `read` or `write` from inside `work` deadlocks. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.queue.run(() => this.commitAndNotify(work, 'full'));
  }

  /**
   * Like `write`, without waiting for the disk. A power cut before the next `write` may roll the
   * whole transaction back, so it suits only what the server can send again.
   */
  writeWithoutFsync(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.queue.run(() => this.commitAndNotify(work, 'normal'));
  }

  /** Delivers the result of `query` now and after each commit that changes one of its tables. */
  watch<Result>(
    query: LiveQuery<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    let isRefreshQueued = false;
    const refreshResult = async (): Promise<void> => {
      isRefreshQueued = false;
      if (!this.commitListeners.has(onCommit)) return;
      const result = await query.run(this.reader);
      if (this.commitListeners.has(onCommit)) onResult(result);
    };
    const onCommit: CommitListener = (changedTables) => {
      if (isRefreshQueued || !query.tables.some((table) => changedTables.has(table))) return;
      isRefreshQueued = true;
      this.queue.run(refreshResult).catch(onError);
    };
    this.commitListeners.add(onCommit);
    this.queue.run(refreshResult).catch(onError);
    return () => this.commitListeners.delete(onCommit);
  }

  close(): Promise<void> {
    this.commitListeners.clear();
    return this.queue.run(() => this.connection.close());
  }

  private async commitAndNotify<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    synchronousMode: SynchronousMode,
  ): Promise<Result> {
    if (synchronousMode !== this.synchronousMode) {
      await this.connection.execute(`pragma synchronous = ${synchronousMode}`, []);
      this.synchronousMode = synchronousMode;
    }
    const changedTables = new Set<string>();
    const result = await this.runTransaction(() =>
      work({
        ...this.reader,
        execute: async (sql, parameters = []) => {
          const table = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
          if (table) changedTables.add(table);
          await this.connection.execute(sql, parameters);
        },
      }),
    );
    for (const listener of this.commitListeners) listener(changedTables);
    return result;
  }

  private async runTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await this.connection.execute('begin immediate', []);
      const result = await work();
      await this.connection.execute('commit', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide the cause.
      await Promise.allSettled([this.connection.execute('rollback', [])]);
      throw error;
    }
  }
}
