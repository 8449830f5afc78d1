import type { CommandContext, SkippedParcel } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import type { RecordKey } from '../records/record-types';
import type { Refused } from '../refusals/refusal';
import { resolveStep, type ResolvedStep, type Step } from './step';

/** The fields by which a command's input names one parcel or many. */
export interface ParcelReferences {
  receiptId?: string;
  parcels?: { receiptId: string }[];
}

export function listParcelKeys({ receiptId, parcels = [] }: ParcelReferences): RecordKey[] {
  const receiptIds = receiptId ? [receiptId] : parcels.map((parcel) => parcel.receiptId);
  return receiptIds.map((id) => ({ type: 'receipt', id }));
}

/** `receipt` is absent when the parcel needs no change. */
export type ParcelResult = { ok: true; receipt?: Receipt } | Refused;

/** Runs `moveParcel` for each step. A refused parcel is reported as skipped and fails no other. */
export function moveParcels(
  context: CommandContext,
  steps: readonly Step[],
  moveParcel: (step: ResolvedStep) => ParcelResult,
): { receipts: Receipt[]; skipped: SkippedParcel[] } {
  const receipts: Receipt[] = [];
  const skipped: SkippedParcel[] = [];
  for (const step of steps) {
    const resolved = resolveStep(context, step);
    const result = resolved.ok ? moveParcel(resolved) : resolved;
    if (!result.ok) skipped.push({ receiptId: step.receiptId, refusal: result.refusal });
    else if (result.receipt) receipts.push(result.receipt);
  }
  return { receipts, skipped };
}
