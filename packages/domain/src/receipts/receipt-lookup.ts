import type { CommandContext } from '../commands/command';
import type { RecordKey } from '../records/record-types';
import { isVisibleTo } from '../records/visibility';
import { refuse, type Refused } from '../refusals/refusal';
import type { Receipt } from './receipt';

export function listReceiptSubject({ receiptId }: { receiptId: string }): [RecordKey] {
  return [{ type: 'receipt', id: receiptId }];
}

export function findVisibleReceipt(
  { actor, records }: CommandContext,
  receiptId: string,
): { ok: true; receipt: Receipt } | Refused {
  const receipt = records.find('receipt', receiptId);
  if (!receipt) return refuse('receipt_not_found');
  return isVisibleTo(actor, 'receipt', receipt) ? { ok: true, receipt } : refuse('other_branch');
}
