import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import {
  countHandover,
  declareHandover,
  readCashDay,
  recordCollection,
} from '../support/cash-actions';
import { createReceipt, submitStep } from '../support/parcel-actions';
import { test } from './cash-fixtures';

test("a courier's day shows the COD, the handover and what is still held", async ({
  server,
  delivery: { supervisor, courier, receipt },
}) => {
  await recordCollection(courier, receipt);
  await countHandover(supervisor, await declareHandover(courier, 100_000), 95_000);
  expect(await readCashDay(supervisor, server.bdo.courier.id)).toMatchObject({
    openingBalance: 0,
    figures: {
      codCash: { amount: 185_000 },
      handedOver: { amount: -95_000 },
      shortages: { amount: -5000 },
    },
    codByOrigin: [{ originBranchId: server.jkt.id, amount: 185_000 }],
    closingBalance: 85_000,
  });
});

test('the next day starts with the cash still held', async ({
  server,
  delivery: { courier, receipt },
}) => {
  await recordCollection(courier, receipt);
  server.advanceTime(DAY_MS);
  await courier.sync();
  expect(await readCashDay(courier, server.bdo.courier.id)).toMatchObject({
    openingBalance: 185_000,
    figures: { codCash: { amount: 0 } },
  });
});

test('work that syncs after a closing is late and changes no figure', async ({
  delivery: { supervisor, courier, receipt },
}) => {
  courier.goOffline();
  await recordCollection(courier, receipt);
  const { contents } = await readCashDay(supervisor);
  await supervisor.submit(() => ({ name: 'cash.closeDay', input: contents }));
  await courier.goOnline();
  await supervisor.sync();
  expect(await readCashDay(supervisor)).toMatchObject({
    closingBalance: 0,
    lateEntries: [{ amount: 185_000 }],
  });
});

test('a day lists its cancellations and overrides', async ({ delivery: { supervisor } }) => {
  const receipt = await createReceipt(
    supervisor,
    {},
    { quote: { override: { shippingCost: 20_000, reason: 'Promo' } } },
  );
  await submitStep(supervisor, 'receipt.cancel', receipt, { note: 'Batal' });
  expect((await readCashDay(supervisor)).contents).toMatchObject({
    cancellations: [{ receiptId: receipt.id, amount: 20_000 }],
    overrides: [{ receiptId: receipt.id, amount: -7000 }],
  });
});
