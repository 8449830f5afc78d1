import { receiptSchema } from '@courier/domain/receipts/receipt';
import { unpackEvents } from '@courier/domain/records/event-codec';
import { packRecord, parseRecord } from '@courier/domain/records/record-codec';
import { RECEIPT_STATUSES, statusEventSchema } from '@courier/domain/status/status-event';
import { decodeBatch, encodeBatch } from '@courier/domain/sync/record-columns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInMemoryCompany } from './in-memory-company';

const timestamp = fc
  .date({ min: new Date('1000-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
// Few distinct values, so that a field often equals its prediction and often does not.
const fieldValue = fc.constantFrom(null, '', 0, 1, 'a', 'b', { latitude: -6.9 });
const event = fc.record({
  ...Object.fromEntries(Object.keys(statusEventSchema.shape).map((field) => [field, fieldValue])),
  id: fc.constantFrom('a', 'b'),
  status: fc.constantFrom(...RECEIPT_STATUSES),
  at: timestamp,
  receivedAt: fc.option(timestamp),
  photoIds: fc.array(fc.uuid(), { maxLength: 2 }),
});

const serializeReceipt = (receipt) => JSON.stringify(packRecord('receipt', receipt));

test('a receipt with any timeline is the same after serializing and parsing', async () => {
  const company = createInMemoryCompany();
  const receipt = company.getReceipt(await company.createReceipt());
  fc.assert(
    fc.property(fc.array(event), (events) => {
      const json = serializeReceipt({ ...receipt, events });
      expect(parseRecord('receipt', json)).toEqual({ ...receipt, events });
    }),
    { seed: 1 },
  );
});

test('every field of a receipt keeps its own value after serializing and parsing', () => {
  const fieldNames = Object.keys(receiptSchema.shape);
  const receipt = { ...Object.fromEntries(fieldNames.map((name) => [name, name])), events: [] };

  expect(parseRecord('receipt', serializeReceipt(receipt))).toEqual(receipt);
});

test('a stored timeline takes its missing fields from the receipt and the previous event', () => {
  const receipt = {
    id: 'receipt',
    createdAt: '2027-01-04T01:00:00.000Z',
    createdBy: 'ani',
    originBranchId: 'jkt',
  };
  const packedEvents = [
    ['first', 'created', 0, 250],
    ['second', 'picked_up', 60_000, null, { byUserId: 'kurnia' }],
  ];
  expect(unpackEvents(receipt, packedEvents)).toMatchObject([
    {
      at: '2027-01-04T01:00:00.000Z',
      receivedAt: '2027-01-04T01:00:00.250Z',
      byUserId: 'ani',
      afterEventId: null,
    },
    {
      at: '2027-01-04T01:01:00.000Z',
      receivedAt: null,
      byUserId: 'kurnia',
      branchId: 'jkt',
      afterEventId: 'first',
    },
  ]);
});

test('a batch of several record types is the same after encoding and decoding', async () => {
  const company = createInMemoryCompany();
  await company.createArrivedReceipt();
  await company.createReceipt();
  const { receipt, manifest, manifestItem } = company.records.toBatch();
  const json = JSON.stringify(encodeBatch({ receipt, manifest, manifestItem }));
  expect(decodeBatch(JSON.parse(json))).toEqual({ receipt, manifest, manifestItem });
});
