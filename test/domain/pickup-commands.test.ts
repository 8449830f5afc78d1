import { randomUUID } from 'node:crypto';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { beforeEach, describe, expect, test } from 'vitest';
import { PICKUP_FIELDS } from '../support/pickup-actions';
import { createInMemoryCompany } from './in-memory-company';

let company, agent, courier, secondCourier, pickupId;

const getPickup = (id = pickupId) => company.records.find('pickup', id);
const applyCommand = (actor, name, input = {}) =>
  company.applyCommand(actor, name, { pickupId, ...input });
const getRefusalCode = (actor, name, input = {}) =>
  company.getRefusalCode(actor, name, { pickupId, ...input });
const cancelPickup = () => applyCommand(agent, 'pickup.cancel', { cancelReason: 'Shop closed' });
const reassignPickup = () => applyCommand(agent, 'pickup.assign', { courierId: secondCourier.id });

async function requestPickup(actor) {
  const id = randomUUID();
  await applyCommand(actor, 'pickup.request', { pickupId: id, fields: PICKUP_FIELDS });
  return id;
}

async function attachNewReceipt() {
  const receiptId = await company.createReceipt({}, courier);
  await applyCommand(courier, 'pickup.attachReceipt', { receiptId });
  return receiptId;
}

function prepareCompletion(...receiptIds) {
  return { ...createFieldWork(getPickup()), parcels: receiptIds.map(company.prepareStep) };
}

beforeEach(async () => {
  company = createInMemoryCompany();
  ({ agent, courier, secondCourier } = company.jkt);
  pickupId = await requestPickup(courier);
});

describe('requesting and assigning', () => {
  test("a courier's own request is assigned to that courier", () => {
    expect(getPickup()).toMatchObject({ status: 'assigned', assignedCourierId: courier.id });
  });

  test("an agent's request has no courier", async () => {
    const pickup = getPickup(await requestPickup(agent));
    expect(pickup).toMatchObject({ status: 'requested', assignedCourierId: null });
  });

  test('a pickup without a courier cannot start', async () => {
    pickupId = await requestPickup(agent);
    expect(await getRefusalCode(agent, 'pickup.start')).toBe('pickup_unassigned');
  });

  test('reassigning a started pickup sets it back to assigned', async () => {
    await applyCommand(courier, 'pickup.start');
    await reassignPickup();
    expect(getPickup()).toMatchObject({ status: 'assigned', assignedCourierId: secondCourier.id });
  });

  test('a courier cannot assign', async () => {
    const input = { courierId: secondCourier.id };
    expect(await getRefusalCode(courier, 'pickup.assign', input)).toBe('not_permitted');
  });

  test('an agent cannot be the assignee', async () => {
    const input = { courierId: agent.id };
    expect(await getRefusalCode(agent, 'pickup.assign', input)).toBe('not_a_courier');
  });

  test('a stale baseChangeId gives no access to a courier who was never assigned', async () => {
    const input = { baseChangeId: randomUUID() };
    expect(await getRefusalCode(secondCourier, 'pickup.start', input)).toBe('not_permitted');
  });
});

describe('editing', () => {
  const prepareEdit = (changes) => ({
    baseFields: PICKUP_FIELDS,
    fields: { ...PICKUP_FIELDS, ...changes },
  });

  test('concurrent edits of different fields merge', async () => {
    await applyCommand(agent, 'pickup.edit', prepareEdit({ window: '08-12' }));
    await applyCommand(courier, 'pickup.edit', prepareEdit({ estPieces: 5 }));
    expect(getPickup()).toMatchObject({ window: '08-12', estPieces: 5 });
  });

  test('concurrent edits of one field conflict', async () => {
    await applyCommand(agent, 'pickup.edit', prepareEdit({ estPieces: 3 }));
    const edit = prepareEdit({ estPieces: 5 });
    expect(await getRefusalCode(courier, 'pickup.edit', edit)).toBe('edit_conflict');
  });
});

