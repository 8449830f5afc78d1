import { encodeSignature, signatureField } from '@courier/domain/delivery/signature';
import { expect, test } from 'vitest';

const createStroke = (...points) => points.map(([x, y]) => ({ x, y }));

test('each stroke is a move followed by relative lines', () => {
  const strokes = [createStroke([10, 20], [30.4, 5]), createStroke([100, 100])];
  expect(encodeSignature(strokes)).toBe('M10 20l0 0 20 -15M100 100l0 0');
});

test('a finger that leaves the pad draws along its edge', () => {
  expect(encodeSignature([createStroke([590, 10], [700, -50])])).toBe('M590 10l0 0 10 -10');
});

test('an untouched pad has no signature', () => {
  expect(encodeSignature([])).toBeNull();
});

test.for([
  ['one stroke of 20,000 points', 1, 20_000],
  ['2,000 strokes', 2000, 10],
] as const)('%s still gives a valid signature', ([, strokeCount, pointCount]) => {
  const stroke = Array.from({ length: pointCount }, (_point, index) => ({
    x: 300 + 280 * Math.sin(index / 9),
    y: 150 + 140 * Math.cos(index / 13),
  }));
  const signature = encodeSignature(Array(strokeCount).fill(stroke));
  expect(signatureField.safeParse(signature).success).toBe(true);
});

test('markup is not a signature', () => {
  expect(signatureField.safeParse('M0 0"/><script>').success).toBe(false);
});
