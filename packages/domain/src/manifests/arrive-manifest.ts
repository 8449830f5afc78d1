import { applyChanges, defineCommand } from '../commands/command';
import type { Permission } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { queryByField, queryById } from '../records/record-query';
import type { RecordReader } from '../records/working-set';
import { refuse } from '../refusals/refusal';
import { deriveReceiptState } from '../status/receipt-state';
import { getCurrentEvent } from '../status/status-rule';
import type { Manifest } from './manifest';
import type { ManifestItem } from './manifest-item';
import {
  findPermittedManifest,
  listManifestSubjects,
  manifestReferenceSchema,
} from './manifest-lookup';
import { exitItem } from './membership';

export function getArrivalPermission(manifest: Manifest | undefined): Permission {
  return manifest?.type === 'delivery_run' ? 'finishDeliveryRun' : 'recordArrival';
}

function listLiveItems(records: RecordReader, manifestId: string): ManifestItem[] {
  return records
    .list('manifestItem', 'manifestId', manifestId)
    .filter((item) => item.exit === null);
}

/** Takes the untried parcels of a delivery run from its courier, without spending an attempt. */
function bringBackParcels(records: RecordReader, run: Manifest): Receipt[] {
  return listLiveItems(records, run.id).flatMap(({ receiptId }) => {
    const receipt = records.find('receipt', receiptId);
    if (receipt?.status !== 'out_for_delivery' || receipt.holderId !== run.courierId) return [];
    return [deriveReceiptState({ ...receipt, broughtBackEventId: getCurrentEvent(receipt).id })];
  });
}

/** Ends a manifest. Parcels still in it are missing or, on a delivery run, brought back. */
export const arriveManifest = defineCommand({
  version: 1,
  operation: 'update',
  schema: manifestReferenceSchema,
  listSubjects: listManifestSubjects,
  listReads: ({ records }, { manifestId }) => [
    queryByField('manifestItem', 'manifestId', manifestId),
    ...listLiveItems(records, manifestId).map(({ receiptId }) => queryById('receipt', receiptId)),
  ],
  run(context, { manifestId }) {
    const { records } = context;
    const permission = getArrivalPermission(records.find('manifest', manifestId));
    const found = findPermittedManifest(context, manifestId, permission);
    if (!found.ok) return found;
    const { manifest } = found;
    if (manifest.status === 'arrived') return applyChanges({});
    if (manifest.status !== 'departed') return refuse('manifest_not_departed');

    return applyChanges({
      manifest: [{ ...manifest, status: 'arrived', arrivedAt: context.at }],
      manifestItem: listLiveItems(records, manifestId).map((item) =>
        exitItem(context, item, 'manifest_arrived'),
      ),
      receipt: manifest.type === 'delivery_run' ? bringBackParcels(records, manifest) : [],
    });
  },
});
