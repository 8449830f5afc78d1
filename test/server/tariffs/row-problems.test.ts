import { expect, test } from 'vitest';
import { createCsv, createWorkbook, planImport } from './price-lists';

const HEADER = 'Kota,Layanan,Harga,Minimum,Estimasi';

test.each([
  [',Reguler,9000,,', 'city_missing', 'A', ''],
  ['Medan,Kargo,9000,,', 'service_unknown', 'B', 'Kargo'],
  ['Medan,Reguler,,,', 'price_missing', 'C', ''],
  ['Medan,Reguler,9000 - 12000,,', 'amount_range', 'C', '9000 - 12000'],
  ['Medan,Reguler,"12,5",,', 'amount_format', 'C', '12,5'],
  ['Ciputat,Reguler,nego,,', 'amount_format', 'C', 'nego'],
  ['Medan,Reguler,-9000,,', 'amount_format', 'C', '-9000'],
  ['Medan,Reguler,=B2*2,,', 'amount_format', 'C', '=B2*2'],
  ['Medan,Reguler,99,,', 'amount_too_low', 'C', '99'],
  ['Medan,Reguler,9000,10000000001,', 'amount_too_high', 'D', '10000000001'],
  ['Medan,Reguler,9000,,2 minggu', 'eta_format', 'E', '2 minggu'],
  ['Medan,Reguler,9000,,91', 'eta_format', 'E', '91'],
  ['Medan,Reguler,150,000,0,2', 'extra_cells', 'F', '2'],
])('the row "%s" is left out as %s', async (line, code, columnLetter, cellText) => {
  expect(await planImport(createCsv(HEADER, '', line))).toMatchObject({
    rows: [],
    problems: [{ code, rowNumber: 3, columnLetter, cellText }],
  });
});

test('the lowest and highest valid values are imported', async () => {
  const { rows } = await planImport(createCsv(HEADER, 'Medan,Reguler,100,10000000000,90'));

  expect(rows).toEqual([['Kota Medan', 'regular', 100, 10_000_000_000, 90]]);
});

test('a problem does not affect the other rows', async () => {
  const { rows } = await planImport(createCsv('Kota,Harga', 'Medan,nego', 'Batam,25000'));

  expect(rows).toEqual([['Kota Batam', 'regular', 25_000, 0, 0]]);
});

test('prices in thousands are not read as rupiah', async () => {
  const { problems } = await planImport(createCsv('Kota,Harga (ribuan)', 'Merauke,150'));

  expect(problems).toMatchObject([{ code: 'amount_scaled', cellText: '150' }]);
});

test('a fractional number cell is not read as thousands', async () => {
  const workbook = await createWorkbook({
    Tarif: [
      ['Kota', 'Harga'],
      ['Medan', 9.125],
    ],
  });

  expect((await planImport(workbook)).problems).toMatchObject([{ code: 'amount_format' }]);
});

test('a range that the spreadsheet converted to a date is reported as such', async () => {
  const dateCell = { value: new Date('2027-04-02T00:00:00Z'), format: 'd-mmm' };
  const workbook = await createWorkbook({
    Tarif: [['Kota', 'Harga', 'ETD'], [], ['Medan', 9000, dateCell]],
  });

  expect((await planImport(workbook)).problems).toEqual([
    { code: 'date_cell', rowNumber: 3, columnLetter: 'C', cellText: '2027-04-02' },
  ]);
});
