import { refuse, type Refused } from '@courier/domain/refusals/refusal';
import { LIMITS } from '@courier/domain/validation/limits';
import { zipSync } from 'fflate';
import { Open } from 'unzipper-esm';
import { parseInWorker } from './parse-in-worker';
import { createTextCell, MAX_READ_ROW_COUNT, hasContent, type Cell, type Sheet } from './sheet';

const PARSE_TIMEOUT_MS = 15_000;

const XML_PART_PATH = /\.xml(\.rels)?$/;
const SHEET_ELEMENT = /<(?:\w+:)?sheet\s/g;
/** Captures the letters and digits of a row's or cell's `r` attribute, and the rest of the tag. */
const REFERENCE_ATTRIBUTE =
  /<(?:\w+:)?(?:row|c)\s[^<]*?\br\s*=\s*["']([^"'<>\d]*)([^"'<>]*)([^<>]*)/g;

/**
 * Inflates the XML parts of an archive, counting the actual bytes because the sizes that an archive
 * declares can be false. Returns null as soon as they exceed `LIMITS.importUnpackedBytes`.
 */
async function unpackXmlParts(bytes: Buffer): Promise<Map<string, Buffer> | null> {
  const { files } = await Open.buffer(bytes);
  const parts = new Map<string, Buffer>();
  let unpackedByteCount = 0;
  for (const file of files.filter(({ path }) => XML_PART_PATH.test(path))) {
    const chunks: Buffer[] = [];
    for await (const chunk of file.stream() as AsyncIterable<Buffer>) {
      unpackedByteCount += chunk.length;
      if (unpackedByteCount > LIMITS.importUnpackedBytes) return null;
      chunks.push(chunk);
    }
    parts.set(file.path, Buffer.concat(chunks));
  }
  return parts;
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/**
 * Counts the cells that read-excel-file allocates for a sheet. It pads the sheet to a rectangle, so
 * one value at XFD1048576 costs 17 billion cells. Returns NaN for a malformed reference.
 */
function countPaddedCells(sheetXml: string): number {
  let formattedRowCount = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits, tagEnd] of sheetXml.matchAll(REFERENCE_ATTRIBUTE)) {
    formattedRowCount = Math.max(formattedRowCount, Number(digits));
    // A self-closing cell has a format and no value, and adds no padding.
    if (!letters || tagEnd?.endsWith('/')) continue;
    rowCount = formattedRowCount;
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return Math.max(formattedRowCount, rowCount * columnCount);
}

function isWithinCellLimit(parts: Map<string, Buffer>): boolean {
  // Sheets can share one part, so every part must fit once for each sheet.
  const sheetCount = parts.get('xl/workbook.xml')?.toString().match(SHEET_ELEMENT)?.length ?? 1;
  return [...parts.values()]
    .filter((part) => part.includes('sheetData'))
    .every((part) => countPaddedCells(part.toString()) * sheetCount <= LIMITS.importCellCount);
}

function convertCell(value: unknown): Cell {
  // Spreadsheets show 15 significant digits, so `=9000*1.1` means 9900 and not 9900.000000000002.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (typeof value === 'string') return createTextCell(value);
  if (typeof value === 'boolean') return String(value);
  return value instanceof Date ? value : '';
}

export async function readWorkbook(
  bytes: Buffer,
  timeoutMs = PARSE_TIMEOUT_MS,
): Promise<{ ok: true; sheets: Sheet[] } | Refused> {
  try {
    const parts = await unpackXmlParts(bytes);
    if (!parts || !isWithinCellLimit(parts)) return refuse('import_workbook_too_large');
    // read-excel-file inflates without a limit, so it receives only the parts checked above.
    const checkedArchive = zipSync(Object.fromEntries(parts), { level: 0 });
    const worksheets = await parseInWorker(checkedArchive, timeoutMs);
    if (!worksheets) return refuse('import_workbook_too_large');
    const sheets = worksheets.map(({ sheet, data }) => ({
      name: createTextCell(sheet),
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(convertCell) }))
        .filter(hasContent)
        .slice(0, MAX_READ_ROW_COUNT),
    }));
    return { ok: true, sheets };
  } catch {
    // The libraries report a damaged archive with plain errors, which cannot be told apart.
    return refuse('import_unreadable');
  }
}
