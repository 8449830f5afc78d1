import { getNextWindow } from '@courier/domain/pickups/pickup-window';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-04T04:00:00Z', 'WIB', { date: '2027-01-04', window: '08-12' }],
  ['2027-01-04T04:01:00Z', 'WIB', { date: '2027-01-04', window: '12-16' }],
  ['2027-01-04T04:00:00Z', 'WITA', { date: '2027-01-04', window: '12-16' }],
  ['2027-01-04T12:30:00Z', 'WIB', { date: '2027-01-05', window: '08-12' }],
])('the next window at %s in %s is %o', (now, timeZone, expected) => {
  expect(getNextWindow(now, timeZone)).toEqual(expected);
});
