import { expect, test } from 'vitest';
import { createCsv, createWorkbook, planImport } from './price-lists';

const EXPECTED_ROWS = [
  ['Kabupaten Serang', 'regular', 12_500, 0, 4],
  ['Kota Bandung', 'express', 15_000, 20_000, 1],
  ['Kota Bandung', 'regular', 9000, 10_000, 2],
];

const CLEAN_TABLE = [
  ['Destination city', 'Service', 'Price per kg', 'Minimum charge', 'ETA (days)'],
  ['Kota Bandung', 'Regular', 9000, 10_000, 2],
  ['Kota Bandung', 'Express', 15_000, 20_000, 1],
  ['Kabupaten Serang', 'Regular', 12_500, 0, 4],
];

const joinCells = (delimiter) => CLEAN_TABLE.map((row) => row.join(delimiter));

const LAYOUTS = {
  commas: joinCells(','),
  tabs: joinCells('\t'),
  'a byte-order mark and Windows line ends': [`\uFEFF${joinCells(',').join('\r\n')}`],
  'columns in reverse order': CLEAN_TABLE.map((row) => [...row].reverse().join(',')),
  'field names as titles': [
    'destinationCity,service,pricePerKg,minCharge,etaDays',
    ...joinCells(',').slice(1),
  ],
  'field names in capitals': [
    'DESTINATIONCITY,SERVICE,PRICEPERKG,MINCHARGE,ETADAYS',
    ...joinCells(',').slice(1),
  ],
  'semicolons, titles, notes and typed values': [
    'Daftar Tarif Kota, Kabupaten, dan Sekitarnya',
    'Berlaku 1 Maret, 2027',
    '',
    'NO;KOTA TUJUAN ;LAYANAN;Harga/Kg;Biaya Min.;Estimasi',
    ';JAWA BARAT;;;;',
    '1;kota bandung;REG;Rp 9.000,00;Rp10.000,-;1-2 HARI',
    '2;Bandung (Kota);Ekspres;15,000/kg;20 000;1 hari kerja',
    ';;;;;',
    'NO;KOTA TUJUAN ;LAYANAN;Harga/Kg;Biaya Min.;Estimasi',
    '3;KAB.SERANG;reguler;IDR 12,500.00;-;2 s/d 4',
    'Total;;;36.500;;',
    '* Harga belum termasuk asuransi',
  ],
  'a column per service': [
    'kota_kab,eko_tarif,reg_tarif,reg_min,reg_etd,exp_tarif,exp_min,exp_etd',
    'Kota Bandung,7000,9000,10000,1 - 2,15000,20000,1',
    'Kab. Serang,8000,12500,NULL,+ 4,NULL,NULL,-',
  ],
  'service names above subtitles': [
    'Kota / Kabupaten,REGULER,,,EKSPRES,,',
    ',Tarif,Minimum,ETD,Tarif,Minimum,ETD',
    'Kota Bandung,"Rp9,000","Rp10,000",2,"Rp15,000","Rp20,000",1',
    'Kab. Serang,"Rp12,500",,4,-,,',
  ],
  'service names above the header': [
    ',Ekspres,,,Reguler,,',
    'Tujuan,Harga,Min,Hari,Harga,Min,Hari',
    'Kota Bandung,15000,20000,1,9000,10000,2',
    'Kab Serang,0,,,12500,,4',
  ],
  'the city type in its own column': [
    'Provinsi,Tipe,Nama Kota,Jenis,Ongkir,Minimal,Lama Pengiriman',
    'Jawa Barat,Kota,Bandung,Reguler,9000,10000,2',
    ',Kota,Bandung,Ekspres,15000,20000,1',
    'Banten,Kabupaten,Serang,Reguler,12500,,4',
  ],
};

test.each(Object.entries(LAYOUTS))(
  'a CSV file with %s gives the same tariffs',
  async (_, lines) => {
    expect(await planImport(createCsv(...lines))).toMatchObject({
      rows: EXPECTED_ROWS,
      problems: [],
      openQuestionCount: 0,
    });
  },
);

test('a workbook is read from its first sheet that has a price list', async () => {
  const workbook = await createWorkbook({ Sampul: [['PT Contoh']], Harga: CLEAN_TABLE });

  expect(await planImport(workbook)).toMatchObject({ sheetIndex: 1, rows: EXPECTED_ROWS });
});

test('a sheet named after a service gives its prices that service', async () => {
  const header = ['Kota', 'Harga'];
  const workbook = await createWorkbook({
    Reguler: [header, ['Medan', 20_000]],
    Ekspres: [header, ['Medan', 35_000]],
  });

  const { rows } = await planImport(workbook, {}, { sheetIndex: 1 });

  expect(rows).toEqual([['Kota Medan', 'express', 35_000, 0, 0]]);
});

test('floating-point noise in a computed cell is ignored', async () => {
  const workbook = await createWorkbook({
    Tarif: [
      ['Kota', 'Harga'],
      ['Medan', 3300.0000000000005],
    ],
  });

  expect((await planImport(workbook)).rows).toEqual([['Kota Medan', 'regular', 3300, 0, 0]]);
});

test('service names below a merged price title give a column per service', async () => {
  const { rows } = await planImport(
    createCsv('Kota,Tarif,', ',Reguler,Ekspres', 'Medan,6000,9000'),
  );

  expect(rows).toEqual([
    ['Kota Medan', 'express', 9000, 0, 0],
    ['Kota Medan', 'regular', 6000, 0, 0],
  ]);
});

test('a minimum weight becomes a minimum charge', async () => {
  const { rows } = await planImport(createCsv('Tujuan,Tarif,Min (kg)', 'Medan,6000,10 kg'));

  expect(rows).toEqual([['Kota Medan', 'regular', 6000, 60_000, 0]]);
});

test('one of two price columns is never chosen', async () => {
  const csv = createCsv('Kota,Harga Modal,Harga Jual', 'Medan,15000,20000');

  expect((await planImport(csv)).mapping).toEqual({ city: 0 });
});

test('a file without a header is read from its first row once columns are assigned', async () => {
  const csv = createCsv('Medan;20000', 'Batam;25000');

  const { rows } = await planImport(csv, {}, { mapping: { city: 0, price: 1 } });

  expect(rows).toEqual([
    ['Kota Batam', 'regular', 25_000, 0, 0],
    ['Kota Medan', 'regular', 20_000, 0, 0],
  ]);
});
