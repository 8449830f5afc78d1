// Serves a phone's SQLite databases, stored in the origin private file system under the worker's name.
import initializeSqlite from './sqlite-wasm/index.mjs';

// The storage pool allows one user at a time. The lock is released when the worker ends, so a
// reloaded page waits here for the worker of the previous page.
function acquireLock(name) {
  return new Promise((resolve) => {
    navigator.locks.request(name, () => new Promise(() => resolve()));
  });
}

// The other OPFS file systems need cross-origin isolation and log a warning without it.
self.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } };
const startupPromise = Promise.all([initializeSqlite(), acquireLock(self.name)]);

const databases = new Map();

async function openDatabase(name) {
  const [sqlite] = await startupPromise;
  const directory = `${self.name}/${name}`;
  const pool = await sqlite.installOpfsSAHPoolVfs({ name, directory, initialCapacity: 3 });
  const database = new pool.OpfsSAHPoolDb('/database.sqlite');
  // WebAssembly has no shared memory for the WAL index, so WAL needs exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

async function executeStatement({ databaseName, sql, parameters }) {
  try {
    if (!databases.has(databaseName)) databases.set(databaseName, await openDatabase(databaseName));
    const bind = parameters.length > 0 ? parameters : undefined;
    self.postMessage({ rows: databases.get(databaseName).selectObjects(sql, bind) });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
}

let lastExecution = Promise.resolve();

self.onmessage = ({ data }) => {
  lastExecution = lastExecution.then(() => executeStatement(data));
};
