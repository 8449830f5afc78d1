import type { ClientPorts, SqlConnection, SqlValue } from '@courier/client/ports';

export interface StorageControls {
  /** While full, every INSERT and UPDATE fails as it does on a full disk. */
  setFull: (isFull: boolean) => void;
}

interface SqliteStandIn extends Pick<ClientPorts, 'openDatabase'> {
  controls: StorageControls;
}

type WorkerReply = { rows: unknown[] } | { errorMessage: string };

function executeInWorker(worker: Worker, sql: string, parameters: SqlValue[]): Promise<unknown[]> {
  return new Promise((resolve, reject) => {
    const { port1: receivingPort, port2: replyPort } = new MessageChannel();
    receivingPort.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
      receivingPort.close();
      if ('rows' in data) resolve(data.rows);
      else reject(new Error(data.errorMessage));
    };
    worker.postMessage({ sql, parameters }, [replyPort]);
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
    return Promise.resolve({
      execute: (sql, parameters) =>
        isStorageFull && /^\s*(insert|update)/i.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : executeInWorker(worker, sql, parameters),
      close: () => Promise.resolve(worker.terminate()),
    });
  }

  return { openDatabase, controls: { setFull: (isFull) => (isStorageFull = isFull) } };
}
