import { normalizeTimestamp } from '@courier/server/database/database';
import { expect, test } from 'vitest';

test.for([
  ['2027-01-02 03:04:05+00', '2027-01-02T03:04:05.000Z'],
  ['2027-01-02 03:04:05.6+00', '2027-01-02T03:04:05.600Z'],
  ['2027-01-02T03:04:05+00:00', '2027-01-02T03:04:05.000Z'],
  ['2027-01-02T03:04:05.067891+00:00', '2027-01-02T03:04:05.067Z'],
])("PostgreSQL's %s is read as %s", ([text, expected]) => {
  expect(normalizeTimestamp(text)).toBe(expected);
});
