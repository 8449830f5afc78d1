import { refuse, type Refused } from '@courier/domain/refusals/refusal';
import Papa from 'papaparse';
import { scoreHeader } from './detect-columns';
import {
  createTextCell,
  formatCell,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_READ_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

// The comma is last so that it loses a tie: it also occurs in amounts and titles.
const DELIMITERS = ['\t', ';', '|', ','];

const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/** Bounds the work on a file that consists mostly of empty rows. */
const MAX_ROW_NUMBER = 100_000;

interface CsvRows {
  rows: SheetRow[];
  /** True when parsing stopped at a limit. */
  isTruncated: boolean;
  /** The row at which a quote swallowed the following rows. */
  unclosedQuoteRowNumber?: number;
}

function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRows {
  const result: CsvRows = { rows: [], isTruncated: false };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const row = { number: rowNumber, cells: data.map(createTextCell) };
      if (hasContent(row)) result.rows.push(row);
      if (errors.length > 0) result.unclosedQuoteRowNumber ??= rowNumber;
      result.isTruncated = result.rows.length === maxRowCount || rowNumber > MAX_ROW_NUMBER;
      if (result.isTruncated) parser.abort();
    },
  });
  return result;
}

/** Papa Parse's own detection compares field counts, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows } = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const splitRows = rows.filter((row) => row.cells.length > 1);
    const headerScores = splitRows.map((row) => scoreHeader(row.cells.map(formatCell)));
    return Math.max(0, ...headerScores) * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A spreadsheet can export a million rows of bare delimiters below the data. */
function trimEmptyRows(text: string): string {
  const emptyRowCharacters = new Set([...DELIMITERS, ' ', '\r', '\n']);
  let length = text.length;
  while (emptyRowCharacters.has(text.charAt(length - 1))) length -= 1;
  return text.slice(0, length);
}

export function readCsv(bytes: Uint8Array): { ok: true; sheets: Sheet[] } | Refused {
  const text = trimEmptyRows(new TextDecoder().decode(bytes)).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const { rows, isTruncated, unclosedQuoteRowNumber } = parseRows(
    text,
    delimiter,
    MAX_READ_ROW_COUNT,
  );
  if (isTruncated) return refuse('import_too_many_rows');
  if (unclosedQuoteRowNumber === undefined) return { ok: true, sheets: [{ name: '', rows }] };

  const rowNumber = String(unclosedQuoteRowNumber);
  const { refusal } = refuse('import_unclosed_quote', { rowNumber });
  return { ok: false, refusal: { ...refusal, message: `Row ${rowNumber}: ${refusal.message}` } };
}
