import * as z from 'zod';
import { deriveId } from '../records/derived-id';
import { revisionField, storedTimestamp } from '../records/record-fields';

export const handoverSchema = z.object({
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  /** `disputed`: a second agent also claims to have counted it. The ledger holds both claims. */
  status: z.enum(['declared', 'withdrawn', 'counted', 'disputed']),
  fromUserId: z.string(),
  /** Names are copied, so that the record keeps them after a user leaves the branch. */
  fromUserName: z.string(),
  declaredAmount: z.int(),
  declaredAt: storedTimestamp,
  countedBy: z.string().nullable(),
  countedByName: z.string().nullable(),
  countedAmount: z.int().nullable(),
  /** When it was counted or withdrawn. */
  closedAt: storedTimestamp.nullable(),
});

export type Handover = z.infer<typeof handoverSchema>;

/** The id of the entry by which `counterId` received the cash of a handover. */
export function deriveCountEntryId(handoverId: string, counterId: string): string {
  return deriveId(handoverId, counterId);
}

/** Returns what the count lacks of the declared amount. */
export function getMissingAmount({
  declaredAmount,
  countedAmount,
}: Pick<Handover, 'declaredAmount' | 'countedAmount'>): number {
  return Math.max(0, declaredAmount - (countedAmount ?? declaredAmount));
}
