import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import { refuse } from '../refusals/refusal';
import { hasReachedDestination } from '../status/status-rule';
import { appendStep, resolveStep, stepSchema } from '../status/step';
import { refuseStepFrom } from '../status/transitions';
import { optionalTextField } from '../validation/fields';
import { hasDeparted } from './manifest';
import { findOutboundItem } from './manifest-item';
import { exitItem, mergePieces, pieceReportSchema, queryReceiptManifests } from './membership';

/**
 * Records that a parcel, or some of its pieces, reached the destination branch. It names no
 * manifest, so that no concurrent change to one can refuse a parcel that is physically there.
 */
export const scanArrival = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({
    ...pieceReportSchema.shape,
    /** The user's confirmation for a parcel that is on no departed manifest. */
    acceptUnlisted: z.boolean().default(false),
    note: optionalTextField,
  }),
  listSubjects: listReceiptSubject,
  listReads: ({ records }, { receiptId }) => queryReceiptManifests(records, receiptId),
  run(context, input) {
    const step = resolveStep(context, input);
    if (!step.ok) return step;
    const { receipt } = step;
    if (receipt.destinationBranchId !== context.actor.branchId) {
      return refuse('wrong_destination', { destinationCity: receipt.destinationCity });
    }
    const refused = checkPermission(context.actor, 'recordArrival', receipt);
    if (refused) return refused;
    if (step.preceding.status === 'cancelled') return refuse('receipt_cancelled');

    const item = findOutboundItem(context.records.list('manifestItem', 'receiptId', receipt.id));
    const arrivedPieces = mergePieces(receipt, item?.arrivedPieces ?? [], input);
    if (hasReachedDestination(receipt.status)) {
      const isCountChanged = item && arrivedPieces.join() !== item.arrivedPieces.join();
      if (isCountChanged) return applyChanges({ manifestItem: [{ ...item, arrivedPieces }] });
      const { status } = step.preceding;
      const isRepeat =
        step.followsAbsentEvent || status === 'at_destination' || !hasReachedDestination(status);
      return isRepeat ? applyChanges({}) : refuseStepFrom(status);
    }

    const manifest = item && context.records.find('manifest', item.manifestId);
    const isListed =
      receipt.status === 'in_transit' || (manifest !== undefined && hasDeparted(manifest));
    if (!isListed && !input.acceptUnlisted) return refuse('unlisted_arrival');
    const cause = isListed ? null : 'unlisted';
    return applyChanges({
      receipt: [appendStep(context, step, { status: 'at_destination', cause, note: input.note })],
      manifestItem: item
        ? [exitItem(context, { ...item, arrivedPieces }, item.exit ?? 'arrival_scan')]
        : [],
    });
  },
});
