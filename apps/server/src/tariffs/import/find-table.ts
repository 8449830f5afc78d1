import { matchCities } from '@courier/domain/cities/city-matching';
import { LIMITS } from '@courier/domain/validation/limits';
import { hasSubtitles, scoreHeader, type SheetColumn } from './detect-columns';
import { formatCell, getCellText, HEADER_SEARCH_ROW_COUNT, type SheetRow } from './sheet';

export interface Table {
  /** Undefined when no row is recognized as a header. The user then assigns the columns. */
  header: SheetRow | undefined;
  /** The columns that have a title or a value. */
  columns: SheetColumn[];
  rows: SheetRow[];
}

const listTexts = (row: SheetRow | undefined): string[] =>
  row?.cells.slice(0, LIMITS.importColumnCount).map(formatCell) ?? [];

const AMOUNT = /^(Rp\.? ?)?[1-9][\d.,]{2,}/i;

function hasData(texts: string[]): boolean {
  return texts.some((text) => AMOUNT.test(text) || matchCities(text).length > 0);
}

function findHeaderIndex(rows: SheetRow[]): number {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(listTexts)
    // The data row `Kota Bandung, Reguler, Rp 9.000` has header keywords too.
    .map((texts) => (hasData(texts) ? 0 : scoreHeader(texts)));
  const maxScore = Math.max(0, ...scores);
  return maxScore === 0 ? -1 : scores.indexOf(maxScore);
}

/** Prefixes each title with its group's. A merged group cell has text only in its first column. */
function joinHeaderRows(groupTitles: string[], titles: string[]): string[] {
  let groupTitle = '';
  return Array.from({ length: Math.max(groupTitles.length, titles.length) }, (_, index) => {
    const title = titles[index] ?? '';
    if (groupTitles[index] || title === '') groupTitle = groupTitles[index] ?? '';
    return `${groupTitle} ${title}`.trim();
  });
}

function hasDuplicates(titles: string[]): boolean {
  const nonEmptyTitles = titles.filter(Boolean);
  return new Set(nonEmptyTitles).size < nonEmptyTitles.length;
}

/** A lone cell is a section heading, and a row with a city or an amount is data. */
function isSubheader(texts: string[]): boolean {
  return texts.filter(Boolean).length > 1 && hasSubtitles(texts) && !hasData(texts);
}

function readHeader(rows: SheetRow[], index: number): { titles: string[]; dataIndex: number } {
  if (index === -1) return { titles: [], dataIndex: 0 };
  const titles = listTexts(rows[index]);
  const nextTexts = listTexts(rows[index + 1]);
  if (isSubheader(nextTexts)) {
    return { titles: joinHeaderRows(titles, nextTexts), dataIndex: index + 2 };
  }
  // Repeated titles are told apart by group titles in the row above.
  const groupTitles = hasDuplicates(titles) ? listTexts(rows[index - 1]) : [];
  return { titles: joinHeaderRows(groupTitles, titles), dataIndex: index + 1 };
}

/** Finds the header of one or two rows, below any title rows, and the data rows that follow it. */
export function findTable(sheetRows: SheetRow[]): Table {
  const headerIndex = findHeaderIndex(sheetRows);
  const { titles, dataIndex } = readHeader(sheetRows, headerIndex);
  const rows = sheetRows.slice(dataIndex);
  const maxCellCount = rows.reduce((max, row) => Math.max(max, row.cells.length), titles.length);
  const columnCount = Math.min(maxCellCount, LIMITS.importColumnCount);
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const sampleRow = rows.find((row) => getCellText(row, index) !== '');
    return { index, title: titles[index] ?? '', sampleText: getCellText(sampleRow, index) };
  });
  return {
    header: sheetRows[headerIndex],
    columns: columns.filter(({ title, sampleText }) => title !== '' || sampleText !== ''),
    rows,
  };
}
