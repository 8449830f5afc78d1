import Sqlite from 'better-sqlite3';

/** An in-memory SQLite database that outlives the app process, as a file does. */
export class PhoneDatabase {
  sqlite = new Sqlite(':memory:');
  statements = new Map();
  uncommittedPayloads = [];
  isOutboxObserved = false;

  /** `onCommandSaved` receives the envelope of each outbox row whose insertion commits. */
  constructor(onCommandSaved) {
    this.onCommandSaved = onCommandSaved;
  }

  executeStatement(sql, parameters) {
    if (!this.statements.has(sql)) this.statements.set(sql, this.sqlite.prepare(sql));
    const statement = this.statements.get(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    if (sql === 'rollback') this.uncommittedPayloads = [];
    if (sql === 'commit') this.handleCommit();
    return [];
  }

  handleCommit() {
    for (const payload of this.uncommittedPayloads.splice(0))
      this.onCommandSaved(JSON.parse(payload));
    if (!this.isOutboxObserved && this.sqlite.pragma('table_list(outbox)').length > 0)
      this.observeOutbox();
  }

  observeOutbox() {
    this.sqlite.function('recordPayload', (payload) => this.uncommittedPayloads.push(payload));
    this.sqlite.exec(`create temp trigger observeOutbox after insert on outbox
      begin select recordPayload(new.payload); end`);
    this.isOutboxObserved = true;
  }

  rollBackOpenTransaction() {
    if (this.sqlite.inTransaction) this.executeStatement('rollback', []);
  }
}

export function createMemoryFileStore() {
  const files = new Map();
  return {
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    delete: async (path) => void files.delete(path),
    list: async (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getUri: async (path) => (files.has(path) ? `file:///${path}` : null),
  };
}
