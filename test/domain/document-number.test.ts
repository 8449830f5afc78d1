import { formatDocumentNumber, parseDocumentNumber } from '@courier/domain/numbers/document-number';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const sequences = fc.integer({ min: 1, max: 99_999_999 });

test('sequence 123 of JKT is WBJKT000001237', () => {
  expect(formatDocumentNumber('receipt', 'JKT', 123)).toBe('WBJKT000001237');
});

test('a typed number ignores letter case, spaces and dashes', () => {
  expect(parseDocumentNumber(' wb-jkt 0000 0123–7 ')).toMatchObject({
    kind: 'receipt',
    text: 'WBJKT000001237',
  });
});

test.each([
  ['MFBDO000001237', 'manifest'],
  ['WBJKT000001238', 'mistyped'],
  ['8991002101234', 'unrecognized'],
])('%s is classified as %s', (text, expectedKind) => {
  expect(parseDocumentNumber(text).kind).toBe(expectedKind);
});

test('every formatted number parses back to its sequence', () => {
  fc.assert(
    fc.property(sequences, (sequence) => {
      expect(parseDocumentNumber(formatDocumentNumber('receipt', 'SUB', sequence)).sequence).toBe(
        sequence,
      );
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('the check digit detects every single wrong digit', () => {
  fc.assert(
    fc.property(
      sequences,
      fc.integer({ min: 5, max: 13 }),
      fc.integer({ min: 1, max: 9 }),
      (sequence, index, offset) => {
        const characters = [...formatDocumentNumber('receipt', 'JKT', sequence)];
        characters[index] = String((Number(characters[index]) + offset) % 10);
        expect(parseDocumentNumber(characters.join('')).kind).toBe('mistyped');
      },
    ),
    { seed: 3, numRuns: 2000 },
  );
});