describe('attaching', () => {
  test('a receipt of another pickup is refused', async () => {
    const receiptId = await attachNewReceipt();
    const input = { pickupId: await requestPickup(courier), receiptId };
    expect(await getRefusalCode(courier, 'pickup.attachReceipt', input)).toBe('in_other_pickup');
  });

  test('a receipt moves from a cancelled pickup to a new one', async () => {
    const receiptId = await attachNewReceipt();
    await cancelPickup();
    const newPickupId = await requestPickup(courier);
    await applyCommand(courier, 'pickup.attachReceipt', { pickupId: newPickupId, receiptId });
    expect([getPickup().receiptIds, getPickup(newPickupId).receiptIds]).toEqual([[], [receiptId]]);
  });

  test('a parcel that the branch has received is refused', async () => {
    const receiptId = await company.createReceipt();
    await company.applyStep(agent, 'receipt.receive', receiptId);
    expect(await getRefusalCode(courier, 'pickup.attachReceipt', { receiptId })).toBe(
      'illegal_step',
    );
  });

  test('detaching unlinks the receipt and the pickup', async () => {
    const receiptId = await attachNewReceipt();
    await applyCommand(courier, 'pickup.detachReceipt', { receiptId });
    expect([getPickup().receiptIds, company.getReceipt(receiptId).pickupId]).toEqual([[], null]);
  });
});

describe('completing', () => {
  test('a pickup without receipts is refused', async () => {
    expect(await getRefusalCode(courier, 'pickup.complete', prepareCompletion())).toBe(
      'pickup_empty',
    );
  });

  test('cancelled receipts do not count', async () => {
    await company.applyStep(courier, 'receipt.cancel', await attachNewReceipt(), { note: 'Typo' });
    expect(await getRefusalCode(courier, 'pickup.complete', prepareCompletion())).toBe(
      'pickup_empty',
    );
  });

  test('created receipts become picked_up', async () => {
    const receiptId = await attachNewReceipt();
    await applyCommand(agent, 'pickup.complete', prepareCompletion(receiptId));
    expect(company.getReceipt(receiptId).status).toBe('picked_up');
  });

  test('a completion overrides a concurrent cancellation', async () => {
    const completion = prepareCompletion(await attachNewReceipt());
    await cancelPickup();
    await applyCommand(courier, 'pickup.complete', completion);
    expect(getPickup()).toMatchObject({ status: 'picked_up', cancelReason: null });
  });

  test('a completion overrides a concurrent reassignment', async () => {
    const completion = prepareCompletion(await attachNewReceipt());
    await reassignPickup();
    await applyCommand(courier, 'pickup.complete', completion);
    expect(getPickup()).toMatchObject({ status: 'picked_up', assignedCourierId: courier.id });
  });

  test('a courier who has seen the cancellation cannot complete', async () => {
    const receiptId = await attachNewReceipt();
    await cancelPickup();
    const completion = prepareCompletion(receiptId);
    expect(await getRefusalCode(courier, 'pickup.complete', completion)).toBe('pickup_cancelled');
  });

  test('a second cancellation keeps the first reason', async () => {
    await cancelPickup();
    await applyCommand(courier, 'pickup.cancel', { cancelReason: 'Nobody there' });
    expect(getPickup().cancelReason).toBe('Shop closed');
  });

  test('a completed pickup cannot be reassigned', async () => {
    await applyCommand(courier, 'pickup.complete', prepareCompletion(await attachNewReceipt()));
    const input = { courierId: secondCourier.id };
    expect(await getRefusalCode(agent, 'pickup.assign', input)).toBe('pickup_completed');
  });
});

describe('cancelling', () => {
  test('a reason is required', async () => {
    const input = { cancelReason: ' ' };
    expect(await getRefusalCode(courier, 'pickup.cancel', input)).toBe('invalid_input');
  });

  test('the pickup keeps its courier and receipts', async () => {
    const receiptId = await attachNewReceipt();
    await cancelPickup();
    expect(getPickup()).toMatchObject({
      status: 'cancelled',
      assignedCourierId: courier.id,
      receiptIds: [receiptId],
    });
  });
});
