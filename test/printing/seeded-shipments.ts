import { CITIES } from '@courier/domain/cities/cities';
import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import fc from 'fast-check';
import { TEST_PROFILE } from '../support/test-profile';
import { createShipment } from './shipments';

/** Each entered fragment, and what the paper must show of it apart from spaces. */
const FRAGMENTS = [
  ['Jl. Merdeka No. 7, RT 03/RW 05 ', 'Jl.MerdekaNo.7,RT03/RW05'],
  ['W'.repeat(50), 'W'.repeat(50)],
  ['Blok-C ', 'Blok-C'],
  ['\n\n', ''],
  ['Andrée Müller ', 'AndreeMuller'],
  ['“Ma’ruf”\u00a0–\u00a0', '"Ma\'ruf"-'],
  ['🌹👨‍👩‍👧', ''],
  ['林', 'Lin'],
  ['\x1b@', '@'],
  ['\x1dV\x00', 'V'],
  ['\x1bp\x00\x19\x10\x04\x7f\x9b\r\t', 'p'],
  ['<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['"><img src=x>&amp;</p>', '"><imgsrc=x>&amp;</p>'],
];

/** Text of up to `maxLength` characters. Half of the values have exactly that length. */
function createTextArbitrary(maxLength) {
  const fragments = fc.array(fc.constantFrom(...FRAGMENTS), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  return fc.tuple(fragments, fc.boolean()).map(([parts, isLongest]) => {
    let entered = '';
    let printed = '';
    for (const [enteredPart, printedPart] of parts) {
      if (entered.length + enteredPart.length > maxLength) break;
      entered += enteredPart;
      printed += printedPart;
    }
    const padding = 'M'.repeat(isLongest ? maxLength - entered.length : 0);
    return { entered: entered + padding, printed: printed + padding };
  });
}

const sampleArbitrary = fc.record({
  texts: fc.record({
    senderName: createTextArbitrary(60),
    senderAddress: createTextArbitrary(300),
    recipientName: createTextArbitrary(60),
    recipientAddress: createTextArbitrary(300),
  }),
  fields: fc.record({
    description: createTextArbitrary(500).map(({ entered }) => entered),
    destinationCity: fc.constantFrom(...CITIES.map((city) => city.name)),
    recipientPhone: fc.stringMatching(/^08\d{8,12}$/),
    pieces: fc.integer({ min: 1, max: 50 }),
    codAmount: fc.constantFrom(0, 158_000, 10_000_000_000),
    shippingPayment: fc.constantFrom('cash', 'transfer', 'qris', 'recipient'),
  }),
  branchCode: fc.stringMatching(/^[A-Z]{3}$/),
  sequence: fc.integer({ min: 1, max: 99_999_999 }),
  options: fc.record({ language: fc.constantFrom('id', 'en'), isCopy: fc.boolean() }),
});

export const SEEDED_SHIPMENTS = fc
  .sample(sampleArbitrary, { seed: 4, numRuns: TEST_PROFILE.shipmentCount })
  .map(({ texts, fields, branchCode, sequence, options }) => {
    const number = formatDocumentNumber('receipt', branchCode, sequence);
    const piece = 1 + (sequence % fields.pieces);
    const enteredTexts = Object.entries(texts).map(([field, { entered }]) => [field, entered]);
    return {
      shipment: createShipment({ ...fields, ...Object.fromEntries(enteredTexts), number }),
      piece,
      options,
      texts: Object.values(texts),
      labelCodes: { Code128: number, QRCode: `${number}P${piece < 10 ? '0' : ''}${piece}` },
      receiptCodes: {
        Code128: number,
        QRCode: `https://kurir.example.co.id/track/${number}?key=7c9e6679-7425-40de-944b-e07fc1f90ae7`,
      },
    };
  });
