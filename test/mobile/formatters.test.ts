import { createFormatters } from '@courier/mobile/src/i18n/formatters';
import { expect, test } from 'vitest';

function createTestFormatters(language, timeZone = 'WIB') {
  const dayNames = { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' };
  return createFormatters({ language, timeZone, today: '2027-01-07', dayNames });
}

test.each([
  ['formatMoney', 27_000, 'Rp\u00a027,000', 'Rp\u00a027.000'],
  ['formatWeight', 2.3, '2.3\u00a0kg', '2,3\u00a0kg'],
  ['formatTime', '2027-01-07T14:05:00.000Z', '21:05', '21.05'],
  ['formatShortDate', '2027-08-17', '17 Aug', '17 Agu'],
  ['formatShortDate', '2026-12-30', '30 Dec 2026', '30 Des 2026'],
])('%s(%j) follows the language', (name, value, english, indonesian) => {
  expect(createTestFormatters('en')[name](value)).toBe(english);
  expect(createTestFormatters('id')[name](value)).toBe(indonesian);
});

test.each([
  ['WIB', 'Yesterday 23:30'],
  ['WITA', 'Today 00:30'],
  ['WIT', 'Today 01:30'],
])('the day and time of a timestamp follow the zone %s', (timeZone, expected) => {
  expect(createTestFormatters('en', timeZone).formatDateTime('2027-01-06T16:30:00.000Z')).toBe(
    expected,
  );
});

test('a recent time names its day unless that is today', () => {
  const { formatRecentTime } = createTestFormatters('en');

  expect(formatRecentTime('2027-01-07T02:41:00.000Z')).toBe('09:41');
  expect(formatRecentTime('2027-01-04T02:41:00.000Z')).toBe('4 Jan 09:41');
});
