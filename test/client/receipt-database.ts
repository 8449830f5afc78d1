import { ACCOUNT_MIGRATIONS } from '@courier/client/database/account-schema';
import { openDatabase } from '@courier/client/database/open-database';
import { queryRecord } from '@courier/client/records/record-queries';
import { writeRecords } from '@courier/client/records/write-records';
import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import { onTestFinished } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';
import { openSqliteConnection } from '../support/sqlite-connection';

/** Opens an in-memory account database with one receipt for each of `overrides`, oldest first. */
export async function openReceiptDatabase(overrides) {
  const ports = { openDatabase: async (name) => openSqliteConnection(name) };
  const database = await openDatabase(ports, ':memory:', ACCOUNT_MIGRATIONS);
  onTestFinished(() => database.close());
  const receipts = overrides.map((override, index) => ({
    ...RECEIPT_FIELDS,
    id: String(index),
    revision: 1,
    number: formatDocumentNumber('receipt', 'JKT', index + 1),
    status: 'created',
    originBranchId: 'jkt',
    destinationBranchId: 'bdo',
    holderId: null,
    closedAt: null,
    createdAt: '2027-01-06T03:00:00.000Z',
    updatedAt: '2027-01-06T03:00:00.000Z',
    events: [],
    remarks: [],
    ...override,
  }));
  await database.write((transaction) =>
    writeRecords(transaction, { receipt: receipts }, { isPending: false }),
  );
  return database;
}

export async function rewriteReceipt(database, id, fields) {
  const receipt = await database.read(queryRecord('receipt', id));
  await database.write((transaction) =>
    writeRecords(transaction, { receipt: [{ ...receipt, ...fields }] }, { isPending: false }),
  );
}
