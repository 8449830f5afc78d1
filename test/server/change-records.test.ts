import { queryById } from '@courier/domain/records/record-query';
import { changeRecords } from '@courier/server/records/change-records';
import { selectReceiptSnapshots } from '@courier/server/records/read-records';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createCommand, pushCommands, upsertReceipt } from '../support/api-requests';
import { test } from '../support/server-fixtures';

/** `afterLoad` runs between reading the record and writing it. */
function updateRecord({ context }, type, id, fields, afterLoad) {
  return changeRecords(context.database, async (unit) => {
    await unit.loadRecords([queryById(type, id)]);
    await afterLoad?.();
    unit.stageChanges({ [type]: [{ ...unit.records.find(type, id), ...fields }] });
  });
}

test('a change to an unlocked record runs again after a concurrent one', async ({ server }) => {
  const { id, revision } = await server.findRecord('user', server.sub.agent.id);
  let attemptCount = 0;
  await updateRecord(server, 'user', id, { name: 'Sari' }, async () => {
    if (++attemptCount === 1) await updateRecord(server, 'user', id, { language: 'en' });
  });
  expect(await server.findRecord('user', id)).toMatchObject({
    name: 'Sari',
    language: 'en',
    revision: revision + 2,
  });
});

test('the error of a pipelined write rejects the change and leaves no snapshot', async ({
  server,
}) => {
  const receipt = await upsertReceipt(await server.createRequester(server.jkt.agent));
  await expect(updateRecord(server, 'receipt', receipt.id, { totalCost: 1 })).rejects.toThrow(
    'violates check constraint',
  );
  expect(await selectReceiptSnapshots(server.context.database, sql`id = ${receipt.id}`)).toEqual([
    receipt,
  ]);
});

test('an update writes nulls, arrays, fractions and escaped text', async ({ server }) => {
  const { id } = await upsertReceipt(await server.createRequester(server.jkt.agent));
  const fields = { etaDays: null, printedPieces: [1], weightKg: 0.125, description: '"\\\n🎂' };
  const { changes } = await updateRecord(server, 'receipt', id, fields);
  expect(await server.findRecord('receipt', id)).toEqual(changes[0].next);
});

test('concurrent commands on one receipt all reach its snapshot', async ({ server }) => {
  const sendRequest = await server.createRequester(server.jkt.agent);
  const { id } = await upsertReceipt(sendRequest);
  const texts = ['A', 'B', 'C', 'D', 'E', 'F'];
  await Promise.all(
    texts.map((text) =>
      pushCommands(sendRequest, [createCommand('remark.addNote', { receiptId: id, text })]),
    ),
  );
  const [{ remarks }] = await selectReceiptSnapshots(server.context.database, sql`id = ${id}`);
  expect(remarks.map(({ text }) => text).sort()).toEqual(texts);
});
