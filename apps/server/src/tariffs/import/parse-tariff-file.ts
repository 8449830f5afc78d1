import type { Branch } from '@courier/domain/branches/branch';
import { matchCities } from '@courier/domain/cities/city-matching';
import { refuse, type Refused } from '@courier/domain/refusals/refusal';
import {
  hasRequiredColumns,
  type ParsedTariffFile,
} from '@courier/domain/tariffs/parsed-tariff-file';
import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { PreviewOptions } from '@courier/domain/tariffs/tariff-requests';
import { LIMITS } from '@courier/domain/validation/limits';
import { detectColumns, findService } from './detect-columns';
import { findTable } from './find-table';
import { listDestinations } from './list-destinations';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { getColumnLetter, type Sheet } from './sheet';

const ZIP_SIGNATURE = '504b';

/** The first two bytes of an XLS or encrypted workbook, a PDF, a PNG, a JPEG and UTF-16 text. */
const UNSUPPORTED_SIGNATURES = ['d0cf', '2550', '8950', 'ffd8', 'fffe', 'feff'];

export interface ImportTarget {
  branch: Branch;
  currentTariffs: Tariff[];
}

export type ParseResult = { ok: true; file: ParsedTariffFile } | Refused;

async function readSheets(bytes: Buffer): Promise<{ ok: true; sheets: Sheet[] } | Refused> {
  if (bytes.length > LIMITS.importFileBytes) return refuse('import_file_too_large');
  const signature = bytes.toString('hex', 0, 2);
  if (UNSUPPORTED_SIGNATURES.includes(signature)) return refuse('import_unreadable');
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : readCsv(bytes);
}

function isWithinColumnLimit({ rows }: Sheet): boolean {
  return rows.every((row) =>
    row.cells.slice(LIMITS.importColumnCount).every((cell) => cell === ''),
  );
}

function findDefaultSheetIndex(sheets: Sheet[]): number {
  const index = sheets.findIndex(
    (sheet) => isWithinColumnLimit(sheet) && findTable(sheet.rows).header !== undefined,
  );
  return index === -1 ? sheets.findIndex(({ rows }) => rows.length > 0) : index;
}

function namesBranch(text: string, branch: Branch): boolean {
  return (
    [branch.code, branch.name].some((name) => name.toLowerCase() === text.toLowerCase()) ||
    matchCities(text).some((city) => city.name === branch.city)
  );
}

/** Reads a CSV or XLSX price list. It decides nothing that is ambiguous and writes nothing. */
export async function parseTariffFile(
  bytes: Buffer,
  { branch, currentTariffs }: ImportTarget,
  options: PreviewOptions = {},
): Promise<ParseResult> {
  const result = await readSheets(bytes);
  if (!result.ok) return result;
  const { sheets } = result;
  const sheetIndex = options.sheetIndex ?? findDefaultSheetIndex(sheets);
  const sheet = sheets[sheetIndex];
  if (!sheet) return refuse('import_empty');
  if (!isWithinColumnLimit(sheet)) return refuse('import_too_many_columns');

  const table = findTable(sheet.rows);
  if (table.rows.length === 0) return refuse('import_empty');
  if (table.rows.length > LIMITS.importRowCount) return refuse('import_too_many_rows');

  const mapping = options.mapping ?? detectColumns(table.columns);
  const { destinations, problems } = hasRequiredColumns(mapping)
    ? await listDestinations(table, mapping)
    : { destinations: [], problems: [] };
  const origins = new Set(destinations.flatMap(({ origin }) => origin ?? []));

  const file = {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    columns: table.columns.map((column) => ({ ...column, letter: getColumnLetter(column.index) })),
    mapping,
    rowCount: table.rows.length,
    defaultService: findService(sheet.name) ?? 'regular',
    origins: [...origins].map((text) => ({ text, isOwnBranch: namesBranch(text, branch) })),
    destinations,
    problems,
    currentTariffs,
  };
  return { ok: true, file };
}
