import { reserveNumberBlock } from '@courier/client/numbers/number-blocks';
import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import { createReceipt, createReceipts, submitStep } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

test('a new phone pages through more records than one reply holds', async ({
  server,
  openPhone,
}) => {
  const writer = await openPhone(server.sub.agent);
  await reserveNumberBlock(writer.account);
  await reserveNumberBlock(writer.account);
  await createReceipts(writer, 1100);
  const reader = await openPhone(server.sub.courier);
  expect(await reader.listRecords('receipt')).toHaveLength(1100);
});

test('after 90 days a phone holds open work and no closed work', async ({ server, openPhone }) => {
  const oldPhone = await openPhone(server.jkt.agent);
  const openReceipt = await createReceipt(oldPhone);
  await submitStep(oldPhone, 'receipt.cancel', await createReceipt(oldPhone), { note: 'Batal' });
  for (const dayCount of [45, 46]) {
    expect(await oldPhone.listRecords('receipt')).toHaveLength(2);
    server.advanceTime(dayCount * DAY_MS);
    await oldPhone.sync();
  }
  const newPhone = await openPhone(server.jkt.agent);
  expect(await oldPhone.listRecords('receipt')).toMatchObject([{ id: openReceipt.id }]);
  expect(await newPhone.listRecords('receipt')).toMatchObject([{ id: openReceipt.id }]);
});
