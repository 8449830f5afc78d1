import type { SqlConnection, SqlValue, Unsubscribe } from '../ports';
import { QueryWatchers } from './query-watchers';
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

type SynchronousMode = 'full' | 'normal';

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert (?:or \w+ )?into|update|delete from)\s+(\w+)/i;

/** Serializes all access to one connection, so that no statement lands in another caller's transaction. */
export class Database {
  private readonly queue = new TaskQueue();
  private readonly watchers = new QueryWatchers(this.queue);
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
    return this.queueWrite(work, 'full');
  }

  /**
   * Like `write`, without waiting for the disk. A power cut before the next `write` may roll the
   * whole transaction back, so it suits only what the server can send again.
   */
  writeWithoutFsync(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.queueWrite(work, 'normal');
  }

  /** Delivers the result of `query` now and after each commit that changes one of its tables. */
  watch<Result>(
    query: LiveQuery<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const runQuery = async (): Promise<Result> => query.run(this.reader);
    return this.watchers.add({ tables: query.tables, runQuery, onResult, onError });
  }

  close(): Promise<void> {
    this.watchers.clear();
    return this.queue.run(() => this.connection.close());
  }

  private queueWrite<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    synchronousMode: SynchronousMode,
  ): Promise<Result> {
    // A query that is watched after this call must see the write in its first result.
    this.watchers.closeBatch();
    return this.queue.run(() => this.commitAndNotify(work, synchronousMode));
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
    this.watchers.refreshTables(changedTables);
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
