import { expect } from 'vitest';
import { injectFault } from '../support/network-faults';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

/** Returns an array that collects the id of each receipt in the phone's later pulls. */
function recordPulledReceiptIds(phone) {
  const receiptIds = [];
  injectFault(phone, '/sync/pull', async (sendRequest) => {
    const response = await sendRequest();
    const { records } = await response.clone().json();
    receiptIds.push(...(records.receipt?.id ?? []));
    return response;
  });
  return receiptIds;
}

test('a phone does not pull the receipt that it has just pushed', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const pulledIds = recordPulledReceiptIds(phone);

  const { id } = await createReceipt(phone);

  expect(await phone.findRecord('receipt', id)).toMatchObject({ revision: 1 });
  expect(pulledIds).toEqual([]);
});

test("a push does not skip a colleague's earlier change", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  const colleagueReceipt = await createReceipt(await openPhone(server.jkt.supervisor));
  const pulledIds = recordPulledReceiptIds(phone);

  await createReceipt(phone);

  expect(pulledIds).toContain(colleagueReceipt.id);
});
