// Each parser returns the value, null for a cell that gives none, or the code of its problem.
import type { RowProblemCode } from '@courier/domain/tariffs/parsed-tariff-file';
import { MAX_ETA_DAYS, MIN_PRICE_PER_KG } from '@courier/domain/tariffs/tariff-fields';
import { LIMITS } from '@courier/domain/validation/limits';
import { parseDecimal, parseRupiah } from '@courier/domain/validation/typed-input';
import type { Cell } from './sheet';

export type ParsedCell = number | null | RowProblemCode;

const NO_VALUE = /^(|(Rp\.? ?)?\p{Pd}+|x|null|n\/a|tidak (ada|tersedia))$/iu;
const RANGE_SEPARATOR = String.raw` ?(?:\p{Pd}|~|s[./]?d\.?|sampai|hingga|to) ?`;
const AMOUNT_RANGE = new RegExp(String.raw`\d${RANGE_SEPARATOR}(?:Rp\.? ?)?\d`, 'iu');
const EXPONENT_NOTATION = /^\d(\.\d+)?e\+?\d+$/i;
const DAY_COUNT = new RegExp(
  String.raw`^(?:h ?\+|[+±>~]|\+/?-)? ?(?:\d+${RANGE_SEPARATOR})?(\d+)(?:[.,]0+)? ?\+? ?` +
    String.raw`(?:hari(?: kerja)?|hr|hk|h|(?:working |business )?days?|d)?\.?$`,
  'iu',
);

function parseAmountText(text: string): number {
  return EXPONENT_NOTATION.test(text)
    ? Number(text)
    : parseRupiah(text.replace(/(\/|per) ?(kg|kilo)$/i, ''));
}

export function parseAmountCell(cell: Cell): ParsedCell {
  if (cell instanceof Date) return 'date_cell';
  if (NO_VALUE.test(String(cell))) return null;
  if (AMOUNT_RANGE.test(String(cell))) return 'amount_range';
  const amount = typeof cell === 'number' ? cell : parseAmountText(cell);
  if (!Number.isInteger(amount) || amount < 0) return 'amount_format';
  // A spreadsheet in an English locale reads `9.000` as 9.
  if (amount > 0 && amount < MIN_PRICE_PER_KG) return 'amount_too_low';
  return amount > LIMITS.amountRupiah ? 'amount_too_high' : amount;
}

/** A range such as `2-4 HARI` gives its upper bound. */
export function parseEtaCell(cell: Cell): ParsedCell {
  if (cell instanceof Date) return 'date_cell';
  if (NO_VALUE.test(String(cell))) return null;
  const dayCount = Number(DAY_COUNT.exec(String(cell))?.[1]);
  return dayCount <= MAX_ETA_DAYS ? dayCount : 'eta_format';
}

export function parseWeightCell(cell: Cell): ParsedCell {
  if (NO_VALUE.test(String(cell))) return null;
  const weightKg = parseDecimal(String(cell).replace(/kg$/i, ''));
  return weightKg >= 0 ? Math.ceil(weightKg) : 'weight_format';
}
