// A backup of the rows alone. `selectRows(text, values)` runs one statement and resolves to its rows.
import { CompiledQuery } from 'kysely';

export async function backUpTables(selectRows) {
  const tables = await selectRows(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  for (const table of tables) {
    const [{ json }] = await selectRows(
      `select json_agg(stored)::text as json from ${table.name} stored`,
    );
    table.json = json;
  }
  return tables;
}

/** Foreign keys are checked at the end of a statement, so each step is one statement over all tables. */
export async function restoreTables(selectRows, tables) {
  const deletions = tables.map(({ name }, index) => `step${index} as (delete from ${name})`);
  const insertions = tables.map(
    ({ name }, index) =>
      `step${index} as (insert into ${name} select * from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  await selectRows(`with ${deletions.join()} select`);
  await selectRows(`vacuum (truncate off) ${tables.map(({ name }) => name).join()}`);
  await selectRows(
    `with ${insertions.join()} select`,
    tables.map(({ json }) => json),
  );
}

/** Copies every row, and returns the function that replaces the database's rows with that copy. */
export async function takeBackup({ context: { database } }) {
  const selectRows = async (text, values) =>
    (await database.executeQuery(CompiledQuery.raw(text, values))).rows;
  const tables = await backUpTables(selectRows);
  return () => restoreTables(selectRows, tables);
}
