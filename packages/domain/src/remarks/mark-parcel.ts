import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { hasDeparted } from '../manifests/manifest';
import {
  adjustTotals,
  exitItem,
  findReceiptLiveItem,
  queryReceiptManifests,
} from '../manifests/membership';
import type { Receipt } from '../receipts/receipt';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import type { RecordBatch } from '../records/record-types';
import { refuse } from '../refusals/refusal';
import { findClosingMark } from '../status/closing-mark';
import { deriveReceiptState } from '../status/receipt-state';
import { getCurrentEvent } from '../status/status-rule';
import { refuseStepFrom } from '../status/transitions';
import { requiredTextField } from '../validation/fields';
import { appendRemark, findPermittedReceipt, remarkTargetSchema } from './append-remark';

const MARK_KINDS = ['damaged', 'lost', 'handed_back'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** Damage is often reported after the delivery. */
export function isMarkable({ status }: Receipt, kind: MarkKind): boolean {
  return status !== 'cancelled' && (status !== 'delivered' || kind === 'damaged');
}

function releaseFromHolder(receipt: Receipt): Receipt {
  if (receipt.holderId === null) return receipt;
  return deriveReceiptState({ ...receipt, broughtBackEventId: getCurrentEvent(receipt).id });
}

/** A departed outbound manifest keeps the parcel, as the record of what was sent. */
function releaseFromManifest(context: CommandContext, receipt: Receipt): RecordBatch {
  const item = findReceiptLiveItem(context.records, receipt.id);
  const manifest = item && context.records.find('manifest', item.manifestId);
  if (!manifest || (manifest.type === 'outbound' && hasDeparted(manifest))) return {};
  return {
    manifest: [adjustTotals(manifest, receipt, -1)],
    manifestItem: [exitItem(context, item, 'removed')],
  };
}

export const markParcel = defineCommand({
  version: 1,
  operation: 'update',
  schema: remarkTargetSchema.extend({ kind: z.enum(MARK_KINDS), text: requiredTextField }),
  listSubjects: listReceiptSubject,
  listReads: ({ records }, { receiptId }) => queryReceiptManifests(records, receiptId),
  run(context, input) {
    const { kind, text } = input;
    const found = findPermittedReceipt(context, input.receiptId, 'markParcel');
    if (!found.ok) return found;
    if (!isMarkable(found.receipt, kind)) return refuseStepFrom(found.receipt.status);
    const receipt = appendRemark(context, found.receipt, input, { kind, text });
    if (kind === 'damaged') return applyChanges({ receipt: [receipt] });

    // The mark does not hold when the parcel has moved since `afterEventId`, or was reinstated later.
    if (!findClosingMark(receipt)) {
      const hasMoved =
        input.afterEventId !== undefined && input.afterEventId !== getCurrentEvent(receipt).id;
      return hasMoved ? refuse('parcel_moved') : applyChanges({ receipt: [receipt] });
    }
    return applyChanges({
      receipt: [releaseFromHolder(receipt)],
      ...releaseFromManifest(context, receipt),
    });
  },
});
