import type { ClientPorts, SqlConnection } from '@courier/client/ports';

export interface StorageControls {
  /** While full, every INSERT and UPDATE fails as it does on a full disk. */
  setFull: (isFull: boolean) => void;
}

interface SqliteStandIn extends Pick<ClientPorts, 'openDatabase'> {
  controls: StorageControls;
}

type WorkerReply = { rows: unknown[] } | { errorMessage: string };

/** The worker replies to statements in the order in which they were sent. */
function connectWorker(worker: Worker): SqlConnection['execute'] {
  const replyHandlers: ((reply: WorkerReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => replyHandlers.shift()?.(data);
  return (sql, parameters) =>
    new Promise((resolve, reject) => {
      worker.postMessage({ sql, parameters });
      replyHandlers.push((reply) => {
        if ('rows' in reply) resolve(reply.rows);
        else reject(new Error(reply.errorMessage));
      });
    });
}

/** Persistent SQLite in WebAssembly, with one worker per database. */
export function createSqliteStandIn(phoneName: string): SqliteStandIn {
  let isStorageFull = false;

  function openDatabase(name: string): Promise<SqlConnection> {
    const worker = new Worker(`${location.origin}/sqlite-worker.js`, {
      type: 'module',
      name: `${encodeURIComponent(phoneName)}/${name}`,
    });
    const executeInWorker = connectWorker(worker);
    return Promise.resolve({
      execute: (sql, parameters) =>
        isStorageFull && /^\s*(insert|update)/i.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : executeInWorker(sql, parameters),
      close: () => Promise.resolve(worker.terminate()),
    });
  }

  return { openDatabase, controls: { setFull: (isFull) => (isStorageFull = isFull) } };
}
