import Sqlite from 'better-sqlite3';

/** Opens a better-sqlite3 file behind the client's SQL port. */
export function openSqliteConnection(filePath) {
  const database = new Sqlite(filePath);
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
