import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import { refuse } from '../refusals/refusal';
import { getCurrentEvent } from '../status/status-rule';
import { appendStep, resolveStep, stepSchema, type ResolvedStep } from '../status/step';
import { toTimestamp } from '../time/branch-time';
import { checkLoading } from './loading-rules';
import { getManifestItemId, type ManifestItem } from './manifest-item';
import {
  findPermittedManifest,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';
import {
  adjustTotals,
  findReceiptLiveItem,
  mergePieces,
  pieceReportSchema,
  queryReceiptManifests,
} from './membership';

/** Returns the receipt moved to `in_manifest`, or nothing for a left-behind parcel, which keeps its status. */
function appendOutboundEvents(context: CommandContext, step: ResolvedStep): Receipt[] {
  const { status } = step.receipt;
  if (status === 'in_manifest' || status === 'in_transit') return [];
  if (status === 'at_origin') return [appendStep(context, step, { status: 'in_manifest' })];

  const receivingStep = { ...step, eventId: deriveId(step.eventId, 'at_origin') };
  const receipt = appendStep(context, receivingStep, { status: 'at_origin' });
  const at = toTimestamp(Date.parse(step.at) + 1);
  return appendOutboundEvents(context, {
    ...step,
    receipt,
    preceding: getCurrentEvent(receipt),
    at,
  });
}

export const addReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({ ...manifestReferenceSchema.shape, ...pieceReportSchema.shape }),
  listSubjects: listManifestSubjects,
  listReads: ({ records }, { receiptId }) => queryReceiptManifests(records, receiptId),
  run(context, input) {
    const found = findPermittedManifest(context, input.manifestId, 'buildManifest');
    if (!found.ok) return found;
    const { manifest } = found;
    // Membership is exclusive, so an add is checked against the current status, not `afterEventId`.
    const step = resolveStep(context, { ...input, afterEventId: undefined });
    if (!step.ok) return step;
    const { receipt } = step;

    const liveItem = findReceiptLiveItem(context.records, receipt.id);
    if (liveItem?.manifestId === manifest.id) {
      const loadedPieces = mergePieces(receipt, liveItem.loadedPieces, input);
      const isRepeat = loadedPieces.join() === liveItem.loadedPieces.join();
      return applyChanges(isRepeat ? {} : { manifestItem: [{ ...liveItem, loadedPieces }] });
    }
    // An item that left by an outcome or an arrival scan is still in the totals.
    const itemId = getManifestItemId(manifest.id, receipt.id);
    const formerItem = context.records.find('manifestItem', itemId);
    const isCounted = formerItem !== undefined && formerItem.exit !== 'removed';
    if (manifest.status !== 'open')
      return isCounted ? applyChanges({}) : refuse('manifest_not_open');
    const otherManifest = liveItem && context.records.find('manifest', liveItem.manifestId);
    if (otherManifest?.originBranchId === manifest.originBranchId) {
      return refuse('in_other_manifest', { manifestCode: otherManifest.code });
    }
    const refused = checkLoading(manifest, receipt);
    if (refused) return refused;

    const item: ManifestItem = {
      id: itemId,
      revision: 0,
      manifestId: manifest.id,
      receiptId: receipt.id,
      originBranchId: manifest.originBranchId,
      destinationBranchId: manifest.destinationBranchId,
      addedAt: context.at,
      exit: null,
      exitedAt: null,
      pieceCount: receipt.pieces,
      loadedPieces: mergePieces(receipt, [], input),
      arrivedPieces: [],
    };
    return applyChanges({
      manifest: isCounted ? [] : [adjustTotals(manifest, receipt, 1)],
      manifestItem: [item],
      receipt: manifest.type === 'outbound' ? appendOutboundEvents(context, step) : [],
    });
  },
});
