import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

const {
  records,
  jkt,
  bdo,
  sub,
  prepareStep,
  applyStep,
  getRefusalCode,
  createReceipt,
  createManifest,
  createArrivedReceipt,
} = createInMemoryCompany();

const PROOF = { recipientReceivedBy: 'Siti Rahayu', relation: 'self', isCheckedOnPhone: true };

test.each([
  ['a courier at the origin', jkt.courier, 'not_permitted'],
  ['an agent at a third branch', sub.agent, 'other_branch'],
])('isCheckedOnPhone does not let %s deliver', async (_description, actor, expectedCode) => {
  const input = { ...prepareStep(await createReceipt()), ...PROOF, afterEventId: randomUUID() };
  expect(await getRefusalCode(actor, 'delivery.deliver', input)).toBe(expectedCode);
});

test('isCheckedOnPhone does not let a delivery follow the created event', async () => {
  const input = { ...prepareStep(await createReceipt()), ...PROOF };
  expect(await getRefusalCode(bdo.agent, 'delivery.deliver', input)).toBe('illegal_step');
});

test('a parcel that rejoins an open run after a failed attempt is counted once', async () => {
  const receiptId = await createArrivedReceipt();
  const fields = { type: 'delivery_run', courierId: bdo.courier.id };
  const manifestId = await createManifest([receiptId], bdo.agent, fields);
  await applyStep(bdo.courier, 'delivery.start', receiptId);
  await applyStep(bdo.courier, 'delivery.fail', receiptId, { failReason: 'refused' });
  await applyStep(bdo.agent, 'manifest.addReceipt', receiptId, { manifestId });
  expect(records.find('manifest', manifestId)).toMatchObject({ receiptCount: 1, chargeableKg: 3 });
});
