import { createBatchedReceiptFinder } from '@courier/server/receipts/read-receipt';
import { expect } from 'vitest';
import { upsertReceipt } from '../support/api-requests';
import { test } from '../support/server-fixtures';

test('lookups that share a statement each get their own result', async ({ server }) => {
  const sendRequest = await server.createRequester(server.jkt.agent);
  const first = await upsertReceipt(sendRequest);
  const second = await upsertReceipt(sendRequest);
  const findReceipt = createBatchedReceiptFinder(server.context.database);

  const numbers = [second.number, 'WBJKT999999999', first.number, second.number];

  expect(await Promise.all(numbers.map(findReceipt))).toEqual([second, undefined, first, second]);
});
