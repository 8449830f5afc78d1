import { expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

test('label prints are recorded per piece, by either branch', async () => {
  const { jkt, bdo, createReceipt, applyCommand, getReceipt } = createInMemoryCompany();
  const receiptId = await createReceipt({ fields: { pieces: 3 } });
  await applyCommand(jkt.courier, 'print.recordLabel', { receiptId, piece: 3 });
  await applyCommand(bdo.agent, 'print.recordLabel', { receiptId, piece: 1 });
  expect(getReceipt(receiptId)).toMatchObject({ printedPieces: [1, 3], receiptPrinted: false });
});

test('a print is not a field edit', async () => {
  const { jkt, createReceipt, applyCommand, getReceipt } = createInMemoryCompany();
  const receiptId = await createReceipt();
  await applyCommand(jkt.agent, 'print.recordReceipt', { receiptId });
  expect(getReceipt(receiptId)).toMatchObject({ receiptPrinted: true, version: 1 });
});

const COMMAND_NAMES = ['print.recordLabel', 'print.recordReceipt', 'print.recordSheet'];

async function createPrintInput(company) {
  const receiptId = await company.createReceipt();
  return { receiptId, piece: 1, manifestId: await company.createManifest([receiptId]) };
}

test.each(COMMAND_NAMES)('a repeated %s changes nothing', async (name) => {
  const company = createInMemoryCompany();
  const input = await createPrintInput(company);
  await company.applyCommand(company.jkt.agent, name, input);
  expect((await company.applyCommand(company.jkt.courier, name, input)).changes).toEqual({});
});

test.each(COMMAND_NAMES)('%s is refused for an unrelated branch', async (name) => {
  const company = createInMemoryCompany();
  const input = await createPrintInput(company);
  expect(await company.getRefusalCode(company.sub.agent, name, input)).toBe('other_branch');
});
