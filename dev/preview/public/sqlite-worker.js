// Serves a phone's SQLite databases, stored in memory or in the origin private file system under the worker's name.
import initializeSqlite from './sqlite-wasm/index.mjs';

/** The database, its journal and its write-ahead log. */
const FILES_PER_DATABASE = 3;

// The storage pool allows one user at a time. The lock is released when the worker ends, so a
// reloaded page waits here for the worker of the previous page.
function acquireLock(name) {
  return new Promise((resolve) => {
    navigator.locks.request(name, () => new Promise(() => resolve()));
  });
}

// The other OPFS file systems need cross-origin isolation and log a warning without it.
self.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } };
const sqlitePromise = initializeSqlite();

async function openPool() {
  const [sqlite] = await Promise.all([sqlitePromise, acquireLock(self.name)]);
  return sqlite.installOpfsSAHPoolVfs({ directory: self.name });
}

const poolPromise = openPool();
const databases = new Map();

async function openDatabase(databaseName, isPersistent) {
  const sqlite = await sqlitePromise;
  if (!isPersistent) return new sqlite.oo1.DB(':memory:');
  const pool = await poolPromise;
  await pool.reserveMinimumCapacity(
    pool.getFileCount() + FILES_PER_DATABASE * (databases.size + 1),
  );
  const database = new pool.OpfsSAHPoolDb(`/${databaseName}.sqlite`);
  // WebAssembly has no shared memory for the WAL index, so WAL needs exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

async function executeStatement({ databaseName, isPersistent, sql, parameters }) {
  if (!databases.has(databaseName))
    databases.set(databaseName, await openDatabase(databaseName, isPersistent));
  const bind = parameters.length > 0 ? parameters : undefined;
  return databases.get(databaseName).selectObjects(sql, bind);
}

async function deleteDatabases() {
  for (const database of databases.values()) database.close();
  databases.clear();
  const pool = await poolPromise;
  for (const fileName of pool.getFileNames()) pool.unlink(fileName);
  return [];
}

let lastReply = Promise.resolve();

self.onmessage = ({ data }) => {
  lastReply = lastReply
    .then(() => (data === 'deleteDatabases' ? deleteDatabases() : executeStatement(data)))
    .then((rows) => self.postMessage({ rows }))
    .catch((error) => self.postMessage({ errorMessage: error.message }));
};
