import { readWorkbook } from '@courier/server/tariffs/import/read-workbook';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createCsv, createWorkbook, parseBytes } from './price-lists';

const MEGABYTE = 1024 * 1024;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Kota', 'Harga'];
const ROW = ['Medan', 9000];

async function getOutcome(bytes) {
  const result = await parseBytes(bytes);
  return result.ok ? 'accepted' : result.refusal.code;
}

async function createWorkbookWithRowXml(rowXml) {
  const parts = unzipSync(await createWorkbook({ Tarif: [HEADER, ROW] }));
  const sheetXml = Buffer.from(parts[SHEET_PATH]).toString();
  parts[SHEET_PATH] = Buffer.from(sheetXml.replace('</sheetData>', `${rowXml}</sheetData>`));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

test.each([
  [49, 'accepted'],
  [50, 'import_workbook_too_large'],
])('a workbook with %i MB of padding is %s', async (megabytes, expected) => {
  const workbook = await createWorkbookWithRowXml(
    '<padding/>'.padEnd(1024).repeat(megabytes * 1024),
  );

  expect(await getOutcome(workbook)).toBe(expected);
});

test('a workbook that parses too slowly is refused at the timeout', async () => {
  const workbook = await createWorkbookWithRowXml(' '.repeat(40 * MEGABYTE));

  expect((await readWorkbook(workbook, 200)).refusal.code).toBe('import_workbook_too_large');
});

test.each([
  ['<row r="50000"><c r="CV50000"><v>1</v></c></row>', 'accepted'],
  ['<row r="50001"><c r="CV50001"><v>1</v></c></row>', 'import_workbook_too_large'],
  ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', 'import_workbook_too_large'],
  ['<row r="4000000000"/>', 'import_workbook_too_large'],
  ['<row r="1048576"><c r="XFD1048576" s="0"/></row>', 'accepted'],
])('a workbook that ends with %s is %s', async (rowXml, expected) => {
  expect(await getOutcome(await createWorkbookWithRowXml(rowXml))).toBe(expected);
});

test.each([
  [5 * MEGABYTE, 'accepted'],
  [5 * MEGABYTE + 1, 'import_file_too_large'],
])('a file of %i bytes is %s', async (byteCount, expected) => {
  expect(await getOutcome(Buffer.from(`${HEADER}\n${ROW}\n`.padEnd(byteCount)))).toBe(expected);
});

const ROW_LIMIT_CASES = [
  [20_000, 'accepted'],
  [20_001, 'import_too_many_rows'],
];

test.each(ROW_LIMIT_CASES)('a CSV file with %i data rows is %s', async (rowCount, expected) => {
  const csv = createCsv('Daftar harga', '', HEADER, `${ROW}\n\n`.repeat(rowCount));

  expect(await getOutcome(csv)).toBe(expected);
});

test.each(ROW_LIMIT_CASES)('a workbook with %i data rows is %s', async (rowCount, expected) => {
  const workbook = await createWorkbook({ Tarif: [HEADER, ...Array(rowCount).fill(ROW)] });

  expect(await getOutcome(workbook)).toBe(expected);
});

test('a million empty rows below the data are ignored', async () => {
  expect(await getOutcome(createCsv(HEADER, ROW, ',\r\n'.repeat(1_000_000)))).toBe('accepted');
});

test.each([
  [100_000, 'accepted'],
  [100_001, 'import_too_many_rows'],
])('a CSV file with data in row %i is %s', async (rowNumber, expected) => {
  expect(await getOutcome(createCsv(HEADER + '\n'.repeat(rowNumber - 1) + ROW))).toBe(expected);
});

test.each([
  [256, 'accepted'],
  [257, 'import_too_many_columns'],
])('a file with %i columns is %s', async (columnCount, expected) => {
  const csv = createCsv(HEADER + ',Catatan'.repeat(columnCount - 2), ROW);

  expect(await getOutcome(csv)).toBe(expected);
});

test.each([
  ['an empty file', createCsv(), 'import_empty'],
  ['a header without rows', createCsv(HEADER), 'import_empty'],
  ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
  [
    'another kind of archive',
    Buffer.from(zipSync({ 'a.txt': Buffer.from('a') })),
    'import_unreadable',
  ],
])('%s is refused', async (_, bytes, expected) => {
  expect(await getOutcome(bytes)).toBe(expected);
});

test('an unclosed quote is refused with its row number', async () => {
  const { refusal } = await parseBytes(createCsv(HEADER, ROW, '"Batam,9000', 'Ambon,9000'));

  expect(refusal).toMatchObject({ code: 'import_unclosed_quote', details: { rowNumber: '3' } });
});

test('a truncated workbook is refused as unreadable', async () => {
  const workbook = await createWorkbook({ Tarif: [HEADER, ROW] });

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: workbook.length - 1 }), async (length) => {
      expect(await getOutcome(workbook.subarray(0, length))).toBe('import_unreadable');
    }),
    { seed: 1 },
  );
});

test('a workbook with a damaged byte is read or refused, and never throws', async () => {
  const workbook = await createWorkbook({ Tarif: [HEADER, ROW] });

  await fc.assert(
    fc.asyncProperty(fc.nat(workbook.length - 1), async (index) => {
      const damaged = Buffer.from(workbook);
      damaged[index] ^= 0xff;
      expect(await getOutcome(damaged)).toMatch(/^accepted$|^import_/);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('matching unknown names yields to the event loop', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => [`Desa ${index}`, 9000]);
  let iterationCount = 0;
  let immediate = setImmediate(function countIteration() {
    iterationCount += 1;
    immediate = setImmediate(countIteration);
  });

  await parseBytes(createCsv(HEADER, ...rows));
  clearImmediate(immediate);

  expect(iterationCount).toBeGreaterThanOrEqual(10);
});
