import { getClosingId, type Closing, type ReceiptLine } from '@courier/domain/cash/closing';
import { computeDayFigures, type DayFigures } from '@courier/domain/cash/day-figures';
import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { Branch } from '@courier/domain/branches/branch';
import type { ParsedInput } from '@courier/domain/commands/registry';
import { getCurrentEvent } from '@courier/domain/status/status-rule';
import { getDayRange, type TimeRange } from '@courier/domain/time/branch-time';
import type { LiveQuery, SqlReader } from '../database/database';
import { selectCount } from '../database/statements';
import { selectRecords } from '../records/read-records';
import { extractReceiptField } from '../records/receipt-columns';
import { getFirstSortKey } from '../records/receipt-index';

/** One person's or the whole branch's money on one branch-local day. */
export interface CashDay extends DayFigures {
  /** What the figures are computed from, and the input of `cash.closeDay` while the day is open. */
  contents: ParsedInput<'cash.closeDay'>;
  closing: Closing | undefined;
  /** The entries of a closed day that the closing does not include. */
  lateEntries: LedgerEntry[];
  /** The cash of earlier days that the closing did not bring forward, because it synced later. */
  lateOpeningAmount: number;
}

/** Matches every user when its parameter is null. */
const IS_OF_USER = 'userId = coalesce(?, userId)';

/** Works back from the current balance, which includes the entries that the phone no longer holds. */
function selectOpeningBalance(
  reader: SqlReader,
  userId: string | null,
  { start }: TimeRange,
): Promise<number> {
  return selectCount(
    reader,
    `select (select total(data ->> 'cashInHand') from cashBalances where ${IS_OF_USER})
      - (select total(cash) from ledgerTotals where hour >= ? and ${IS_OF_USER}) as count`,
    [userId, start, userId],
  );
}

async function selectCancellations(
  reader: SqlReader,
  branchId: string,
  userId: string | null,
  { start, end }: TimeRange,
): Promise<ReceiptLine[]> {
  const clauses = `where status = 'cancelled' and originBranchId = ?
    and ${extractReceiptField('updatedAt')} >= ? and +sortKey < ?`;
  const receipts = await selectRecords(reader, 'receipt', clauses, [
    branchId,
    start,
    getFirstSortKey(end),
  ]);
  return receipts
    .filter((receipt) => {
      const { at, byUserId } = getCurrentEvent(receipt);
      return at >= start && at < end && byUserId === (userId ?? byUserId);
    })
    .map(({ id, number, totalCost }) => ({ receiptId: id, number, amount: totalCost }));
}

async function selectOverrides(
  reader: SqlReader,
  branchId: string,
  userId: string | null,
  { start, end }: TimeRange,
): Promise<ReceiptLine[]> {
  const clauses = 'where sortKey >= ? and sortKey < ? and originBranchId = ? and costOverridden';
  const receipts = await selectRecords(reader, 'receipt', clauses, [
    getFirstSortKey(start),
    getFirstSortKey(end),
    branchId,
  ]);
  return receipts
    .filter(({ createdBy }) => createdBy === (userId ?? createdBy))
    .map(({ id, number, shippingCost, computedShippingCost }) => ({
      receiptId: id,
      number,
      amount: shippingCost - computedShippingCost,
    }));
}

/** A null `userId` selects the whole branch. */
export function queryCashDay(
  { id: branchId, timeZone }: Branch,
  userId: string | null,
  date: string,
): LiveQuery<CashDay> {
  const range = getDayRange(date, timeZone);
  return {
    tables: ['ledgerEntries', 'cashBalances', 'closings', 'receipts'],
    async run(reader) {
      const closingId = getClosingId({ branchId, userId, date });
      const [entries, [closing], openingBalance, cancellations, overrides] = await Promise.all([
        selectRecords(
          reader,
          'ledgerEntry',
          `where at >= ? and at < ? and ${IS_OF_USER} order by at`,
          [range.start, range.end, userId],
        ),
        selectRecords(reader, 'closing', 'where id = ?', [closingId]),
        selectOpeningBalance(reader, userId, range),
        selectCancellations(reader, branchId, userId, range),
        selectOverrides(reader, branchId, userId, range),
      ]);
      const contents = closing ?? {
        branchId,
        userId,
        date,
        openingBalance,
        entryIds: entries.map(({ id }) => id),
        cancellations,
        overrides,
      };
      const includedIds = new Set(contents.entryIds);
      return {
        ...computeDayFigures(
          contents.openingBalance,
          entries.filter(({ id }) => includedIds.has(id)),
        ),
        contents,
        closing,
        lateEntries: entries.filter(({ id }) => !includedIds.has(id)),
        lateOpeningAmount: openingBalance - contents.openingBalance,
      };
    },
  };
}
