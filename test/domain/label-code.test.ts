import { extractScannedCodes, formatLabelCode } from '@courier/domain/numbers/label-code';
import { expect, test } from 'vitest';

const extractPairs = (text) => extractScannedCodes(text).map((code) => [code.text, code.piece]);

test('a label code is the receipt number, P and a two-digit piece number', () => {
  expect(formatLabelCode('WBJKT000001237', 2)).toBe('WBJKT000001237P02');
});

test.each([
  ['a label code', 'WBJKT000001237P50', 50],
  ['a label code typed with Caps Lock on', 'wbjkt000001237p02\r\n', 2],
  ['a number alone', 'WBJKT000001237', null],
  ['a number with spaces and dashes', ' wb-jkt 0000 0123–7 ', null],
  ['a chat message', 'Resi WBJKT000001237 2 koli ya', null],
  ['piece 0', 'WBJKT000001237P00', null],
])('the number and the piece are read from %s', (_description, text, expectedPiece) => {
  expect(extractPairs(text)).toEqual([['WBJKT000001237', expectedPiece]]);
});

test('scans that arrive without a separator are all read, in order', () => {
  expect(extractPairs('WBJKT000001237P01WBJKT000001229MFBDO000001237WBJKT000001237P02')).toEqual([
    ['WBJKT000001237', 1],
    ['WBJKT000001229', null],
    ['MFBDO000001237', null],
    ['WBJKT000001237', 2],
  ]);
});

test('a wrong check digit is reported as mistyped', () => {
  expect(extractScannedCodes('wbjkt000001238')).toEqual([
    { kind: 'mistyped', text: 'WBJKT000001238' },
  ]);
});

test.each(['8991002101234', 'WBJKT00000123', 'WBJKT0000012371', ''])(
  '"%s" holds no document number',
  (text) => {
    expect(extractScannedCodes(text)).toEqual([]);
  },
);
