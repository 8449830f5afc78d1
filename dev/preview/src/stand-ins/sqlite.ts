import type { SqlConnection, SqlValue } from '@courier/client/ports';

export interface StorageControls {
  /** While full, every INSERT and UPDATE fails as it does on a full disk. */
  setFull: (isFull: boolean) => void;
}

export interface SqliteStandIn {
  /** A database that is not persistent is faster, and is lost when the page reloads. */
  openDatabase: (databaseName: string, isPersistent: boolean) => Promise<SqlConnection>;
  deleteDatabases: () => Promise<void>;
  controls: StorageControls;
}

interface Statement {
  databaseName: string;
  isPersistent: boolean;
  sql: string;
  parameters: SqlValue[];
}

type WorkerRequest = Statement | 'deleteDatabases';
type WorkerReply = { rows: unknown[] } | { errorMessage: string };

/** The worker replies to requests in the order in which they were sent. */
function connectWorker(worker: Worker): (request: WorkerRequest) => Promise<unknown[]> {
  const replyHandlers: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => replyHandlers.shift()?.(data);
  return (request) =>
    new Promise((resolve, reject) => {
      worker.postMessage(request);
      replyHandlers.push((reply) => {
        if ('rows' in reply) resolve(reply.rows);
        else reject(new Error(reply.errorMessage));
      });
    });
}

/** SQLite in WebAssembly, in one worker. */
export function createSqliteStandIn(phoneName: string): SqliteStandIn {
  const worker = new Worker(`${location.origin}/sqlite-worker.js`, {
    type: 'module',
    name: encodeURIComponent(phoneName),
  });
  const executeInWorker = connectWorker(worker);
  let isStorageFull = false;

  function openDatabase(databaseName: string, isPersistent: boolean): Promise<SqlConnection> {
    let isClosed = false;
    return Promise.resolve({
      execute(sql, parameters) {
        // A late timer of a discarded phone must not reach the database of the next one.
        if (isClosed) return new Promise(() => undefined);
        return isStorageFull && /^\s*(insert|update)/i.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : executeInWorker({ databaseName, isPersistent, sql, parameters });
      },
      close() {
        isClosed = true;
        return Promise.resolve();
      },
    });
  }

  async function deleteDatabases(): Promise<void> {
    isStorageFull = false;
    await executeInWorker('deleteDatabases');
  }

  return {
    openDatabase,
    deleteDatabases,
    controls: { setFull: (isFull) => (isStorageFull = isFull) },
  };
}
