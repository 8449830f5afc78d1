import { layOutHandoverSheet } from '@courier/printing/documents/handover-sheet';
import { layOutLabel } from '@courier/printing/documents/label';
import { layOutSenderReceipt } from '@courier/printing/documents/sender-receipt';
import { renderEscPos } from '@courier/printing/render/escpos';
import { describe, expect, test } from 'vitest';
import { printSheet } from './printer-setup';
import { createHandover, createShipment, ORIGINAL, SERVER_URL } from './shipments';

/** Returns the lines of `document` on 58 mm paper, without padding or blank lines. */
async function printLines(document) {
  const { lines } = await printSheet(document);
  return lines.map((line) => line.trim().replace(/ +/g, ' ')).filter((line) => /\w/.test(line));
}

const printLabel = (fields, piece = 1, options = ORIGINAL) =>
  printLines(layOutLabel(createShipment(fields), piece, options));
const printReceipt = (fields, options = ORIGINAL) =>
  printLines(layOutSenderReceipt(createShipment(fields), SERVER_URL, options));

describe('a label', () => {
  test('shows the route, piece, service, weight and both parties', async () => {
    expect(await printLabel({ pieces: 3 }, 2)).toEqual([
      'BDO 2/3',
      'KOTA BANDUNG',
      'REGULAR 3 kg',
      'WBJKT000001237',
      'RECIPIENT 081300000002',
      'Siti Rahayu',
      'Jl. Dago No. 112, Coblong',
      'Kota Bandung 40135',
      'SENDER 081200000001',
      'Budi Santoso',
      'Jl. Sudirman No. 10, Jakarta',
      'From JKT 7 Jan 2027, 09:52 WIB',
    ]);
  });

  test('is printed in Indonesian', async () => {
    expect(await printLabel({}, 1, { language: 'id', isCopy: false })).toEqual(
      expect.arrayContaining(['REGULER 3 kg', 'PENERIMA 081300000002', 'PENGIRIM 081200000001']),
    );
  });

  test('shows the goods and the shipping to collect as one amount', async () => {
    expect(await printLabel({ codAmount: 158_000, shippingPayment: 'recipient' })).toEqual(
      expect.arrayContaining(['COLLECT ON DELIVERY', 'Rp 185,000']),
    );
  });

  test('says that the amount of several pieces is collected once', async () => {
    expect(await printLabel({ codAmount: 158_000, pieces: 3 })).toContain(
      'COLLECT ONCE FOR ALL PIECES',
    );
  });

  test.each([
    ['Kabupaten Bandung', 'KAB. BANDUNG'],
    ['Kota Administrasi Jakarta Selatan', 'JAKARTA SELATAN'],
  ])('shows %s as %s', async (destinationCity, expected) => {
    expect((await printLabel({ destinationCity }))[1]).toBe(expected);
  });

  test('has no branch code while no branch covers the city', async () => {
    const shipment = { ...createShipment(), destinationBranch: null };
    expect((await printLines(layOutLabel(shipment, 1, ORIGINAL)))[0]).toBe('--- 1/1');
  });

  test('shows a corrected address in place of the first one', async () => {
    const lines = await printLabel({ remarks: [{ correctedAddress: 'Jl. Riau No. 5' }] });
    expect(lines.slice(5, 8)).toEqual(['Siti Rahayu', 'Jl. Riau No. 5', 'Kota Bandung 40135']);
  });

  test('of a return receipt says so first', async () => {
    expect((await printLabel({ returnOfReceiptId: 'original-id' }))[0]).toBe('RETURN TO SENDER');
  });

  test('never carries the tracking key', () => {
    const label = layOutLabel(createShipment({ trackingKey: 'secret-key' }), 1, ORIGINAL);
    expect(JSON.stringify(label)).not.toContain('secret-key');
  });

  test('is at most 5,000 bytes at 58 mm, with COD, COPY and two 120-character addresses', () => {
    const address = 'Jl. Ir. H. Juanda No. 112, RT 03/RW 05, '.repeat(3);
    const shipment = createShipment({
      senderAddress: address,
      recipientAddress: address,
      codAmount: 158_000,
    });
    const label = layOutLabel(shipment, 1, { language: 'id', isCopy: true });
    expect(renderEscPos(label, 58).length).toBeLessThanOrEqual(5000);
  });
});

describe('a receipt', () => {
  test('lists the cost lines', async () => {
    expect(await printReceipt({ insuranceCost: 5000, totalCost: 32_000 })).toEqual(
      expect.arrayContaining(['Shipping cost Rp 27,000', 'Insurance Rp 5,000', 'TOTAL Rp 32,000']),
    );
  });

  test('uses Indonesian words and number formats', async () => {
    expect(await printReceipt({}, { language: 'id', isCopy: false })).toEqual(
      expect.arrayContaining(['RESI', 'Berat aktual 2,3 kg', 'Ongkir Rp 27.000', 'Dibayar tunai']),
    );
  });

  test.each([
    ['cash', 'Paid in cash'],
    ['transfer', 'Paid by transfer'],
    ['qris', 'Paid by QRIS'],
    ['recipient', 'To be paid by the recipient'],
  ])('with payment %s says "%s"', async (shippingPayment, expected) => {
    expect(await printReceipt({ shippingPayment })).toContain(expected);
  });

  test('keeps COD outside the total', async () => {
    expect(await printReceipt({ codAmount: 158_000 })).toEqual(
      expect.arrayContaining(['TOTAL Rp 27,000', 'COD for the goods Rp 158,000']),
    );
  });
});

describe('a handover sheet', () => {
  test('lists the parcels, a short count, the totals and who signs', async () => {
    expect(await printLines(layOutHandoverSheet(createHandover(), ORIGINAL))).toEqual(
      expect.arrayContaining([
        'To Bandung',
        'WBJKT000001237 1 pc, 3 kg',
        'WBJKT000001229 2 of 3 pc, 12 kg',
        'Receipts 2',
        'Pieces 3 of 4',
        'Chargeable weight 15 kg',
        'Handed over by',
        'Driver',
        'Received by',
      ]),
    );
  });

  test('of a delivery run shows what the courier collects', async () => {
    expect(await printLines(layOutHandoverSheet(createHandover('delivery_run'), ORIGINAL))).toEqual(
      expect.arrayContaining(['Courier Agus Pratama', 'Total to collect Rp 158,000']),
    );
  });
});

test.each(['en', 'id'])('a reprint starts with COPY in language %s', async (language) => {
  const options = { language, isCopy: true };
  expect((await printLabel({}, 1, options))[0]).toBe('COPY');
  expect((await printReceipt({}, options))[0]).toBe('COPY');
  expect((await printLines(layOutHandoverSheet(createHandover(), options)))[0]).toBe('COPY');
});
