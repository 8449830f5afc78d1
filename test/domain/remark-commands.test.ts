import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import { listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import { createReceiptSummary } from '@courier/domain/receipts/receipt-summary';
import { getClosedAt } from '@courier/domain/records/retention';
import { beforeEach, describe, expect, test } from 'vitest';
import { DELIVERY_PROOF } from '../support/parcel-actions';
import { failAttempts } from './delivery-steps';
import { createInMemoryCompany } from './in-memory-company';

const LOST = { kind: 'lost', text: 'Not on the shelf' };
const HANDED_BACK = { kind: 'handed_back', text: 'The sender collected it' };

let company, jkt, bdo, receiptId;

const getReceipt = () => company.getReceipt(receiptId);
const applyStep = (actor, name, input) => company.applyStep(actor, name, receiptId, input);
const getRefusalCode = (actor, name, input) =>
  company.getRefusalCode(actor, name, { ...company.prepareStep(receiptId), ...input });
const markParcel = (mark) => applyStep(bdo.supervisor, 'remark.markParcel', mark);

async function deliverParcel() {
  await applyStep(bdo.courier, 'delivery.start');
  await applyStep(bdo.courier, 'delivery.deliver', DELIVERY_PROOF);
}

beforeEach(async () => {
  company = createInMemoryCompany();
  ({ jkt, bdo } = company);
  receiptId = await company.createArrivedReceipt();
});

describe('notes', () => {
  test('the latest correction of each field replaces the delivery contact', async () => {
    const correction = {
      correctedAddress: 'Jl. Riau No. 5, Bandung',
      correctedPhone: '0811111111',
    };
    await applyStep(jkt.agent, 'remark.addNote', correction);
    await applyStep(bdo.courier, 'remark.addNote', { correctedPhone: '+62 822-2222-2222' });
    expect(getDeliveryContact(getReceipt())).toEqual({
      address: 'Jl. Riau No. 5, Bandung',
      phone: '082222222222',
      isCorrected: true,
    });
  });

  test('a correction is refused while the receipt can be edited', async () => {
    receiptId = await company.createReceipt();
    const note = { correctedPhone: '0811111111' };
    expect(await getRefusalCode(jkt.agent, 'remark.addNote', note)).toBe('illegal_step');
  });

  test('an empty note is refused', async () => {
    expect(await getRefusalCode(bdo.agent, 'remark.addNote', { text: ' ' })).toBe('invalid_input');
  });

  test('a third branch cannot add a note', async () => {
    const note = { text: 'Fragile' };
    expect(await getRefusalCode(company.sub.agent, 'remark.addNote', note)).toBe('other_branch');
  });
});

describe('marks', () => {
  test('an agent cannot mark a parcel', async () => {
    expect(await getRefusalCode(bdo.agent, 'remark.markParcel', LOST)).toBe('not_permitted');
  });

  test('a damaged parcel stays open', async () => {
    await markParcel({ kind: 'damaged', text: 'Wet corner' });
    expect(getReceipt().closedAt).toBeNull();
  });

  test.each([LOST, HANDED_BACK])('$kind closes the parcel and keeps its status', async (mark) => {
    await applyStep(bdo.courier, 'delivery.start');
    await markParcel(mark);
    expect(getReceipt()).toMatchObject({
      status: 'out_for_delivery',
      holderId: null,
      closedAt: expect.any(String),
    });
  });

  test.each([
    ['a lost parcel is never pruned', LOST, null],
    ['a settled handed-back parcel can be pruned', HANDED_BACK, expect.any(String)],
  ])('%s', async (_title, mark, expected) => {
    await markParcel(mark);
    expect(getClosedAt('receipt', { ...getReceipt(), paidAtOrigin: 27_000 })).toEqual(expected);
  });

  test('a lost parcel offers no ordinary action', async () => {
    await markParcel(LOST);
    expect(listReceiptActions(bdo.agent, getReceipt(), { isInManifest: false })).toEqual([]);
  });

  test('a lost parcel leaves its open manifest', async () => {
    receiptId = await company.createReceipt();
    const manifestId = await company.createManifest([receiptId]);
    await applyStep(jkt.supervisor, 'remark.markParcel', LOST);
    expect(company.records.find('manifest', manifestId).receiptCount).toBe(0);
  });

  test('an agent reinstates a lost parcel', async () => {
    await markParcel(LOST);
    await applyStep(bdo.agent, 'remark.reinstateParcel', { text: 'Behind the shelf' });
    expect(getReceipt().closedAt).toBeNull();
  });

  test('taking a lost parcel out lifts the mark', async () => {
    await markParcel(LOST);
    await applyStep(bdo.courier, 'delivery.start');
    expect(getReceipt()).toMatchObject({ holderId: bdo.courier.id, closedAt: null });
  });

  test('a delivery concurrent with a lost mark is accepted', async () => {
    await applyStep(bdo.courier, 'delivery.start');
    const delivery = { ...company.prepareStep(receiptId), ...DELIVERY_PROOF };
    await markParcel(LOST);
    await company.applyCommand(bdo.courier, 'delivery.deliver', delivery);
    expect(getReceipt().status).toBe('delivered');
  });

  test('a lost mark is refused when the parcel has moved meanwhile', async () => {
    const mark = { ...company.prepareStep(receiptId), ...LOST };
    await applyStep(bdo.courier, 'delivery.start');
    expect(await getRefusalCode(bdo.supervisor, 'remark.markParcel', mark)).toBe('parcel_moved');
  });

  test('a lost mark made offline is kept when a later reinstatement has lifted it', async () => {
    const mark = { ...company.prepareStep(receiptId), ...LOST };
    await markParcel(LOST);
    await applyStep(bdo.supervisor, 'remark.reinstateParcel', { text: 'Found' });
    await company.applyCommand(bdo.supervisor, 'remark.markParcel', mark);
    expect(getReceipt().remarks.map(({ kind }) => kind)).toEqual(['lost', 'lost', 'reinstated']);
  });

  test('a handed-back parcel cannot go out for delivery', async () => {
    await markParcel(HANDED_BACK);
    expect(await getRefusalCode(bdo.courier, 'delivery.start')).toBe('parcel_handed_back');
  });

  test('an agent cannot reinstate a handed-back parcel', async () => {
    await markParcel(HANDED_BACK);
    const input = { text: 'Mistake' };
    expect(await getRefusalCode(bdo.agent, 'remark.reinstateParcel', input)).toBe('not_permitted');
  });
});

describe('voids', () => {
  const prepareVoid = (status) => ({
    voidedEventId: getReceipt().events.findLast((event) => event.status === status).id,
    text: 'Wrong parcel',
  });
  const voidOutcome = (status) =>
    applyStep(bdo.supervisor, 'remark.voidOutcome', prepareVoid(status));

  test('a voided delivery is out with its holder again', async () => {
    await deliverParcel();
    await voidOutcome('delivered');
    expect(getReceipt()).toMatchObject({
      status: 'out_for_delivery',
      holderId: bdo.courier.id,
      closedAt: null,
    });
  });

  test('the timeline keeps the voided event', async () => {
    await deliverParcel();
    await voidOutcome('delivered');
    expect(getReceipt().events.at(-1).status).toBe('delivered');
  });

  test('a parcel can be delivered after its third failure is voided', async () => {
    await failAttempts(company, receiptId, 3);
    await voidOutcome('failed_attempt');
    await applyStep(bdo.courier, 'delivery.deliver', DELIVERY_PROOF);
    expect(getReceipt()).toMatchObject({ status: 'delivered', attempts: 2 });
  });

  test('a failed attempt cannot be voided while the return stands', async () => {
    await failAttempts(company, receiptId, 3);
    await applyStep(bdo.courier, 'delivery.return');
    const input = prepareVoid('failed_attempt');
    expect(await getRefusalCode(bdo.supervisor, 'remark.voidOutcome', input)).toBe('not_voidable');
  });

  test('an event that is not an outcome cannot be voided', async () => {
    const input = prepareVoid('at_destination');
    expect(await getRefusalCode(bdo.supervisor, 'remark.voidOutcome', input)).toBe('not_voidable');
  });

  test("the origin's supervisor cannot void", async () => {
    await deliverParcel();
    const input = prepareVoid('delivered');
    expect(await getRefusalCode(jkt.supervisor, 'remark.voidOutcome', input)).toBe('not_permitted');
  });
});

test("a lost parcel's summary carries the mark", async () => {
  await markParcel(LOST);
  expect(createReceiptSummary(getReceipt(), []).mark).toBe('lost');
});
