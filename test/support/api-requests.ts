import { randomUUID } from 'node:crypto';
import { createEnvelope } from '@courier/domain/commands/execution';
import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import { RECEIPT_FIELDS } from './receipt-fields';

export function createCommand(name, input) {
  return createEnvelope(name, input, { id: randomUUID(), at: new Date().toISOString() });
}

/** Reserves a JKT number and builds the body that creates a receipt with it. */
export async function prepareUpsertBody(sendRequest, overrides = {}) {
  const { body } = await sendRequest('POST', '/number-blocks/reserve', {
    id: randomUUID(),
    deviceId: randomUUID(),
  });
  return {
    id: randomUUID(),
    number: formatDocumentNumber('receipt', 'JKT', body.first),
    ...RECEIPT_FIELDS,
    ...overrides,
  };
}

export async function upsertReceipt(sendRequest, overrides = {}) {
  return (
    await sendRequest('POST', '/receipts/upsert', await prepareUpsertBody(sendRequest, overrides))
  ).body;
}

export function toCreateCommand({ id, number, totalCost, ...fields }) {
  return createCommand('receipt.create', { receiptId: id, number, fields, quote: { totalCost } });
}

export async function pushCommands(sendRequest, commands) {
  return (await sendRequest('POST', '/sync/push', { commands })).body;
}
