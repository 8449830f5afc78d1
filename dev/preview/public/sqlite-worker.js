// Serves one SQLite database, stored in the origin private file system under the worker's name.
import initializeSqlite from './sqlite-wasm/index.mjs';

// The storage pool allows one user at a time. The lock is released when the worker ends, so a
// reloaded page waits here for the worker of the previous page.
function acquireLock(name) {
  return new Promise((resolve) => {
    navigator.locks.request(name, () => new Promise(() => resolve()));
  });
}

async function openDatabase(name) {
  // The other OPFS file systems need cross-origin isolation and log a warning without it.
  self.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } };
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock(name)]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: name, initialCapacity: 3 });
  const database = new pool.OpfsSAHPoolDb('/database.sqlite');
  // WebAssembly has no shared memory for the WAL index, so WAL needs exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

const databasePromise = openDatabase(self.name);

self.onmessage = async ({ data: { sql, parameters } }) => {
  try {
    const database = await databasePromise;
    const bind = parameters.length > 0 ? parameters : undefined;
    self.postMessage({ rows: database.selectObjects(sql, bind) });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
};
