import type { Branch } from '@courier/domain/branches/branch';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { FINAL_STATUSES } from '@courier/domain/status/receipt-state';
import type { ReceiptStatus } from '@courier/domain/status/status-event';
import { getDayRange } from '@courier/domain/time/branch-time';
import type { LiveQuery } from '../database/database';
import type { SqlValue } from '../ports';
import type { WithSyncState } from '../records/read-records';
import { getFirstSortKey } from '../records/receipt-index';
import { queryRecords } from '../records/record-queries';
import {
  listSpellings,
  matchAllTerms,
  matchAnyPhrase,
  needsTextCheck,
  splitSearchTerms,
} from './search-expression';

export const DIRECTIONS = ['outgoing', 'incoming'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface ReceiptFilter {
  /** Any part of a number, a name or a phone, as typed. */
  searchText?: string;
  status?: ReceiptStatus;
  /** The day of creation (`YYYY-MM-DD`) in the branch's time zone. */
  date?: string;
  direction?: Direction;
}

type Condition = [sql: string, ...parameters: SqlValue[]];

const BRANCH_COLUMNS = { outgoing: 'originBranchId', incoming: 'destinationBranchId' };
const RECEIPT_NUMBER_PREFIX = 'wb';

/** A two-letter name forms a trigram together with the separator before it. */
function matchShortName(terms: string[]): string | undefined {
  const name = terms.find((term) => /^\p{L}{2}$/u.test(term) && term !== RECEIPT_NUMBER_PREFIX);
  return name && matchAnyPhrase([`\n${name}`, ` ${name}`]);
}

function getTextCondition(term: string): Condition {
  const spellings = listSpellings(term);
  return [`(${spellings.map(() => 'instr(receipts.searchText, ?)').join(' or ')})`, ...spellings];
}

/** Text that is too short for the index yields no condition, because it would scan every receipt. */
function listSearchConditions(searchText: string): Condition[] {
  const terms = splitSearchTerms(searchText);
  const expression = matchAllTerms(terms) ?? matchShortName(terms);
  if (!expression) return [];
  return [
    ['receiptSearch match ?', expression],
    ...terms.filter(needsTextCheck).map(getTextCondition),
  ];
}

/** A lost or handed-back parcel keeps its last status, but its row shows the mark instead. */
function getStatusCondition(status: ReceiptStatus): Condition {
  return FINAL_STATUSES.includes(status)
    ? ['status = ?', status]
    : ['status = ? and isOpen', status];
}

/** Yields up to `limit` receipts that match `filter` and are older than `afterId`, newest first. */
export function queryReceiptPage(
  branch: Pick<Branch, 'id' | 'timeZone'>,
  { searchText = '', status, date, direction }: ReceiptFilter,
  { afterId, limit }: { afterId?: string; limit: number },
): LiveQuery<WithSyncState<Receipt>[]> {
  const conditions = listSearchConditions(searchText);
  const isSearch = conditions.length > 0;
  // The search index returns rows without sorting only when its own rowid is the sort column.
  const key = isSearch ? 'receiptSearch.rowid' : 'sortKey';
  if (status) conditions.push(getStatusCondition(status));
  if (direction) conditions.push([`${BRANCH_COLUMNS[direction]} = ?`, branch.id]);
  if (afterId) conditions.push([`${key} < (select sortKey from receipts where id = ?)`, afterId]);
  if (date) {
    const { start, end } = getDayRange(date, branch.timeZone);
    // FTS5 does not seek to a rowid limit that is bound as a float.
    conditions.push([`${key} >= cast(? as integer)`, getFirstSortKey(start)]);
    conditions.push([`${key} < cast(? as integer)`, getFirstSortKey(end)]);
  }

  // The status index rejects a search match without reading its row.
  const index = status ? 'indexed by receiptsByStatus' : '';
  const join = isSearch ? `${index} join receiptSearch on +receiptSearch.rowid = sortKey` : '';
  const predicate = conditions.map(([sql]) => sql).join(' and ') || 'true';
  return queryRecords('receipt', `${join} where ${predicate} order by ${key} desc limit ?`, [
    ...conditions.flatMap(([, ...parameters]) => parameters),
    limit,
  ]);
}
