import { queryReceiptPage } from '@courier/client/receipts/receipt-list';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openReceiptDatabase, rewriteReceipt } from './receipt-database';

const BRANCH = { id: 'jkt', timeZone: 'WIB' };
const SEARCHED_RECEIPT = {
  id: 'match',
  number: 'WBJKT000001237',
  senderName: "José Ma'ruf",
  senderPhone: '085762812345',
  recipientName: 'Al',
  recipientPhone: '089911223344',
};

async function listIds(database, filter, page = { limit: 10 }, branch = BRANCH) {
  const receipts = await database.read(queryReceiptPage(branch, filter, page));
  return receipts.map(({ id }) => id);
}

test.each([
  'WBJKT000001237',
  'wb jkt 0000-0123-7',
  'WBJKT000001237P02',
  'jkt00000123',
  '1237',
  'JOSE',
  'ma’ruf',
  'ruf josé',
  'al',
  '085762812345',
  '+62 857-6281-2345',
  '(0857) 6281.2345',
  '62899',
  '62812345',
  '3344',
  'jose 0857',
])('searching for %j finds the receipt', async (searchText) => {
  const database = await openReceiptDatabase([SEARCHED_RECEIPT, { id: 'other' }]);

  expect(await listIds(database, { searchText })).toEqual(['match']);
});

test.each(['WBBDO000001237', 'WBJKT00100123', '081162812345', 'wbruf'])(
  '%j does not find a receipt that shares only its ending',
  async (searchText) => {
    const database = await openReceiptDatabase([SEARCHED_RECEIPT]);

    expect(await listIds(database, { searchText })).toEqual([]);
  },
);

test.each(['w', 'wb', '08', '  '])('%j is too short to narrow the list', async (searchText) => {
  const database = await openReceiptDatabase([SEARCHED_RECEIPT, { id: 'other' }]);

  expect(await listIds(database, { searchText })).toEqual(['match', 'other']);
});

test('search operators are treated as text', async () => {
  const database = await openReceiptDatabase([SEARCHED_RECEIPT]);

  expect(await listIds(database, { searchText: 'nobody" OR "jose*' })).toEqual([]);
});

test('no search text makes the query fail', async () => {
  const database = await openReceiptDatabase([]);

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (searchText) => {
      expect(await listIds(database, { searchText })).toEqual([]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['WIB', ['last', 'first']],
  ['WITA', ['first', 'previous']],
])('the date filter follows the day in %s', async (timeZone, expectedIds) => {
  const database = await openReceiptDatabase([
    { id: 'previous', createdAt: '2027-01-05T16:59:59.999Z' },
    { id: 'first', createdAt: '2027-01-05T17:00:00.000Z' },
    { id: 'last', createdAt: '2027-01-06T16:59:59.999Z' },
    { id: 'next', createdAt: '2027-01-06T17:00:00.000Z' },
  ]);

  const ids = await listIds(
    database,
    { date: '2027-01-06' },
    { limit: 10 },
    { ...BRANCH, timeZone },
  );

  expect(ids).toEqual(expectedIds);
});

test('search, status and direction apply together', async () => {
  const database = await openReceiptDatabase([
    { id: 'match', status: 'in_transit' },
    { status: 'in_transit', recipientName: 'Wulan' },
    { status: 'in_transit', originBranchId: 'sub' },
    { status: 'delivered' },
  ]);

  const filter = { searchText: 'siti', status: 'in_transit', direction: 'outgoing' };

  expect(await listIds(database, filter)).toEqual(['match']);
});

test.each(['', 'siti'])(
  'a page continues after the last receipt of the search %j',
  async (searchText) => {
    const database = await openReceiptDatabase([{}, {}, {}, {}, {}]);

    expect(await listIds(database, { searchText }, { afterId: '3', limit: 2 })).toEqual(['2', '1']);
  },
);

test('an edited receipt is found by its new name and not by its old one', async () => {
  const database = await openReceiptDatabase([SEARCHED_RECEIPT]);
  await rewriteReceipt(database, 'match', { senderName: 'Wulan' });

  expect(await listIds(database, { searchText: 'wulan' })).toEqual(['match']);
  expect(await listIds(database, { searchText: 'jose' })).toEqual([]);
});

test('receipts that share a creation time and a sequence number are all listed once', async () => {
  const database = await openReceiptDatabase([
    { id: 'jkt', number: 'WBJKT000001237' },
    { id: 'bdo', number: 'WBBDO000001237' },
  ]);
  await rewriteReceipt(database, 'bdo', { revision: 2 });
  await rewriteReceipt(database, 'bdo', { id: 'sub', number: 'WBSUB000001237' });

  expect(await listIds(database, { searchText: '1237' })).toEqual(['sub', 'bdo', 'jkt']);
});

test.each(['"quoted" \\ back', 'two\nlines', '📦 José', 'half \ud83d', '["not", "an array"]'])(
  'the name %j is stored unchanged',
  async (senderName) => {
    const database = await openReceiptDatabase([{ senderName }]);

    expect(await database.read(queryReceiptPage(BRANCH, {}, { limit: 1 }))).toMatchObject([
      { senderName },
    ]);
  },
);
