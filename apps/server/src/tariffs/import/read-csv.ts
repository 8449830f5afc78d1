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

interface CsvRows {
  rows: SheetRow[];
  /** The row at which a quote swallowed the following rows. */
  unclosedQuoteRowNumber?: number;
}

function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRows {
  const result: CsvRows = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const row = { number: rowNumber, cells: data.map(createTextCell) };
      if (hasContent(row)) result.rows.push(row);
      if (errors.length > 0) result.unclosedQuoteRowNumber ??= rowNumber;
      if (result.rows.length === maxRowCount) parser.abort();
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

export function readCsv(bytes: Uint8Array): { ok: true; sheets: Sheet[] } | Refused {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const { rows, unclosedQuoteRowNumber } = parseRows(text, delimiter, MAX_READ_ROW_COUNT);
  if (unclosedQuoteRowNumber === undefined) return { ok: true, sheets: [{ name: '', rows }] };

  const rowNumber = String(unclosedQuoteRowNumber);
  const { refusal } = refuse('import_unclosed_quote', { rowNumber });
  return { ok: false, refusal: { ...refusal, message: `Row ${rowNumber}: ${refusal.message}` } };
}
