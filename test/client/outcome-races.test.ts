import { updateUser } from '@courier/server/users/update-user';
import { expect } from 'vitest';
import {
  createHeldReceipt,
  failAttempts,
  recordOutcome,
  voidOutcome,
} from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import { createReturnReceipt } from '../support/exception-actions';
import {
  createDepartedManifest,
  createReceipt,
  createUnreservedReceipt,
  editReceipt,
  submitStep,
} from '../support/parcel-actions';
import { JAKARTA } from '../support/test-company';

const FAILURE = { kind: 'failed', failReason: 'recipient_absent' };

/** Records an unlisted arrival and a collection at the counter, without a connection. */
async function deliverOffline(phone, receipt) {
  await phone.sync();
  phone.goOffline();
  await submitStep(phone, 'manifest.scanArrival', receipt, { acceptUnlisted: true });
  await recordOutcome(phone, [receipt], { fields: { kind: 'counter' } });
}

test('a delivery is kept when the origin edited the destination first', async ({
  server,
  phones: { origin, agent },
}) => {
  const receipt = await createReceipt(origin);
  await deliverOffline(agent, receipt);
  await editReceipt(origin, receipt, { destinationCity: 'Kota Surabaya' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a delivery is kept when a role change refuses the arrival before it', async ({
  server,
  openPhone,
}) => {
  const receipt = await createReceipt(await openPhone(server.jkt.agent), {
    destinationCity: 'Kota Surabaya',
  });
  const agent = await openPhone(server.sub.agent);
  await deliverOffline(agent, receipt);
  await updateUser(server.context, server.sub.agent, { role: 'courier' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a return is kept when one of its failed attempts was voided first', async ({
  server,
  openPhone,
  phones,
}) => {
  const receipt = await createHeldReceipt(phones);
  await failAttempts(phones.courier, receipt, 3);
  phones.courier.goOffline();
  await recordOutcome(phones.courier, [receipt], { fields: { kind: 'returned' } });
  const { events } = await server.findRecord('receipt', receipt.id);
  await voidOutcome(await openPhone(server.bdo.supervisor), events.at(-1));
  await phones.courier.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'returned' });
});

test('one failed attempt counts once when both phones also scanned the arrival', async ({
  server,
  openPhone,
  phones: { origin, agent },
}) => {
  const receipt = await createReceipt(origin);
  await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  const reporters = [agent, await openPhone(server.bdo.supervisor)];
  for (const phone of reporters) {
    await phone.sync();
    phone.goOffline();
    await submitStep(phone, 'manifest.scanArrival', receipt);
    await submitStep(phone, 'delivery.start', receipt);
    await recordOutcome(phone, [receipt], { fields: FAILURE });
  }
  for (const phone of reporters) await phone.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
    status: 'failed_attempt',
    attempts: 1,
  });
});

test('a refused receipt cannot be discarded while its delivery is unsent', async ({
  phones: { origin },
}) => {
  await deliverOffline(origin, await createUnreservedReceipt(origin, { destinationCity: JAKARTA }));
  await origin.goOnline();
  const [creation] = await origin.listOutboxItems();
  expect(await origin.account.resolveItem(creation.id, { action: 'discard' })).toMatchObject({
    refusal: { code: 'needed_by_proof' },
  });
});

test('a return receipt made offline is kept after its return is voided', async ({
  server,
  openPhone,
  phones,
}) => {
  const { agent, courier } = phones;
  const original = await createHeldReceipt(phones);
  await failAttempts(courier, original, 3);
  const [event] = await recordOutcome(courier, [original], { fields: { kind: 'returned' } });
  await agent.sync();
  agent.goOffline();
  const receiptId = await createReturnReceipt(agent, original);
  await voidOutcome(await openPhone(server.bdo.supervisor), event);
  await agent.goOnline();
  expect(await server.findRecord('receipt', receiptId)).toMatchObject({ status: 'created' });
});

test('a return receipt is kept when the origin edited the destination first', async ({
  server,
  phones: { origin, agent },
}) => {
  const original = await createReceipt(origin);
  await agent.sync();
  agent.goOffline();
  await submitStep(agent, 'manifest.scanArrival', original, { acceptUnlisted: true });
  await submitStep(agent, 'delivery.start', original);
  await failAttempts(agent, original, 3);
  await recordOutcome(agent, [original], { fields: { kind: 'returned' } });
  const receiptId = await createReturnReceipt(agent, original);
  await editReceipt(origin, original, { destinationCity: 'Kota Surabaya' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receiptId)).toMatchObject({
    originBranchId: server.bdo.id,
  });
});
