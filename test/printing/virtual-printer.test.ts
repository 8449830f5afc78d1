import { expect, test } from 'vitest';
import { VirtualPrinter } from '../../dev/printer/virtual-printer';

const toBytes = (text) => Buffer.from(text, 'latin1');

test.each([
  ['a QR command', '\x1d(', 'Unknown command GS ('],
  ['a byte outside ASCII', '\xff', 'Unknown byte 0xff'],
  ['a line of 33 characters', 'x'.repeat(33), 'A line exceeds the paper width'],
  ['a raster of 392 dots', '\x1dv0\x00\x31\x00\x08\x00', 'A raster exceeds the paper width'],
  [
    'a raster of 96 rows',
    '\x1dv0\x00\x01\x00\x60\x00',
    'A raster of 96 rows of 1 bytes is garbled',
  ],
])('the virtual printer rejects %s', (_description, text, expectedFault) => {
  const printer = new VirtualPrinter();
  printer.receive(toBytes(text));
  expect(printer.faults).toEqual([expectedFault]);
});

test('the virtual printer loses bytes that arrive faster than it prints', () => {
  const printer = new VirtualPrinter();
  const lines = toBytes('A line of text here\n'.repeat(150));
  printer.receive(lines);
  printer.receive(lines);
  expect(printer.faults).toEqual(['The receive buffer overflowed and 3000 bytes were lost']);
});
