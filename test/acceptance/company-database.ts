import { sql } from 'kysely';
import { takeBackup } from '../support/table-backup';
import { openTestContext, serveCompany, setUpCompany } from '../support/test-server';

/** A table lock is granted only when the transactions that have written to the table have ended. */
async function waitForWriters(database, tableNames) {
  await database
    .transaction()
    .execute((transaction) =>
      sql`lock ${sql.join(tableNames.map(sql.table))} in share mode`.execute(transaction),
    );
}

/**
 * Opens one database with the test company for consecutive servers. Restoring its rows after each
 * takes less time than a new copy and new connections do.
 */
export async function openCompanyDatabase() {
  const { context, photoDirectory, closeContext } = await openTestContext();
  const company = await setUpCompany(context);
  const tableNames = (await context.database.introspection.getTables()).map(({ name }) => name);
  const restoreBackup = await takeBackup({ context });

  function startServer() {
    // A request handler can outlive its server, and must not write to the next test's rows.
    const stopController = new AbortController();
    const database = context.database.withPlugin({
      transformQuery({ node }) {
        stopController.signal.throwIfAborted();
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    return serveCompany(structuredClone(company), {
      context: { ...context, database },
      photoDirectory,
      async closeContext() {
        stopController.abort();
        await waitForWriters(context.database, tableNames);
        await restoreBackup();
      },
    });
  }

  return { startServer, close: closeContext };
}
