import { listOvertakenEventIds } from '@courier/domain/status/status-rule';
import { describe, expect, test } from 'vitest';
import { RECEIPT_FIELDS } from '../support/receipt-fields';
import { createInMemoryCompany } from './in-memory-company';

const {
  records,
  jkt,
  bdo,
  sub,
  getReceipt,
  prepareStep,
  prepareReceipt,
  applyCommand,
  applyStep,
  getRefusalCode,
  createReceipt,
} = createInMemoryCompany();

const OVERRIDE = { shippingCost: 20_000, reason: 'Pelanggan tetap' };

describe('creating a receipt', () => {
  test('prices it and routes it to the covering branch', async () => {
    expect(getReceipt(await createReceipt())).toMatchObject({
      status: 'created',
      totalCost: 27_000,
      destinationBranchId: bdo.id,
    });
  });

  test('leaves the destination branch empty for an uncovered city', async () => {
    const receiptId = await createReceipt({ fields: { destinationCity: 'Kota Medan' } });
    expect(getReceipt(receiptId).destinationBranchId).toBeNull();
  });

  test('keeps the price of a retired tariff version', async () => {
    const [current] = records.list('tariff', 'destinationCity', 'Kota Bandung');
    const retired = {
      ...current,
      id: crypto.randomUUID(),
      pricePerKg: 8000,
      retiredAt: '2027-01-01T00:00:00.000Z',
    };
    records.applyChanges({ tariff: [retired] });
    expect(getReceipt(await createReceipt({ quote: { tariffId: retired.id } })).totalCost).toBe(
      24_000,
    );
  });

  test.each([
    ['no_tariff', { fields: { service: 'express' } }],
    ['price_mismatch', { quote: { totalCost: 26_999 } }],
    ['not_permitted', { quote: { override: OVERRIDE } }],
    ['number_invalid', { number: 'WBJKT000001238' }],
    ['number_not_reserved', { number: 'WBBDO000001237' }],
    ['number_not_reserved', { number: 'WBJKT000005014' }],
  ])('is refused with %s for %j', async (expectedCode, overrides) => {
    expect(await getRefusalCode(jkt.agent, 'receipt.create', prepareReceipt(overrides))).toBe(
      expectedCode,
    );
  });

  test('is refused for a number in use', async () => {
    const { number } = getReceipt(await createReceipt());
    expect(await getRefusalCode(jkt.agent, 'receipt.create', prepareReceipt({ number }))).toBe(
      'number_taken',
    );
  });
});

describe('editing a receipt', () => {
  const prepareEdit = (receiptId, fields, input = {}) => ({
    receiptId,
    baseVersion: 1,
    fields: { ...RECEIPT_FIELDS, ...fields },
    quote: {},
    ...input,
  });

  test('reprices it and increments its version', async () => {
    const receiptId = await createReceipt();
    await applyCommand(jkt.agent, 'receipt.edit', prepareEdit(receiptId, { weightKg: 5 }));
    expect(getReceipt(receiptId)).toMatchObject({ version: 2, totalCost: 45_000 });
  });

  test('conflicts when its base version is stale', async () => {
    const receiptId = await createReceipt();
    await applyCommand(jkt.agent, 'receipt.edit', prepareEdit(receiptId, {}));
    expect(await getRefusalCode(jkt.supervisor, 'receipt.edit', prepareEdit(receiptId, {}))).toBe(
      'edit_conflict',
    );
  });

  test('conflicts when its base version came from a different edit', async () => {
    const receiptId = await createReceipt();
    await applyCommand(jkt.agent, 'receipt.edit', prepareEdit(receiptId, {}));
    const edit = prepareEdit(receiptId, {}, { baseVersion: 2, baseEditId: crypto.randomUUID() });
    expect(await getRefusalCode(jkt.supervisor, 'receipt.edit', edit)).toBe('edit_conflict');
  });

  test('conflicts once the parcel has been received', async () => {
    const receiptId = await createReceipt();
    await applyStep(jkt.agent, 'receipt.receive', receiptId);
    expect(await getRefusalCode(jkt.agent, 'receipt.edit', prepareEdit(receiptId, {}))).toBe(
      'edit_conflict',
    );
  });

  test("lets an agent keep a supervisor's override", async () => {
    const quote = { override: OVERRIDE };
    const receiptId = await createReceipt({ quote }, jkt.supervisor);
    await applyCommand(
      jkt.agent,
      'receipt.edit',
      prepareEdit(receiptId, { senderName: 'Budi S' }, { quote }),
    );
    expect(getReceipt(receiptId).totalCost).toBe(20_000);
  });

  test('does not let an agent carry an override to a heavier parcel', async () => {
    const quote = { override: OVERRIDE };
    const edit = prepareEdit(
      await createReceipt({ quote }, jkt.supervisor),
      { weightKg: 50 },
      { quote },
    );
    expect(await getRefusalCode(jkt.agent, 'receipt.edit', edit)).toBe('not_permitted');
  });

  test.each([
    ['a courier who did not create it', jkt.courier, 'not_permitted'],
    ['an agent at the destination', bdo.agent, 'not_permitted'],
    ['an agent at a third branch', sub.agent, 'other_branch'],
  ])('is refused to %s', async (_title, actor, expectedCode) => {
    expect(
      await getRefusalCode(actor, 'receipt.edit', prepareEdit(await createReceipt(), {})),
    ).toBe(expectedCode);
  });
});

describe('cancelling a receipt', () => {
  test('is checked from the current status even when made offline earlier', async () => {
    const receiptId = await createReceipt();
    const cancellation = { ...prepareStep(receiptId), note: 'Batal kirim' };
    await applyStep(jkt.courier, 'receipt.pickUp', receiptId);
    expect(await getRefusalCode(jkt.agent, 'receipt.cancel', cancellation)).toBe('illegal_step');
  });

  test('is overtaken by a pickup made offline', async () => {
    const receiptId = await createReceipt();
    const pickup = prepareStep(receiptId);
    const cancellation = { ...prepareStep(receiptId), note: 'Batal kirim' };
    await applyCommand(jkt.agent, 'receipt.cancel', cancellation);
    await applyCommand(jkt.courier, 'receipt.pickUp', pickup);
    expect(listOvertakenEventIds(getReceipt(receiptId))).toEqual([cancellation.eventId]);
  });
});
