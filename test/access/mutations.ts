import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Multiplies the number of inputs, for a longer run. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const NUMBERS = [
  0,
  -1,
  0.5,
  1e-300,
  50,
  150,
  300,
  1000,
  2 ** 31,
  1e10,
  5e13,
  -5e13,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
];
const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1000-01-01',
  '1969-12-31',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];
const TIMES = ['T00:00:00Z', 'T23:59:59.999Z', 'T23:59:59.999999999-23:59', 'T23:59:60Z'];
const FOREIGN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];
const TEXT_FRAGMENTS = [
  '\0',
  '\ud800',
  '\udfff',
  '\\u0000',
  "'; --",
  '"},{',
  '%',
  '\u202e',
  '📦',
  '\r\n',
  '9'.repeat(30),
];

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/;
const DATE_PATTERN = /\d{4}-\d\d-\d\d/;

const anyValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', [], {}, [null], '__proto__', 'x'.repeat(10_000)),
  fc.constantFrom(...NUMBERS),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Extreme values of the same type as `value`, which can pass a schema and reach the database. */
function createSimilarValue(value, knownIds) {
  if (typeof value === 'number') return fc.constantFrom(...NUMBERS);
  if (Buffer.isBuffer(value))
    return fc.nat(value.length).map((length) => value.subarray(0, length));
  if (Array.isArray(value)) return fc.constantFrom([], [...value, ...value]);
  if (typeof value !== 'string') return anyValue;

  const replaceMatch = (pattern, texts) =>
    fc.constantFrom(...texts.map((text) => value.replace(pattern, text)));
  if (TIMESTAMP_PATTERN.test(value)) {
    return replaceMatch(
      TIMESTAMP_PATTERN,
      DATES.flatMap((date) => TIMES.map((time) => date + time)),
    );
  }
  if (DATE_PATTERN.test(value)) return replaceMatch(DATE_PATTERN, DATES);
  if (UUID_PATTERN.test(value)) return replaceMatch(UUID_PATTERN, [...FOREIGN_IDS, ...knownIds]);
  return fc.constantFrom(
    ...TEXT_FRAGMENTS.map((text) => value.slice(0, 2) + text + value.slice(2)),
  );
}

/** Lists every value nested in `parent`, with its path. */
function listNodes(parent, parentPath = []) {
  if (typeof parent !== 'object' || parent === null || Buffer.isBuffer(parent)) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNodes(value, path)];
  });
}

function replaceNode(parent, [key, ...path], value) {
  const child = path.length === 0 ? value : replaceNode(parent[key], path, value);
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}

/** Returns `count` copies of `input` with one value replaced in each. `label` and FUZZ_SEED select them. */
export function sampleMutations(input, count, label) {
  const nodes = listNodes(input);
  const knownIds = nodes
    .map(({ value }) => value)
    .filter((value) => typeof value === 'string' && UUID_PATTERN.test(value));
  const mutation = fc.constantFrom(...nodes).chain(({ path, value }) =>
    fc.oneof(createSimilarValue(value, knownIds), anyValue).map((replacement) => ({
      input: replaceNode(input, path, replacement),
      description: `${path.join('.')} = ${fc.stringify(replacement).slice(0, 80)}`,
    })),
  );
  return fc.sample(mutation, { seed: fc.hash(`${SEED} ${label}`), numRuns: count, unbiased: true });
}
