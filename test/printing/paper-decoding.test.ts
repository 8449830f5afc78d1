import { layOutHandoverSheet } from '@courier/printing/documents/handover-sheet';
import { layOutLabel } from '@courier/printing/documents/label';
import { layOutSenderReceipt } from '@courier/printing/documents/sender-receipt';
import { layOutTestPrint } from '@courier/printing/documents/test-print';
import { describe, expect, test } from 'vitest';
import { getTextByFormat } from './decoder';
import { decodeSheet, printSheet } from './printer-setup';
import { SEEDED_SHIPMENTS } from './seeded-shipments';
import { createHandover, ORIGINAL, SERVER_URL } from './shipments';

const CODE128_MODULE_COUNT = 156;

/** Returns false when the rectangle has a black dot or extends past the sheet. */
function isBlank({ rows }, left, top, right, bottom) {
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) if (rows[y]?.[x] !== 0) return false;
  }
  return true;
}

/** Decoders tolerate a missing quiet zone, so it is checked on the dots. */
function hasQuietZone(sheet, { format, position, version }) {
  const { x: left, y: top } = position.topLeft;
  const { x: right, y: bottom } = position.bottomRight;
  const isQrCode = format === 'QRCode';
  const moduleCount = isQrCode ? 17 + 4 * Number(version) : CODE128_MODULE_COUNT;
  const margin = Math.round((right - left) / moduleCount) * (isQrCode ? 4 : 10);
  const sides = [
    [left - margin, top, left - 1, bottom],
    [right + 1, top, right + margin, bottom],
  ];
  const ends = [
    [left - margin, top - margin, right + margin, top - 1],
    [left - margin, bottom + 1, right + margin, bottom + margin],
  ];
  return [...sides, ...(isQrCode ? ends : [])].every((rectangle) => isBlank(sheet, ...rectangle));
}

async function expectCodes(sheet, expectedCodes) {
  const symbols = await decodeSheet(sheet);
  expect(getTextByFormat(symbols)).toEqual(expectedCodes);
  for (const symbol of symbols) {
    expect(hasQuietZone(sheet, symbol), `quiet zone of ${symbol.text}`).toBe(true);
  }
}

function expectWholeTexts(sheet, texts) {
  const printedText = sheet.lines.join('').replaceAll(' ', '');
  for (const { printed } of texts) expect(printedText).toContain(printed);
}

describe.each([58, 80])('on %d mm paper', { timeout: 180_000 }, (paperMm) => {
  test('seeded labels scan back and show every name and address in full', async () => {
    for (const { shipment, piece, options, texts, labelCodes } of SEEDED_SHIPMENTS) {
      const sheet = await printSheet(layOutLabel(shipment, piece, options), paperMm);
      await expectCodes(sheet, labelCodes);
      expectWholeTexts(sheet, texts);
    }
  });

  test('seeded sender receipts scan back and show every name and address in full', async () => {
    for (const { shipment, options, texts, receiptCodes } of SEEDED_SHIPMENTS) {
      const sheet = await printSheet(layOutSenderReceipt(shipment, SERVER_URL, options), paperMm);
      await expectCodes(sheet, receiptCodes);
      expectWholeTexts(sheet, texts);
    }
  });

  test('a handover sheet scans back to its manifest code', async () => {
    const sheet = await printSheet(layOutHandoverSheet(createHandover(), ORIGINAL), paperMm);
    await expectCodes(sheet, { Code128: 'MFJKT000001237' });
  });

  test('both codes of the test print scan back', async () => {
    const sheet = await printSheet(layOutTestPrint(paperMm, 'id'), paperMm);
    await expectCodes(sheet, { Code128: 'WBTES000000007', QRCode: 'WBTES000000007' });
  });
});
