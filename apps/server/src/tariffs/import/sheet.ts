import { LIMITS } from '@courier/domain/validation/limits';
import { normalizeText } from '@courier/domain/validation/typed-input';

/** The header is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A reader stops after this many non-empty rows, which is enough to exceed the row limit. */
export const MAX_READ_ROW_COUNT = LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT + 2;

/** Longer text is cut, which bounds the work per cell. No valid value is this long. */
const MAX_CELL_LENGTH = 100;

/** An empty cell is the empty string. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** The one-based row number that a spreadsheet shows. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** The non-empty rows. */
  rows: SheetRow[];
}

export function createTextCell(text: string): string {
  return normalizeText(text.trim().slice(0, MAX_CELL_LENGTH).normalize('NFKC')).replace(
    /\s+/g,
    ' ',
  );
}

export function hasContent(row: SheetRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

export function getCell(row: SheetRow | undefined, columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? '' : (row?.cells[columnIndex] ?? '');
}

export function formatCell(cell: Cell): string {
  return cell instanceof Date
    ? cell.toLocaleDateString('en-CA', { timeZone: 'UTC' })
    : String(cell);
}

export function getCellText(row: SheetRow | undefined, columnIndex: number | undefined): string {
  return formatCell(getCell(row, columnIndex));
}

/** Returns the spreadsheet name of a zero-based column index: `A`, `Z`, `AA`. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}
