// What the server read from a tariff file. It holds everything that `planTariffImport` needs, so a
// phone uploads the file once and applies each answer locally.
import * as z from 'zod';
import { SERVICES, tariffSchema } from './tariff';

export const COLUMN_ROLES = [
  'city',
  'service',
  'price',
  'minCharge',
  'eta',
  'expressPrice',
  'expressMinCharge',
  'expressEta',
  'minWeight',
  'cityType',
  'province',
  'origin',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The zero-based column index of each role that the file has. */
const columnMappingSchema = z.partialRecord(z.enum(COLUMN_ROLES), z.int().min(0));
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** Returns `mapping` with `role` at `columnIndex`, or without `role` when that is undefined. */
export function assignColumn(
  mapping: ColumnMapping,
  role: ColumnRole,
  columnIndex: number | undefined,
): ColumnMapping {
  const entries = Object.entries({ ...mapping, [role]: columnIndex });
  return Object.fromEntries(entries.filter(([, index]) => index !== undefined));
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.city !== undefined && (mapping.price ?? mapping.expressPrice) !== undefined;
}

/** The cause of each kind of unreadable cell. The app translates the code. */
export const ROW_PROBLEM_MESSAGES = {
  city_missing: 'the city is empty',
  service_unknown: 'the service is neither Regular nor Express',
  price_missing: 'the row has no price',
  amount_range: 'the amount is a range, not one amount',
  amount_format: 'the amount is not in whole rupiah',
  amount_scaled: 'the column is in thousands or millions, not in whole rupiah',
  amount_too_low: 'the amount is below Rp 100, so its thousands may be missing',
  amount_too_high: 'the amount is above Rp 10 billion',
  weight_format: 'the minimum weight is not a number of kilograms',
  eta_format: 'the delivery time is not a number of days',
  date_cell: 'the spreadsheet converted the cell to a date',
  extra_cells: 'the row has more cells than the header, so a separator is not quoted',
} as const;
export type RowProblemCode = keyof typeof ROW_PROBLEM_MESSAGES;

const rowProblemSchema = z.object({
  code: z.enum(Object.keys(ROW_PROBLEM_MESSAGES) as RowProblemCode[]),
  rowNumber: z.int(),
  columnLetter: z.string(),
  cellText: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

/** One distinct price of a destination. A null field is one that the file does not give. */
const listedPriceSchema = z.object({
  service: z.enum(SERVICES).nullable(),
  pricePerKg: z.int(),
  minCharge: z.int().nullable(),
  etaDays: z.int().nullable(),
  firstRowNumber: z.int(),
  rowCount: z.int(),
});
export type ListedPrice = z.infer<typeof listedPriceSchema>;

/** The rows that share an origin and a destination as the file spells them. */
const listedDestinationSchema = z.object({
  key: z.string(),
  text: z.string(),
  province: z.string().nullable(),
  origin: z.string().nullable(),
  firstRowNumber: z.int(),
  /** One city for a match, several for an ambiguous name, and none for an unknown one. */
  cities: z.array(z.string()),
  suggestions: z.array(z.string()),
  prices: z.array(listedPriceSchema),
});
export type ListedDestination = z.infer<typeof listedDestinationSchema>;

export const parsedTariffFileSchema = z.object({
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  columns: z.array(
    z.object({ index: z.int(), letter: z.string(), title: z.string(), sampleText: z.string() }),
  ),
  mapping: columnMappingSchema,
  rowCount: z.int(),
  /** The service of prices that name none. */
  defaultService: z.enum(SERVICES),
  origins: z.array(z.object({ text: z.string(), isOwnBranch: z.boolean() })),
  destinations: z.array(listedDestinationSchema),
  problems: z.array(rowProblemSchema),
  currentTariffs: z.array(tariffSchema),
});
export type ParsedTariffFile = z.infer<typeof parsedTariffFileSchema>;

/** Merges the prices that have equal amounts. A merged price has the longest delivery time. */
export function mergeListedPrices(prices: readonly ListedPrice[]): ListedPrice[] {
  const pricesByAmounts = new Map<string, ListedPrice>();
  for (const price of prices) {
    const amounts = `${price.service}:${price.pricePerKg}:${price.minCharge}`;
    const merged = pricesByAmounts.get(amounts) ?? { ...price, rowCount: 0 };
    merged.rowCount += price.rowCount;
    if (price.etaDays !== null) merged.etaDays = Math.max(merged.etaDays ?? 0, price.etaDays);
    pricesByAmounts.set(amounts, merged);
  }
  return [...pricesByAmounts.values()];
}
