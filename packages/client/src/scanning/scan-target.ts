import type { CommandRequest } from '@courier/domain/commands/registry';
import type { FieldWork } from '@courier/domain/pickups/pickup-lookup';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Step } from '@courier/domain/status/step';
import type { Actor } from '@courier/domain/users/user';
import type { Scan } from './scan';

/** What a continuous scanner does with each parcel. Waiting scans store it as JSON. */
export type ScanTarget =
  | { kind: 'load'; manifestId: string }
  | ({ kind: 'pickup' } & FieldWork)
  | { kind: 'arrival' }
  | { kind: 'receive' }
  | { kind: 'takeOut' };

/** Returns JSON with sorted keys, so that equal targets have equal text. */
export function serializeTarget(target: ScanTarget): string {
  return JSON.stringify(target, Object.keys(target).sort());
}

/** A parcel can be taken out only after its arrival, by which time its receipt has synced. */
export function keepsWaitingScans(target: ScanTarget): boolean {
  return target.kind !== 'takeOut';
}

/** Returns the target that applies to `receipt`: receiving a parcel from another branch is its arrival. */
export function resolveTarget(target: ScanTarget, actor: Actor, receipt: Receipt): ScanTarget {
  const isIncoming = receipt.originBranchId !== actor.branchId;
  return target.kind === 'receive' && isIncoming ? { kind: 'arrival' } : target;
}

interface ScannedParcel {
  actor: Actor;
  receipt: Receipt;
  scan: Scan;
  /** Carries the time of the scan. */
  step: Step;
}

/** Returns the commands that record a scan. A repeat has none, or one that changes nothing. */
export function buildScanCommands(
  target: ScanTarget,
  { actor, receipt, scan, step }: ScannedParcel,
): CommandRequest[] {
  const pieces =
    receipt.pieces === 1 ? [1] : scan.pieces.filter((piece) => piece <= receipt.pieces);
  const { removedPieces, acceptUnlisted } = scan;
  switch (target.kind) {
    case 'load':
      return [
        {
          name: 'manifest.addReceipt',
          input: { ...step, manifestId: target.manifestId, pieces, removedPieces },
        },
      ];
    case 'pickup':
      return [{ name: 'pickup.attachReceipt', input: { ...step, ...target } }];
    case 'arrival':
      return [
        {
          name: 'manifest.scanArrival',
          input: { ...step, pieces, removedPieces, acceptUnlisted },
        },
      ];
    case 'receive': {
      const isReceived = receipt.status === 'at_origin' || receipt.status === 'in_manifest';
      return isReceived && receipt.originBranchId === actor.branchId
        ? []
        : [{ name: 'receipt.receive', input: step }];
    }
    case 'takeOut': {
      const { destinationBranchId, destinationCity } = receipt;
      // The command would answer `not_permitted`, which does not tell the courier what is wrong.
      if (destinationBranchId !== actor.branchId)
        throw new RefusalError(refuse('wrong_destination', { destinationCity }));
      const isHeld = receipt.status === 'out_for_delivery' && receipt.holderId === actor.id;
      return isHeld ? [] : [{ name: 'delivery.start', input: step }];
    }
  }
}
