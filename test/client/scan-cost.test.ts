import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import { queryManifest } from '@courier/client/manifests/manifest-queries';
import { reserveNumberBlock } from '@courier/client/numbers/number-blocks';
import { expect } from 'vitest';
import { createManualClock } from '../support/clocks';
import { createManifest, createReceipt } from '../support/parcel-actions';
import { fillManifest, openScanner } from '../support/scanner';
import { test } from '../support/server-fixtures';
import { openSqliteConnection } from '../support/sqlite-connection';

test('an offline scan into a manifest of 1,000 unsent parcels reads at most twice the rows of one into an empty manifest', async ({
  server,
  openPhone,
}) => {
  let rowCount = 0;
  async function openCountingDatabase() {
    const connection = openSqliteConnection(':memory:');
    return {
      close: () => connection.close(),
      async execute(sql, parameters) {
        const rows = await connection.execute(sql, parameters);
        rowCount += rows.length;
        return rows;
      },
    };
  }
  const phone = await openPhone(server.jkt.agent, {
    openDatabase: openCountingDatabase,
    clock: createManualClock(),
  });
  await reserveNumberBlock(phone.account);
  await reserveNumberBlock(phone.account);
  phone.goOffline();
  const { id: manifestId } = await createManifest(phone, { destinationBranchId: server.bdo.id });
  const { session } = openScanner(phone, { kind: 'load', manifestId });

  async function countRowsOfScan() {
    const { number } = await createReceipt(phone);
    rowCount = 0;
    await session.readBarcode(number);
    await phone.account.database.read(queryManifest(manifestId));
    await phone.account.database.read(queryParcelPage(manifestId, 'all', undefined, 4));
    return rowCount;
  }

  const emptyRowCount = await countRowsOfScan();
  await fillManifest(phone, manifestId, 1000);
  expect(await countRowsOfScan()).toBeLessThanOrEqual(2 * emptyRowCount);
  expect((await phone.findRecord('manifest', manifestId)).receiptCount).toBe(1002);
});
