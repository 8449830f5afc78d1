import type { Receipt } from '../receipts/receipt';
import { refuse, type Refused } from '../refusals/refusal';
import { checkNotHandedBack } from '../status/closing-mark';
import { isBroughtBack } from '../status/receipt-state';
import type { ReceiptStatus } from '../status/status-event';
import { MAX_ATTEMPTS } from '../status/status-rule';
import { refuseStepFrom } from '../status/transitions';
import { LIMITS } from '../validation/limits';
import type { Manifest, ManifestType } from './manifest';

const LOADABLE_STATUSES: Record<ManifestType, readonly ReceiptStatus[]> = {
  // `in_manifest` and `in_transit` apply to a parcel that an arrived manifest left behind.
  outbound: ['created', 'picked_up', 'at_origin', 'in_manifest', 'in_transit'],
  delivery_run: ['at_destination', 'failed_attempt'],
};

/** Tells whether the status of a receipt that is in no manifest lets it join one of `type`. */
export function isLoadable(type: ManifestType, receipt: Receipt): boolean {
  return (
    LOADABLE_STATUSES[type].includes(receipt.status) ||
    (type === 'delivery_run' && isBroughtBack(receipt))
  );
}

function checkRoute(manifest: Manifest, receipt: Receipt): Refused | undefined {
  const details = { destinationCity: receipt.destinationCity };
  if (receipt.destinationBranchId === null) return refuse('no_destination_branch', details);
  if (receipt.destinationBranchId !== (manifest.destinationBranchId ?? manifest.originBranchId)) {
    return refuse('wrong_destination', details);
  }
  const isFromOtherBranch =
    manifest.type === 'outbound' && receipt.originBranchId !== manifest.originBranchId;
  return isFromOtherBranch ? refuse('other_branch') : undefined;
}

/** Checks whether `manifest` accepts a receipt that is in no manifest. */
export function checkLoading(manifest: Manifest, receipt: Receipt): Refused | undefined {
  const refused = checkRoute(manifest, receipt) ?? checkNotHandedBack(receipt);
  if (refused) return refused;
  if (!isLoadable(manifest.type, receipt)) return refuseStepFrom(receipt.status);
  if (receipt.attempts >= MAX_ATTEMPTS) return refuse('attempts_exhausted');
  if (manifest.receiptCount >= LIMITS.receiptsPerManifest) return refuse('manifest_full');
  return undefined;
}
