import { ReadFilter } from '@courier/client/scanning/read-filter';
import { expect, test } from 'vitest';
import { createManualClock } from '../support/clocks';

const NUMBER = 'WBJKT000001237';

function setUpFilter() {
  const clock = createManualClock();
  const filter = new ReadFilter(clock);
  return (delayMs, text) => {
    clock.advance(delayMs);
    return filter.filterText(text);
  };
}

test('the same code is ignored within 2 seconds', () => {
  const readAfter = setUpFilter();
  expect(readAfter(0, NUMBER)).toHaveLength(1);
  expect(readAfter(1999, NUMBER)).toEqual([]);
});

test('the same code is read again after 2 seconds', () => {
  const readAfter = setUpFilter();
  readAfter(0, NUMBER);
  expect(readAfter(2000, NUMBER)).toHaveLength(1);
});

test('a label is ignored for as long as either of its codes stays in view', () => {
  const readAfter = setUpFilter();
  readAfter(0, `${NUMBER}P01`);
  expect(readAfter(1500, NUMBER)).toEqual([]);
  expect(readAfter(1500, NUMBER)).toEqual([]);
  expect(readAfter(1500, `${NUMBER}P01`)).toEqual([]);
});

test('the next piece of the same receipt is read at once', () => {
  const readAfter = setUpFilter();
  readAfter(0, `${NUMBER}P01`);
  expect(readAfter(100, `${NUMBER}P02`)).toMatchObject([
    { code: { piece: 2 }, followsCode128: false },
  ]);
});

test('a QR code is read after the Code128 of its label, because it adds the piece', () => {
  const readAfter = setUpFilter();
  readAfter(0, NUMBER);
  expect(readAfter(100, `${NUMBER}P02`)).toMatchObject([
    { code: { piece: 2 }, followsCode128: true },
  ]);
});

test('two labels in view do not reset each other', () => {
  const readAfter = setUpFilter();
  readAfter(0, NUMBER);
  expect(readAfter(100, 'WBBDO000001237')).toHaveLength(1);
  expect(readAfter(100, NUMBER)).toEqual([]);
});

test('setting the clock back does not block a code', () => {
  const readAfter = setUpFilter();
  readAfter(0, NUMBER);
  expect(readAfter(-3_600_000, NUMBER)).toHaveLength(1);
});
