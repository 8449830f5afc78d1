import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCommand, pushCommands, upsertReceipt } from '../support/api-requests';
import { PICKUP_FIELDS } from '../support/pickup-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest
  .extend('sendAsAgent', ({ server }) => server.createRequester(server.jkt.agent))
  .extend('pickupPath', async ({ sendAsAgent }) => {
    const input = { pickupId: randomUUID(), fields: PICKUP_FIELDS };
    await pushCommands(sendAsAgent, [createCommand('pickup.request', input)]);
    return `/pickups/${input.pickupId}`;
  });

test('a patch leaves absent fields unchanged', async ({ sendAsAgent, pickupPath }) => {
  const { body } = await sendAsAgent('PATCH', pickupPath, { estPieces: 7 });
  expect(body).toMatchObject({ ...PICKUP_FIELDS, estPieces: 7 });
});

test('one patch assigns and starts a pickup', async ({ server, sendAsAgent, pickupPath }) => {
  const patch = { assignedCourierId: server.jkt.courier.id, status: 'on_the_way' };
  expect((await sendAsAgent('PATCH', pickupPath, patch)).body).toMatchObject(patch);
});

test('one patch attaches a receipt and picks it up', async ({
  server,
  sendAsAgent,
  pickupPath,
}) => {
  const { id } = await upsertReceipt(sendAsAgent);
  await sendAsAgent('PATCH', pickupPath, { receiptIds: [id], status: 'picked_up' });
  expect(await server.findRecord('receipt', id)).toMatchObject({ status: 'picked_up' });
});

test('picked_up without receipts is refused', async ({ sendAsAgent, pickupPath }) => {
  const response = await sendAsAgent('PATCH', pickupPath, { status: 'picked_up' });
  expect(response).toMatchObject({ status: 409, body: { code: 'pickup_empty' } });
});

test('a refused patch changes no field', async ({ sendAsAgent, pickupPath }) => {
  await sendAsAgent('PATCH', pickupPath, { estPieces: 7, status: 'picked_up' });
  expect((await sendAsAgent('PATCH', pickupPath, {})).body.estPieces).toBe(2);
});

test('a repeated patch returns the same pickup', async ({ sendAsAgent, pickupPath }) => {
  const patch = { status: 'cancelled', cancelReason: 'Shop closed' };
  const { body } = await sendAsAgent('PATCH', pickupPath, patch);
  expect((await sendAsAgent('PATCH', pickupPath, patch)).body).toEqual({ ...body, ...patch });
});

test('a courier who is not assigned cannot patch', async ({ server, pickupPath }) => {
  const sendAsCourier = await server.createRequester(server.jkt.courier);
  const response = await sendAsCourier('PATCH', pickupPath, { notes: 'Mine' });
  expect(response).toMatchObject({ status: 403, body: { code: 'not_permitted' } });
});

test('an empty patch does not reveal a pickup to another branch', async ({
  server,
  pickupPath,
}) => {
  const sendAsOtherAgent = await server.createRequester(server.bdo.agent);
  const response = await sendAsOtherAgent('PATCH', pickupPath, {});
  expect(response).toMatchObject({ status: 403, body: { code: 'other_branch' } });
});
