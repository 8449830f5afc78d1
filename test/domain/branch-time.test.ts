import {
  getDayRange,
  getEarliestDayEndMs,
  getLocalDate,
  toTimestamp,
} from '@courier/domain/time/branch-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['WIB', '2027-01-07'],
  ['WITA', '2027-01-08'],
])('16:30 UTC on 7 January in %s is on %s', (timeZone, expectedDate) => {
  expect(getLocalDate('2027-01-07T16:30:00.000Z', timeZone)).toBe(expectedDate);
});

test('a WIT day starts at 15:00 UTC on the day before', () => {
  expect(getDayRange('2027-01-08', 'WIT')).toEqual({
    start: '2027-01-07T15:00:00.000Z',
    end: '2027-01-08T15:00:00.000Z',
  });
});

test.each([
  ['2027-01-07T03:00:00.000Z', '2027-01-07T15:00:00.000Z'],
  ['2027-01-07T16:30:00.000Z', '2027-01-07T17:00:00.000Z'],
  ['2027-01-07T17:00:00.000Z', '2027-01-08T15:00:00.000Z'],
])('the day of %s first ends at %s', (timestamp, expectedEnd) => {
  expect(toTimestamp(getEarliestDayEndMs(Date.parse(timestamp)))).toBe(expectedEnd);
});

test('a timestamp equals the ISO string of its date', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (date) => {
      expect(toTimestamp(date.getTime())).toBe(date.toISOString());
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('an invalid time has no timestamp', () => {
  expect(() => toTimestamp(NaN)).toThrow(RangeError);
});
