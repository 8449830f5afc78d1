import * as z from 'zod';
import type { Branch } from '../branches/branch';
import { storedTimestamp } from '../records/record-fields';
import { findClosingMark } from '../status/closing-mark';
import { RECEIPT_STATUSES } from '../status/status-event';
import { listEffectiveEvents } from '../status/status-rule';
import type { Receipt } from './receipt';
import { remarkSchema } from './remark';

/** What a branch other than the origin and the destination may know about a receipt. */
export const receiptSummarySchema = z.object({
  number: z.string(),
  status: z.enum(RECEIPT_STATUSES),
  /** `lost` or `handed_back` while the parcel has that mark, and otherwise absent. */
  mark: remarkSchema.shape.kind.optional(),
  originCity: z.string(),
  destinationCity: z.string(),
  events: z.array(
    z.object({ status: z.enum(RECEIPT_STATUSES), at: storedTimestamp, branchName: z.string() }),
  ),
});

export type ReceiptSummary = z.infer<typeof receiptSummarySchema>;

export function createReceiptSummary(
  receipt: Receipt,
  branches: readonly Branch[],
): ReceiptSummary {
  const findBranch = (id: string): Branch | undefined =>
    branches.find((branch) => branch.id === id);
  return {
    number: receipt.number,
    status: receipt.status,
    mark: findClosingMark(receipt)?.kind,
    originCity: findBranch(receipt.originBranchId)?.city ?? '',
    destinationCity: receipt.destinationCity,
    events: listEffectiveEvents(receipt).map(({ status, at, branchId }) => ({
      status,
      at,
      branchName: findBranch(branchId)?.name ?? '',
    })),
  };
}
