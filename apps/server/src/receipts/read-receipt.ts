import type { Branch } from '@courier/domain/branches/branch';
import { parseDocumentNumber } from '@courier/domain/numbers/document-number';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { queryByField, queryByIds } from '@courier/domain/records/record-query';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import DataLoader from 'dataloader';
import type { Database } from '../database/database';
import { findRecord, readRecords } from '../records/read-records';

/** A burst of lookups still spreads over several connections. */
const MAX_BATCH_SIZE = 10;

type ReceiptFinder = (number: string) => Promise<Receipt | undefined>;

export async function readVisibleReceipt(
  database: Database,
  actor: Actor,
  receiptId: string,
): Promise<Receipt> {
  const receipt = await findRecord(database, 'receipt', 'id', receiptId);
  if (!receipt) throw new RefusalError(refuse('receipt_not_found'));
  if (!isVisibleTo(actor, 'receipt', receipt)) throw new RefusalError(refuse('other_branch'));
  return receipt;
}

/** Reads a receipt of any branch by its number as typed. The caller decides how much to reveal. */
export async function readReceiptByNumber(
  database: Database,
  typedNumber: string,
  findReceipt: ReceiptFinder = (number) => findRecord(database, 'receipt', 'number', number),
): Promise<Receipt> {
  const number = parseDocumentNumber(typedNumber);
  if (number.kind !== 'receipt') throw new RefusalError(refuse('number_invalid'));
  const receipt = await findReceipt(number.text);
  if (!receipt) throw new RefusalError(refuse('receipt_not_found'));
  return receipt;
}

/** Returns a finder whose concurrent calls share statements. Nothing is cached. */
export function createBatchedReceiptFinder(database: Database): ReceiptFinder {
  async function findReceipts(numbers: readonly string[]): Promise<(Receipt | undefined)[]> {
    const queries = numbers.map((number) => queryByField('receipt', 'number', number));
    const { receipt: receipts = [] } = await readRecords(database, queries);
    return numbers.map((number) => receipts.find((receipt) => receipt.number === number));
  }
  const loader = new DataLoader(findReceipts, { cache: false, maxBatchSize: MAX_BATCH_SIZE });
  return (number) => loader.load(number);
}

/** Reads the origin of `receipt` and the branches in which its events happened. */
export async function readTimelineBranches(
  database: Database,
  receipt: Receipt,
): Promise<Branch[]> {
  const branchIds = [receipt.originBranchId, ...receipt.events.map(({ branchId }) => branchId)];
  return (await readRecords(database, queryByIds('branch', branchIds))).branch ?? [];
}
