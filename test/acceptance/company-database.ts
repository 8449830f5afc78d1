import { mkdir, rm } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { takeBackup } from '../support/table-backup';
import { openTestContext, serveCompany, setUpCompany } from '../support/test-server';

async function listOtherTransactions(database) {
  const { rows } = await sql`
    select query from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and xact_start is not null and pid <> pg_backend_pid()`.execute(database);
  return rows;
}

/**
 * Opens one database with the test company for consecutive servers. Restoring its rows after each
 * takes less time than a new copy and new connections do.
 */
export async function openCompanyDatabase() {
  const { context, photoDirectory, closeContext } = await openTestContext();
  const company = await setUpCompany(context);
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
        await expect.poll(() => listOtherTransactions(context.database)).toEqual([]);
        await restoreBackup();
        await rm(photoDirectory, { recursive: true, maxRetries: 3 });
        await mkdir(photoDirectory, { recursive: true });
      },
    });
  }

  return { startServer, close: closeContext };
}
