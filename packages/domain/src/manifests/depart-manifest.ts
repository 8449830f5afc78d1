import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { queryByField } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { moveParcels, type ParcelResult } from '../status/parcel-list';
import { isBroughtBack } from '../status/receipt-state';
import { appendStep, stepListSchema, type ResolvedStep } from '../status/step';
import { checkTransition } from '../status/transitions';
import { hasDeparted, type Manifest } from './manifest';
import { getManifestItemId } from './manifest-item';
import {
  findPermittedManifest,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';

function departParcel(
  context: CommandContext,
  manifest: Manifest,
  step: ResolvedStep,
): ParcelResult {
  const { receipt } = step;
  const item = context.records.find('manifestItem', getManifestItemId(manifest.id, receipt.id));
  if (!item || item.exit === 'removed') return refuse('not_in_manifest');
  // The parcel left with an earlier departure, and has since arrived or had its outcome.
  if (hasDeparted(manifest) && item.exit !== null) return { ok: true };

  const status = manifest.type === 'outbound' ? 'in_transit' : 'out_for_delivery';
  // A left-behind parcel is already in transit. One taken out since it was loaded stays with its holder.
  if (receipt.status === status && !isBroughtBack(receipt)) return { ok: true };
  return (
    checkTransition(receipt, step.preceding, status) ?? {
      ok: true,
      receipt: appendStep(context, step, { status, holderId: manifest.courierId }),
    }
  );
}

/** A second phone's departure moves only the parcels that the first did not list. */
export const departManifest = defineCommand({
  version: 1,
  operation: 'update',
  skipsParcels: true,
  schema: manifestReferenceSchema.extend({ parcels: stepListSchema }),
  listSubjects: listManifestSubjects,
  // It reads the items outside `parcels` too, so that a replay keeps it after their early arrivals.
  listReads: (_context, { manifestId }) => [queryByField('manifestItem', 'manifestId', manifestId)],
  run(context, { manifestId, parcels }) {
    const found = findPermittedManifest(context, manifestId, 'departManifest');
    if (!found.ok) return found;
    const { manifest } = found;
    if (manifest.status === 'open') return refuse('manifest_not_closed');

    const { receipts, skipped } = moveParcels(context, parcels, (step) =>
      departParcel(context, manifest, step),
    );
    if (hasDeparted(manifest)) return applyChanges({ receipt: receipts }, skipped);
    const departed: Manifest = { ...manifest, status: 'departed', departedAt: context.at };
    return applyChanges({ manifest: [departed], receipt: receipts }, skipped);
  },
});
