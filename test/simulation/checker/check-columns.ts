import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';

/** Matches any value except null. */
export const NOT_NULL = Symbol('not null');

export function checkColumns(description, row, expectedColumns) {
  assert(row, `${description} is missing.`);
  for (const [column, expected] of Object.entries(expectedColumns)) {
    if (expected === undefined || expected === row[column]) continue;
    if (expected === NOT_NULL ? row[column] !== null : isDeepStrictEqual(row[column], expected))
      continue;
    assert.fail(
      `${description} has ${column} ${inspect(row[column])}, expected ${inspect(expected)}.`,
    );
  }
}
