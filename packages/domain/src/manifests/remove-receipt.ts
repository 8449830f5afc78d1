import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { appendStep, resolveStep, stepSchema } from '../status/step';
import { getManifestItemId } from './manifest-item';
import {
  findPermittedManifest,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';
import { adjustTotals, exitItem, queryReceiptItems } from './membership';

export const removeReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend(manifestReferenceSchema.shape),
  listSubjects: listManifestSubjects,
  listReads: (_context, { receiptId }) => [queryReceiptItems(receiptId)],
  run(context, input) {
    const found = findPermittedManifest(context, input.manifestId, 'buildManifest');
    if (!found.ok) return found;
    const { manifest } = found;
    const item = context.records.find(
      'manifestItem',
      getManifestItemId(manifest.id, input.receiptId),
    );
    if (item?.exit === 'removed') return applyChanges({});
    if (manifest.status !== 'open') return refuse('manifest_not_open');
    if (item?.exit !== null) return refuse('not_in_manifest');
    const step = resolveStep(context, { ...input, afterEventId: undefined });
    if (!step.ok) return step;

    const writesEvent = step.receipt.status === 'in_manifest';
    return applyChanges({
      manifest: [adjustTotals(manifest, step.receipt, -1)],
      manifestItem: [exitItem(context, item, 'removed')],
      receipt: writesEvent
        ? [appendStep(context, step, { status: 'at_origin', cause: 'removal' })]
        : [],
    });
  },
});
