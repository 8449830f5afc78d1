import { selectRecords } from '@courier/server/records/read-records';
import { startNewEpoch } from '@courier/server/restore/epoch';
import { sql } from 'kysely';
import { test as serverTest } from '../support/server-fixtures';
import { takeBackup } from '../support/table-backup';

/** Takes a backup before the test. Calling the fixture restores it and starts a new epoch. */
export const test = serverTest.extend('restoreBackup', async ({ server }) => {
  const loadBackup = await takeBackup(server);
  return async () => {
    await loadBackup();
    await startNewEpoch(server.context);
  };
});

/** Signs each phone in again, in the given order, and syncs until none can be waiting for another. */
export async function recoverPhones(phones) {
  for (const phone of phones) await phone.signIn(phone.account.profile);
  for (let round = 0; round < phones.length; round++) {
    for (const phone of phones) await phone.account.syncNow();
  }
}

/** Reads the work without the fields that depend on when and in which batches the server received it. */
export async function readWork({ context }) {
  const work = {};
  for (const type of ['receipt', 'manifest', 'pickup', 'ledgerEntry', 'cashBalance', 'handover']) {
    work[type] = await selectRecords(context.database, type, sql`true order by id`);
  }
  const omittedFields = ['revision', 'receivedAt', 'closedAt', 'broughtBackEventId'];
  return JSON.parse(
    JSON.stringify(work, (field, value) => (omittedFields.includes(field) ? undefined : value)),
  );
}
