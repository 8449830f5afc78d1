import { listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import { describe, expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

const {
  bdo,
  getReceipt,
  prepareStep,
  applyCommand,
  applyStep,
  getRefusalCode,
  createReceipt,
  createArrivedReceipt,
  createManifest,
  createDepartedManifest,
} = createInMemoryCompany();

const PROOF = { recipientReceivedBy: 'Siti Rahayu', relation: 'self' };
const FAILURE = { failReason: 'recipient_absent' };

async function createReceiptOutForDelivery() {
  const receiptId = await createArrivedReceipt();
  await applyStep(bdo.courier, 'delivery.start', receiptId);
  return receiptId;
}

test('a courier who is not the holder cannot record an outcome', async () => {
  const input = { ...prepareStep(await createReceiptOutForDelivery()), ...PROOF };
  expect(await getRefusalCode(bdo.secondCourier, 'delivery.deliver', input)).toBe('not_permitted');
});

test('the fail reason other needs a note', async () => {
  const input = { ...prepareStep(await createReceiptOutForDelivery()), failReason: 'other' };
  expect(await getRefusalCode(bdo.courier, 'delivery.fail', input)).toBe('invalid_input');
});

test('a takeover changes the holder and spends no attempt', async () => {
  const receiptId = await createReceiptOutForDelivery();
  await applyStep(bdo.secondCourier, 'delivery.start', receiptId);
  expect(getReceipt(receiptId)).toMatchObject({ holderId: bdo.secondCourier.id, attempts: 0 });
});

test('a delivery made offline is kept after a takeover', async () => {
  const receiptId = await createReceiptOutForDelivery();
  const delivery = { ...prepareStep(receiptId), ...PROOF };
  await applyStep(bdo.secondCourier, 'delivery.start', receiptId);
  await applyCommand(bdo.courier, 'delivery.deliver', delivery);
  expect(getReceipt(receiptId).status).toBe('delivered');
});

test('two reports of one failed attempt count once', async () => {
  const receiptId = await createReceiptOutForDelivery();
  const [firstReport, secondReport] = [prepareStep(receiptId), prepareStep(receiptId)];
  await applyCommand(bdo.courier, 'delivery.fail', { ...firstReport, ...FAILURE });
  await applyCommand(bdo.agent, 'delivery.fail', { ...secondReport, ...FAILURE });
  expect(getReceipt(receiptId).attempts).toBe(1);
});

test('return is the only action after three failed attempts', async () => {
  const receiptId = await createArrivedReceipt();
  for (let attempt = 1; attempt <= 3; attempt++) {
    await applyStep(bdo.courier, 'delivery.start', receiptId);
    await applyStep(bdo.courier, 'delivery.fail', receiptId, FAILURE);
  }
  expect(listReceiptActions(bdo.agent, getReceipt(receiptId), { isInManifest: false })).toEqual([
    'return',
  ]);
});

test('a return is refused before the third failed attempt', async () => {
  const receiptId = await createReceiptOutForDelivery();
  await applyStep(bdo.courier, 'delivery.fail', receiptId, FAILURE);
  expect(await getRefusalCode(bdo.courier, 'delivery.return', prepareStep(receiptId))).toBe(
    'attempts_remaining',
  );
});

describe('an outcome that follows a refused event', () => {
  test('is accepted once the parcel has reached its destination', async () => {
    const receiptId = await createArrivedReceipt();
    await applyStep(bdo.courier, 'delivery.deliver', receiptId, {
      ...PROOF,
      afterEventId: crypto.randomUUID(),
    });
    expect(getReceipt(receiptId).status).toBe('delivered');
  });

  test('is refused before that', async () => {
    const input = {
      ...prepareStep(await createReceipt()),
      ...PROOF,
      afterEventId: crypto.randomUUID(),
    };
    expect(await getRefusalCode(bdo.agent, 'delivery.deliver', input)).toBe('illegal_step');
  });
});

describe('a delivery run', () => {
  const departRun = (receiptId, courier) =>
    createDepartedManifest([receiptId], bdo.agent, { type: 'delivery_run', courierId: courier.id });

  test('makes its courier the holder on departure', async () => {
    const receiptId = await createArrivedReceipt();
    await departRun(receiptId, bdo.courier);
    expect(getReceipt(receiptId)).toMatchObject({
      status: 'out_for_delivery',
      holderId: bdo.courier.id,
    });
  });

  test('does not take back a parcel that another courier took out after loading', async () => {
    const receiptId = await createArrivedReceipt();
    const fields = { type: 'delivery_run', courierId: bdo.courier.id };
    const manifestId = await createManifest([receiptId], bdo.agent, fields);
    await applyCommand(bdo.agent, 'manifest.close', { manifestId });
    await applyStep(bdo.secondCourier, 'delivery.start', receiptId);
    await applyCommand(bdo.agent, 'manifest.depart', {
      manifestId,
      parcels: [prepareStep(receiptId)],
    });
    expect(getReceipt(receiptId).holderId).toBe(bdo.secondCourier.id);
  });

  test('passes an untried parcel to the next run without spending an attempt', async () => {
    const receiptId = await createArrivedReceipt();
    await applyCommand(bdo.agent, 'manifest.arrive', {
      manifestId: await departRun(receiptId, bdo.courier),
    });
    await departRun(receiptId, bdo.secondCourier);
    expect(getReceipt(receiptId)).toMatchObject({ holderId: bdo.secondCourier.id, attempts: 0 });
  });
});
