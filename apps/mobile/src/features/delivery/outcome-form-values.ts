import type { CollectionValues } from '../cash/collection-card';
import type { PhotoDraft } from '@courier/client/photos/upload-queue';
import type { OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import type { FailReason, Relation } from '@courier/domain/status/status-event';

export interface OutcomeFormValues {
  kind: OutcomeKind;
  /** The selected parcels. There is always at least one. */
  receiptIds: string[];
  recipientReceivedBy: string;
  relation: Relation | null;
  failReason: FailReason | null;
  note: string;
  photos: PhotoDraft[];
  signature: string | null;
  collection: CollectionValues;
}

export function createInitialValues(
  kind: OutcomeKind,
  receiptIds: string[],
  recipientName: string,
  collectorId: string,
): OutcomeFormValues {
  return {
    kind,
    receiptIds,
    recipientReceivedBy: recipientName,
    relation: null,
    failReason: null,
    note: '',
    photos: [],
    signature: null,
    collection: { collectorId, method: null, amount: '' },
  };
}
