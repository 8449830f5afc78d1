import { listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import { describe, expect, test } from 'vitest';
import { DELIVERY_PROOF } from '../support/parcel-actions';
import { failAttempts } from './delivery-steps';
import { createInMemoryCompany } from './in-memory-company';

const company = createInMemoryCompany();
const {
  records,
  jkt,
  bdo,
  sub,
  getReceipt,
  prepareStep,
  applyCommand,
  applyStep,
  getRefusalCode,
  createReceipt,
  createArrivedReceipt,
  createManifest,
  createDepartedManifest,
} = company;

const FAILURE = { failReason: 'recipient_absent' };

async function createReceiptOutForDelivery() {
  const receiptId = await createArrivedReceipt();
  await applyStep(bdo.courier, 'delivery.start', receiptId);
  return receiptId;
}

test('a courier who is not the holder cannot record an outcome', async () => {
  const input = { ...prepareStep(await createReceiptOutForDelivery()), ...DELIVERY_PROOF };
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
  const delivery = { ...prepareStep(receiptId), ...DELIVERY_PROOF };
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
  await failAttempts(company, receiptId, 3);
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
      ...DELIVERY_PROOF,
      afterEventId: crypto.randomUUID(),
    });
    expect(getReceipt(receiptId).status).toBe('delivered');
  });

  test('is refused before that', async () => {
    const input = {
      ...prepareStep(await createReceipt()),
      ...DELIVERY_PROOF,
      afterEventId: crypto.randomUUID(),
    };
    expect(await getRefusalCode(bdo.agent, 'delivery.deliver', input)).toBe('illegal_step');
  });
});

describe('isCheckedOnPhone', () => {
  const CHECKED_PROOF = { ...DELIVERY_PROOF, isCheckedOnPhone: true };

  test.each([
    ['a courier at the origin', jkt.courier, 'not_permitted'],
    ['an agent at a third branch', sub.agent, 'other_branch'],
  ])('does not let %s deliver', async (_description, actor, expectedCode) => {
    const input = {
      ...prepareStep(await createReceipt()),
      ...CHECKED_PROOF,
      afterEventId: crypto.randomUUID(),
    };
    expect(await getRefusalCode(actor, 'delivery.deliver', input)).toBe(expectedCode);
  });

  test('does not let a delivery follow the created event', async () => {
    const input = { ...prepareStep(await createReceipt()), ...CHECKED_PROOF };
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

  test('counts a parcel once when it rejoins after a failed attempt', async () => {
    const receiptId = await createArrivedReceipt();
    const fields = { type: 'delivery_run', courierId: bdo.courier.id };
    const manifestId = await createManifest([receiptId], bdo.agent, fields);
    await applyStep(bdo.courier, 'delivery.start', receiptId);
    await applyStep(bdo.courier, 'delivery.fail', receiptId, { failReason: 'refused' });
    await applyStep(bdo.agent, 'manifest.addReceipt', receiptId, { manifestId });
    expect(records.find('manifest', manifestId)).toMatchObject({
      receiptCount: 1,
      chargeableKg: 3,
    });
  });
});
