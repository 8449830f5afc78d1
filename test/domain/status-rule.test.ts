import { appendEvent } from '@courier/domain/status/receipt-state';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';
import { getCurrentEvent } from '@courier/domain/status/status-rule';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const EMPTY_RECEIPT = { events: [], remarks: [], updatedAt: '', broughtBackEventId: null };

const eventSets = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    status: fc.constantFrom(...RECEIPT_STATUSES),
    attempts: fc.integer({ min: 0, max: 3 }),
    holderId: fc.constantFrom('first', 'second', null),
    at: fc.integer({ min: 0, max: 3 }).map((epochMs) => new Date(epochMs).toISOString()),
  }),
  { minLength: 1, maxLength: 12, selector: (event) => event.id },
);

test('the receipt does not depend on the order in which its events arrive', () => {
  const permutations = eventSets.chain((events) =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );
  fc.assert(
    fc.property(permutations, ([events, shuffledEvents]) => {
      expect(shuffledEvents.reduce(appendEvent, EMPTY_RECEIPT)).toEqual(
        events.reduce(appendEvent, EMPTY_RECEIPT),
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('no other event undoes a delivery', () => {
  const delivery = { id: '0', status: 'delivered', attempts: 0, at: new Date(0).toISOString() };
  fc.assert(
    fc.property(eventSets, (events) => {
      expect(getCurrentEvent({ events: [delivery, ...events], remarks: [] }).status).toBe(
        'delivered',
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a higher attempt count outranks a later timestamp', () => {
  const events = [
    { id: 'a', status: 'failed_attempt', attempts: 1, at: '2027-01-01T08:00:00.000Z' },
    { id: 'b', status: 'out_for_delivery', attempts: 0, at: '2027-01-01T09:00:00.000Z' },
  ];
  expect(getCurrentEvent({ events, remarks: [] }).status).toBe('failed_attempt');
});
