import { expect } from 'vitest';
import { createReceipt, getSequence } from '../support/parcel-actions';
import { RecordFactory } from '../support/record-factory';
import { test } from '../support/server-fixtures';

// At its page limit SQLite fails with SQLITE_FULL, as it does on a full disk. It raises a lower
// limit to the file's current size.
function setDiskFull({ account }, isFull) {
  const maxPageCount = isFull ? 1 : 1_000_000;
  return account.database.read({
    run: (reader) => reader.select(`pragma max_page_count = ${maxPageCount}`),
  });
}

/** Saves receipts until the free space in the existing pages runs out. */
async function saveUntilFull(phone) {
  await setDiskFull(phone, true);
  const savedReceipts = [];
  for (;;) {
    try {
      savedReceipts.push(await createReceipt(phone));
    } catch (error) {
      return { savedReceipts, error };
    }
  }
}

const listIds = (records) => records.map(({ id }) => id).sort();

test('a save on a full disk fails with its cause and keeps the earlier saves', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.sub.agent, {}, { isOnDisk: true });
  phone.goOffline();
  const firstReceipt = await createReceipt(phone);

  const { savedReceipts, error } = await saveUntilFull(phone);
  await phone.restart();

  expect(error.message).toBe('database or disk is full');
  expect(listIds(await phone.listRecords('receipt'))).toEqual(
    listIds([firstReceipt, ...savedReceipts]),
  );
  expect(await phone.listOutboxItems()).toHaveLength(savedReceipts.length + 1);
});

test('a save that failed on a full disk succeeds with the same number once there is space', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, {}, { isOnDisk: true });
  phone.goOffline();
  const firstReceipt = await createReceipt(phone);
  const { savedReceipts } = await saveUntilFull(phone);

  await setDiskFull(phone, false);
  const receipt = await createReceipt(phone);

  expect(getSequence(receipt.number)).toBe(
    getSequence(firstReceipt.number) + savedReceipts.length + 1,
  );
});

test('a pull that failed on a full disk is repeated once there is space', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.bdo.agent, {}, { isOnDisk: true });
  const factory = new RecordFactory(server);
  const receipts = [];
  for (let index = 0; index < 10; index++) receipts.push(await factory.createReceipt());
  await setDiskFull(phone, true);
  await phone.sync();
  expect(phone.reportedErrors.splice(0)).toMatchObject([{ code: 'SQLITE_FULL' }]);

  await setDiskFull(phone, false);
  await phone.sync();

  expect(listIds(await phone.listRecords('receipt'))).toEqual(listIds(receipts));
});
