import type { ClientPorts, SqlConnection, SqlValue } from '@courier/client/ports';

export interface StorageControls {
  /** While full, every INSERT and UPDATE fails as it does on a full disk. */
  setFull: (isFull: boolean) => void;
}

interface SqliteStandIn extends Pick<ClientPorts, 'openDatabase'> {
  controls: StorageControls;
}

interface Statement {
  databaseName: string;
  sql: string;
  parameters: SqlValue[];
}

type WorkerReply = { rows: unknown[] } | { errorMessage: string };

/** The worker replies to statements in the order in which they were sent. */
function connectWorker(worker: Worker): (statement: Statement) => Promise<unknown[]> {
  const replyHandlers: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => replyHandlers.shift()?.(data);
  return (statement) =>
    new Promise((resolve, reject) => {
      worker.postMessage(statement);
      replyHandlers.push((reply) => {
        if ('rows' in reply) resolve(reply.rows);
        else reject(new Error(reply.errorMessage));
      });
    });
}

/** Persistent SQLite in WebAssembly, in one worker. A database stays open until the page closes. */
export function createSqliteStandIn(phoneName: string): SqliteStandIn {
  const worker = new Worker(`${location.origin}/sqlite-worker.js`, {
    type: 'module',
    name: encodeURIComponent(phoneName),
  });
  const executeInWorker = connectWorker(worker);
  let isStorageFull = false;

  function openDatabase(databaseName: string): Promise<SqlConnection> {
    return Promise.resolve({
      execute: (sql, parameters) =>
        isStorageFull && /^\s*(insert|update)/i.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : executeInWorker({ databaseName, sql, parameters }),
      close: () => Promise.resolve(),
    });
  }

  return { openDatabase, controls: { setFull: (isFull) => (isStorageFull = isFull) } };
}
