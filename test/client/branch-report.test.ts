import { queryBranchReport } from '@courier/client/reports/branch-report';
import { deleteRecords, writeRecords } from '@courier/client/records/write-records';
import { expect, test } from 'vitest';
import { openReceiptDatabase, rewriteReceipt } from './receipt-database';

const JKT = { id: 'jkt', timeZone: 'WIB' };
const BDO = { id: 'bdo', timeZone: 'WIB' };
const LAST_MOMENT_OF_5_JANUARY = '2027-01-05T16:59:59.999Z';
const START_OF_6_JANUARY = '2027-01-05T17:00:00.000Z';

function readReport(database, branch, dayCount = 1) {
  return database.read(queryBranchReport(branch, '2027-01-06', dayCount));
}

/** Each event follows the previous one. */
function createTimeline(...overrides) {
  return [{ status: 'created' }, ...overrides].map((override, index) => ({
    id: `event-${index}`,
    afterEventId: index > 0 ? `event-${index - 1}` : null,
    at: START_OF_6_JANUARY,
    receivedAt: null,
    holderId: 'kurnia',
    attempts: 0,
    photoIds: [],
    ...override,
  }));
}

function writeEntries(database, overrides) {
  const ledgerEntry = overrides.map((override, index) => ({
    id: String(index),
    revision: 1,
    userId: 'ani',
    method: 'cash',
    purpose: 'origin_shipping',
    at: START_OF_6_JANUARY,
    ...override,
  }));
  return database.write((transaction) =>
    writeRecords(transaction, { ledgerEntry }, { isPending: false }),
  );
}

const SECOND_ATTEMPT_DELIVERY = {
  id: 'parcel',
  events: createTimeline({ status: 'failed_attempt' }, { status: 'delivered' }),
};

test("a day's parcels are the branch's own receipts that are not cancelled", async () => {
  const database = await openReceiptDatabase([
    { createdAt: LAST_MOMENT_OF_5_JANUARY },
    { createdAt: START_OF_6_JANUARY },
    {},
    { status: 'cancelled' },
    { originBranchId: 'sub' },
  ]);

  expect((await readReport(database, JKT, 2)).days).toMatchObject([
    { date: '2027-01-05', parcelCount: 1 },
    { date: '2027-01-06', parcelCount: 2 },
  ]);
});

test("a day's takings are its shipping money by any method, net of refunds", async () => {
  const database = await openReceiptDatabase([]);
  await writeEntries(database, [
    { amount: 20_000 },
    { amount: 9000, method: 'qris', purpose: 'door_shipping' },
    { amount: -2000 },
    { amount: 1, purpose: 'cod' },
    { amount: 2, method: 'waived' },
    { amount: 4, purpose: null },
    { amount: 8, at: LAST_MOMENT_OF_5_JANUARY },
  ]);

  expect((await readReport(database, JKT)).days).toMatchObject([{ takings: 27_000 }]);
});

test('an entry whose time the server corrects moves to the other day', async () => {
  const database = await openReceiptDatabase([]);
  await writeEntries(database, [{ amount: 20_000 }]);
  await writeEntries(database, [{ amount: 20_000, at: LAST_MOMENT_OF_5_JANUARY }]);

  const { days } = await readReport(database, JKT, 2);

  expect(days).toMatchObject([{ takings: 20_000 }, { takings: 0 }]);
});

test('an attempt counts once however often its receipt is written', async () => {
  const database = await openReceiptDatabase([SECOND_ATTEMPT_DELIVERY]);
  await rewriteReceipt(database, 'parcel', { revision: 2 });

  expect((await readReport(database, BDO)).couriers).toEqual([
    { userId: 'kurnia', deliveredCount: 1, attemptCount: 2 },
  ]);
});

test('an attempt before the period does not count', async () => {
  const failure = { status: 'failed_attempt', at: LAST_MOMENT_OF_5_JANUARY };
  const events = createTimeline(failure, { status: 'delivered' });
  const database = await openReceiptDatabase([{ events }]);

  expect((await readReport(database, BDO)).couriers).toMatchObject([{ attemptCount: 1 }]);
});

test('a voided delivery stops counting', async () => {
  const database = await openReceiptDatabase([SECOND_ATTEMPT_DELIVERY]);
  await rewriteReceipt(database, 'parcel', { remarks: [{ voidedEventId: 'event-2' }] });

  expect((await readReport(database, BDO)).couriers).toMatchObject([
    { deliveredCount: 0, attemptCount: 1 },
  ]);
});

test('the attempts of a receipt that left the phone stop counting', async () => {
  const database = await openReceiptDatabase([SECOND_ATTEMPT_DELIVERY]);
  await database.write((transaction) =>
    deleteRecords(transaction, [{ type: 'receipt', id: 'parcel' }]),
  );

  expect((await readReport(database, BDO)).couriers).toEqual([]);
});

test("the origin does not report the destination's couriers", async () => {
  const database = await openReceiptDatabase([SECOND_ATTEMPT_DELIVERY]);

  expect((await readReport(database, JKT)).couriers).toEqual([]);
});
