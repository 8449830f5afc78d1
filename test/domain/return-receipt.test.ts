import { randomUUID } from 'node:crypto';
import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import { beforeEach, expect, test } from 'vitest';
import { createReturnedReceipt } from './delivery-steps';
import { createInMemoryCompany } from './in-memory-company';

let company, bdo, originalReceiptId;

function prepareReturn({ sequence = 400, charge = 0 } = {}) {
  const number = formatDocumentNumber('receipt', 'BDO', sequence);
  return { receiptId: randomUUID(), originalReceiptId, number, charge };
}

async function createReturn(actor, options) {
  const input = prepareReturn(options);
  await company.applyCommand(actor, 'receipt.createReturn', input);
  return company.getReceipt(input.receiptId);
}

const getRefusalCode = (actor, options) =>
  company.getRefusalCode(actor, 'receipt.createReturn', prepareReturn(options));

beforeEach(async () => {
  company = createInMemoryCompany();
  ({ bdo } = company);
  originalReceiptId = await createReturnedReceipt(company, {
    fields: { senderName: 'Budi', recipientName: 'Siti', codAmount: 185_000 },
  });
});

test('a return swaps the parties and is bound for the origin branch', async () => {
  expect(await createReturn(bdo.agent)).toMatchObject({
    senderName: 'Siti',
    recipientName: 'Budi',
    originBranchId: bdo.id,
    destinationBranchId: company.jkt.id,
  });
});

test('the two receipts link to each other', async () => {
  const { id, returnOfReceiptId } = await createReturn(bdo.agent);
  expect(company.getReceipt(returnOfReceiptId).returnReceiptId).toBe(id);
});

test('a return is free and has no COD', async () => {
  expect(await createReturn(bdo.agent)).toMatchObject({ totalCost: 0, codAmount: 0 });
});

test("a supervisor's charge is collected on delivery", async () => {
  expect(getAmountToCollect(await createReturn(bdo.supervisor, { charge: '15.000' }))).toBe(15_000);
});

test('an agent cannot set a charge', async () => {
  expect(await getRefusalCode(bdo.agent, { charge: 15_000 })).toBe('not_permitted');
});

test('a parcel that is not returned has no return', async () => {
  originalReceiptId = await company.createArrivedReceipt();
  expect(await getRefusalCode(bdo.agent)).toBe('illegal_step');
});

test('a second return is refused', async () => {
  await createReturn(bdo.agent);
  expect(await getRefusalCode(bdo.agent, { sequence: 401 })).toBe('return_exists');
});

test('cancelling a return unlinks the original', async () => {
  const { id } = await createReturn(bdo.agent);
  await company.applyStep(bdo.agent, 'receipt.cancel', id, { note: 'Needs a charge' });
  expect(company.getReceipt(originalReceiptId).returnReceiptId).toBeNull();
});

test('a return cannot be edited', async () => {
  const receipt = await createReturn(bdo.agent);
  const edit = { receiptId: receipt.id, baseVersion: 1, fields: receipt, quote: {} };
  expect(await company.getRefusalCode(bdo.agent, 'receipt.edit', edit)).toBe('return_not_editable');
});
