import Sqlite from 'better-sqlite3';

function createConnection(database) {
  const statements = new Map();
  return {
    async execute(sql, parameters) {
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      const statement = statements.get(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

/** Opens a better-sqlite3 file behind the client's SQL port. */
export function openSqliteConnection(filePath) {
  return createConnection(new Sqlite(filePath));
}

/** Returns an `openDatabase` port whose databases are in memory. They can be closed and opened again. */
export function createMemoryDatabaseOpener() {
  const imagesByName = new Map();
  return async (name) => {
    const database = new Sqlite(imagesByName.get(name) ?? ':memory:');
    return {
      ...createConnection(database),
      async close() {
        imagesByName.set(name, database.serialize());
        database.close();
      },
    };
  };
}
