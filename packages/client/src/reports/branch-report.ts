import type { Branch } from '@courier/domain/branches/branch';
import { addDays, getDayRange } from '@courier/domain/time/branch-time';
import type { LiveQuery, SqlReader } from '../database/database';
import { getFirstSortKey } from '../records/receipt-index';

export interface ReportDay {
  date: string;
  /** The receipts written at the branch and not cancelled. */
  parcelCount: number;
  /** The shipping money taken by any method, net of refunds. COD is the senders' and is left out. */
  takings: number;
}

export interface CourierResult {
  userId: string;
  deliveredCount: number;
  attemptCount: number;
}

export interface BranchReport {
  days: ReportDay[];
  couriers: CourierResult[];
}

function selectDays(reader: SqlReader, branch: Branch, dates: string[]): Promise<ReportDay[]> {
  const days = dates.map((date) => {
    const { start, end } = getDayRange(date, branch.timeZone);
    return { date, start, end, startKey: getFirstSortKey(start), endKey: getFirstSortKey(end) };
  });
  return reader.select<ReportDay>(
    `select value ->> 'date' as date,
      (select count(*) from receipts where originBranchId = ? and status <> 'cancelled'
        and sortKey >= value ->> 'startKey' and sortKey < value ->> 'endKey') as parcelCount,
      (select total(shipping) from ledgerTotals
        where hour >= value ->> 'start' and hour < value ->> 'end') as takings
    from json_each(?) order by key`,
    [branch.id, JSON.stringify(days)],
  );
}

function selectCourierResults(
  reader: SqlReader,
  branch: Branch,
  firstDate: string,
): Promise<CourierResult[]> {
  return reader.select<CourierResult>(
    `select userId, sum(deliveredCount) as deliveredCount, sum(attemptCount) as attemptCount
    from attemptTotals where branchId = ? and hour >= ? and attemptTotals.attemptCount > 0
    group by userId order by attemptCount desc, userId`,
    [branch.id, getDayRange(firstDate, branch.timeZone).start],
  );
}

/** Reports the `dayCount` days up to `today`. */
export function queryBranchReport(
  branch: Branch,
  today: string,
  dayCount: number,
): LiveQuery<BranchReport> {
  const firstDate = addDays(today, 1 - dayCount);
  const dates = Array.from({ length: dayCount }, (_value, index) => addDays(firstDate, index));
  return {
    tables: ['receipts', 'ledgerEntries'],
    run: async (reader) => ({
      days: await selectDays(reader, branch, dates),
      couriers: await selectCourierResults(reader, branch, firstDate),
    }),
  };
}
