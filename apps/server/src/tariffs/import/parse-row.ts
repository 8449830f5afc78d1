import { matchCities } from '@courier/domain/cities/city-matching';
import type {
  ColumnMapping,
  ColumnRole,
  ListedPrice,
  RowProblem,
  RowProblemCode,
} from '@courier/domain/tariffs/parsed-tariff-file';
import type { Service } from '@courier/domain/tariffs/tariff';
import { LIMITS } from '@courier/domain/validation/limits';
import { findService, isScaledTitle } from './detect-columns';
import type { Table } from './find-table';
import { parseAmountCell, parseEtaCell, parseWeightCell, type ParsedCell } from './parse-cells';
import { getCell, getCellText, getColumnLetter, type Cell, type SheetRow } from './sheet';

const SUMMARY_LABEL = /^((sub|grand) ?)?(total|jumlah|rata-rata|average)\b/i;

/** The columns that together give one service's price. */
interface PriceColumns {
  price: ColumnRole;
  minCharge: ColumnRole;
  eta: ColumnRole;
  /** Null when the titles name no service. */
  service: Service | null;
}

export interface RowLayout {
  mapping: ColumnMapping;
  header: SheetRow | undefined;
  priceColumns: PriceColumns[];
  scaledColumnIndexes: ReadonlySet<number | undefined>;
}

export interface ParsedRow {
  prices: ListedPrice[];
  problems: RowProblem[];
}

export function createRowLayout({ header, columns }: Table, mapping: ColumnMapping): RowLayout {
  const priceTitle = columns.find(({ index }) => index === mapping.price)?.title ?? '';
  const service = mapping.expressPrice === undefined ? findService(priceTitle) : 'regular';
  const priceColumns: PriceColumns[] = [
    { price: 'price', minCharge: 'minCharge', eta: 'eta', service: service ?? null },
    { price: 'expressPrice', minCharge: 'expressMinCharge', eta: 'expressEta', service: 'express' },
  ];
  return {
    mapping,
    header,
    priceColumns: priceColumns.filter(({ price }) => mapping[price] !== undefined),
    scaledColumnIndexes: new Set(
      columns.filter(({ title }) => isScaledTitle(title)).map(({ index }) => index),
    ),
  };
}

function createProblem(code: RowProblemCode, row: SheetRow, columnIndex = 0): RowProblem {
  return {
    code,
    rowNumber: row.number,
    columnLetter: getColumnLetter(columnIndex),
    cellText: getCellText(row, columnIndex),
  };
}

function parsePrice(row: SheetRow, columns: PriceColumns, layout: RowLayout): ParsedRow {
  const { mapping, scaledColumnIndexes } = layout;
  const problems: RowProblem[] = [];
  const reportProblem = (code: RowProblemCode, role: ColumnRole): null => {
    problems.push(createProblem(code, row, mapping[role]));
    return null;
  };
  const readValue = (role: ColumnRole, parseCell: (cell: Cell) => ParsedCell): number | null => {
    const value = parseCell(getCell(row, mapping[role]));
    const isScaled = scaledColumnIndexes.has(mapping[role]) && value && value !== 'amount_range';
    if (isScaled) return reportProblem('amount_scaled', role);
    return typeof value === 'string' ? reportProblem(value, role) : value;
  };

  const pricePerKg = readValue(columns.price, parseAmountCell);
  // A price of 0, like `-` and `NULL`, marks a service that the destination does not have.
  if (!pricePerKg) return { prices: [], problems };

  const hasServiceCell = columns.price === 'price' && mapping.service !== undefined;
  const service = hasServiceCell
    ? (findService(getCellText(row, mapping.service)) ??
      reportProblem('service_unknown', 'service'))
    : columns.service;
  const minWeightKg = readValue('minWeight', parseWeightCell);
  const minCharge =
    readValue(columns.minCharge, parseAmountCell) ??
    (minWeightKg === null ? null : minWeightKg * pricePerKg);
  if ((minCharge ?? 0) > LIMITS.amountRupiah) reportProblem('amount_too_high', 'minWeight');
  const etaDays = readValue(columns.eta, parseEtaCell);

  const price = {
    service,
    pricePerKg,
    minCharge,
    etaDays,
    firstRowNumber: row.number,
    rowCount: 1,
  };
  return { prices: problems.length === 0 ? [price] : [], problems };
}

/** True for a repeated header, a totals row, a section heading or a footnote. */
function isAnnotation(row: SheetRow, { mapping, header, priceColumns }: RowLayout): boolean {
  const cityText = getCellText(row, mapping.city);
  const label = cityText || String(row.cells.find((cell) => cell !== ''));
  if (SUMMARY_LABEL.test(label)) return true;
  if (cityText !== '' && cityText === getCellText(header, mapping.city)) return true;
  const priceText = priceColumns.map(({ price }) => getCellText(row, mapping[price])).join('');
  if (cityText === '') return !/\d/.test(priceText);
  return priceText === '' && matchCities(cityText).length === 0;
}

/** Reads the prices of a row. A price with an unreadable cell is omitted and reported as a problem. */
export function parseRow(row: SheetRow, layout: RowLayout): ParsedRow {
  const { mapping, header, priceColumns } = layout;
  const rejectRow = (code: RowProblemCode, columnIndex: number | undefined): ParsedRow => ({
    prices: [],
    problems: [createProblem(code, row, columnIndex)],
  });

  if (isAnnotation(row, layout)) return { prices: [], problems: [] };
  // An unquoted `150,000` splits in two and shifts the cells after it.
  if (getCell(row, header?.cells.length) !== '') {
    return rejectRow('extra_cells', header?.cells.length);
  }
  if (getCell(row, mapping.city) === '') return rejectRow('city_missing', mapping.city);

  const results = priceColumns.map((columns) => parsePrice(row, columns, layout));
  const prices = results.flatMap((result) => result.prices);
  // Both services can read one cell, whose problem is reported once.
  const problemsByColumn = new Map(
    results.flatMap((result) => result.problems).map((problem) => [problem.columnLetter, problem]),
  );
  const problems = [...problemsByColumn.values()];
  return prices.length === 0 && problems.length === 0
    ? rejectRow('price_missing', mapping.price ?? mapping.expressPrice)
    : { prices, problems };
}
