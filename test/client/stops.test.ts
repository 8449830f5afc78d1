import { moveStop, queryStops } from '@courier/client/delivery/delivery-queries';
import { queryOutcomeCandidates } from '@courier/client/delivery/outcome-candidates';
import { buildOutcomeRequests } from '@courier/client/delivery/outcome-requests';
import { outcomeFieldsSchema } from '@courier/domain/delivery/outcome-fields';
import { describe, expect } from 'vitest';
import { createHeldReceipt, recordOutcome } from '../support/delivery-actions';
import { test as deliveryTest } from '../support/delivery-fixtures';
import { createArrivedReceipt, DELIVERY_PROOF, submitStep } from '../support/parcel-actions';

const AGUS = { recipientName: 'Agus Pratama', recipientPhone: '081300000003' };
const DEWI = { recipientName: 'Dewi Lestari', recipientPhone: '081300000004' };

function listStops({ account }) {
  return account.database.read(queryStops(account.actor));
}

async function listStopNames(phone) {
  return (await listStops(phone)).map(({ recipientName }) => recipientName);
}

/** The tests share a server, so the courier first fails the parcels that an earlier test left. */
const test = deliveryTest.extend('courier', async ({ phones: { courier } }) => {
  for (const { receipts } of await listStops(courier))
    await recordOutcome(courier, receipts, { fields: { kind: 'failed', failReason: 'refused' } });
  return courier;
});

describe('a stop', () => {
  test("holds a recipient's parcels however the address is punctuated", async ({
    phones,
    courier,
  }) => {
    await createHeldReceipt(phones, { recipientAddress: 'Jl. Dago No. 112, Coblong' });
    await createHeldReceipt(phones, { recipientAddress: 'JL DAGO NO 112 COBLONG' });
    expect(await listStops(courier)).toMatchObject([{ receipts: { length: 2 } }]);
  });

  test("is separate for the same recipient's other address", async ({ phones, courier }) => {
    await createHeldReceipt(phones);
    await createHeldReceipt(phones, { recipientAddress: 'Jl. Braga No. 8, Sumur Bandung' });
    expect(await listStops(courier)).toHaveLength(2);
  });

  test('adds up the amounts to collect', async ({ phones, courier }) => {
    await createHeldReceipt(phones, { codAmount: 185_000 });
    await createHeldReceipt(phones, { shippingPayment: 'recipient' });
    expect(await listStops(courier)).toMatchObject([{ amountToCollect: 212_000 }]);
  });

  test('taken out after a reordering comes last', async ({ phones, courier }) => {
    const laterReceipt = await createArrivedReceipt(phones.origin, phones.agent, DEWI);
    await createHeldReceipt(phones);
    const { id } = await createHeldReceipt(phones, AGUS);
    await moveStop(courier.account, id, 0);
    await submitStep(courier, 'delivery.start', laterReceipt);
    expect(await listStopNames(courier)).toEqual(['Agus Pratama', 'Siti Rahayu', 'Dewi Lestari']);
  });

  test('keeps its position after a restart', async ({ phones, courier }) => {
    await createHeldReceipt(phones);
    const { id } = await createHeldReceipt(phones, AGUS);
    await moveStop(courier.account, id, 0);
    await courier.restart();
    expect(await listStopNames(courier)).toEqual(['Agus Pratama', 'Siti Rahayu']);
  });
});

test("a proof is offered for the recipient's other held parcels only", async ({
  phones,
  courier,
}) => {
  const receipt = await createHeldReceipt(phones);
  const secondReceipt = await createHeldReceipt(phones);
  await createHeldReceipt(phones, AGUS);
  await createHeldReceipt({ ...phones, courier: phones.agent });

  const { database, actor } = courier.account;
  const candidates = await database.read(queryOutcomeCandidates(actor, 'delivered', [receipt.id]));
  expect(candidates.map(({ id }) => id)).toEqual([receipt.id, secondReceipt.id]);
});

test('a takeover while the form is open does not refuse its proof', async ({
  server,
  phones,
  courier,
}) => {
  const { id } = await createHeldReceipt(phones);
  const receipts = [await courier.findRecord('receipt', id)];
  await submitStep(phones.agent, 'delivery.start', { id });
  await courier.sync();

  const fields = outcomeFieldsSchema.parse({ kind: 'delivered', ...DELIVERY_PROOF });
  const outcome = { receipts, fields, photos: [], position: null };
  await courier.submit((scope) => buildOutcomeRequests(scope, outcome));
  expect((await server.findRecord('receipt', id)).status).toBe('delivered');
});

test('a collection at the counter writes both steps in order', async ({ server, phones }) => {
  const receipt = await createArrivedReceipt(phones.origin, phones.agent);
  await recordOutcome(phones.agent, [receipt], { fields: { kind: 'counter' } });
  const { events } = await server.findRecord('receipt', receipt.id);
  expect(events.slice(-2)).toMatchObject([
    { status: 'out_for_delivery', holderId: server.bdo.agent.id },
    { status: 'delivered', cause: 'counter' },
  ]);
});
