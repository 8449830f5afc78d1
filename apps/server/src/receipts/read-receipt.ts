import type { Branch } from '@courier/domain/branches/branch';
import { parseDocumentNumber } from '@courier/domain/numbers/document-number';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { queryByIds } from '@courier/domain/records/record-query';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import { findRecord, readRecords } from '../records/read-records';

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
): Promise<Receipt> {
  const number = parseDocumentNumber(typedNumber);
  if (number.kind !== 'receipt') throw new RefusalError(refuse('number_invalid'));
  const receipt = await findRecord(database, 'receipt', 'number', number.text);
  if (!receipt) throw new RefusalError(refuse('receipt_not_found'));
  return receipt;
}

/** Reads the origin of `receipt` and the branches in which its events happened. */
export async function readTimelineBranches(
  database: Database,
  receipt: Receipt,
): Promise<Branch[]> {
  const branchIds = [receipt.originBranchId, ...receipt.events.map(({ branchId }) => branchId)];
  return (await readRecords(database, queryByIds('branch', branchIds))).branch ?? [];
}
