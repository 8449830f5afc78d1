import Sqlite from 'better-sqlite3';

function listInsertStatements(database, table) {
  const values = database
    .pragma(`table_info("${table}")`)
    .map(({ name }) => `quote("${name}")`)
    .join(" || ',' || ");
  const rows = database.prepare(`select ${values} from "${table}"`).pluck().all();
  return rows.map((row) => `replace into ${table} values (${row})`);
}

/** Returns the committed contents of a SQLite file as SQL text, its full-text index included. */
export function dumpSqliteFile(filePath) {
  const database = new Sqlite(filePath, { readonly: true });
  try {
    // A virtual table creates its own shadow tables.
    const objects = database
      .prepare(
        `select type, name, sql, name in (select name from pragma_table_list where type = 'shadow') as isShadow
         from sqlite_schema where name not like 'sqlite_%' order by rowid`,
      )
      .all();
    const listDefinitions = (...types) =>
      objects
        .filter(({ type, isShadow }) => types.includes(type) && !isShadow)
        .map(({ sql }) => sql);
    const tables = objects.filter(
      ({ type, sql }) => type === 'table' && !/^create virtual/i.test(sql),
    );
    return [
      `pragma user_version = ${database.pragma('user_version', { simple: true })}`,
      ...listDefinitions('table'),
      ...tables.flatMap(({ name }) => listInsertStatements(database, name)),
      ...listDefinitions('index', 'view', 'trigger'),
    ]
      .map((statement) => `${statement};\n`)
      .join('');
  } finally {
    database.close();
  }
}

export function loadSqliteDump(filePath, dump) {
  // Unsafe mode permits the writes to the shadow tables.
  new Sqlite(filePath).unsafeMode().exec(`begin; ${dump} commit;`).close();
}
