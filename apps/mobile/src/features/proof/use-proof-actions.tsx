import { queryRecord } from '@courier/client/records/record-queries';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { getCurrentEvent } from '@courier/domain/status/status-rule';
import { layOutDeliveryProof } from '@courier/printing/documents/delivery-proof';
import { renderHtml } from '@courier/printing/render/html';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useAccount } from '../../client/use-account';
import { RELATION_LABELS } from '../../i18n/labels';
import { useLanguage } from '../../i18n/language-provider';
import { useServices } from '../../services';
import { ConfirmDialog } from '../../ui/dialog';
import type { DetailActionGroup } from '../receipts/detail/detail-action';

/** The receipt detail's action that shares a delivered parcel's proof as a PDF. */
export function useProofActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const language = useLanguage();
  const { database, photoFiles } = useAccount();
  const { sharing } = useServices();
  // Set while the user decides whether to share a proof that lacks some of its photos.
  const [availablePhotos, setAvailablePhotos] = useState<Uint8Array[] | null>(null);
  const event = getCurrentEvent(receipt);
  if (event.status !== 'delivered') return { actions: [] };

  async function sharePdf(photos: Uint8Array[]): Promise<void> {
    const branch = await database.read(queryRecord('branch', event.branchId));
    if (!branch) throw new Error(`Branch ${event.branchId} is not in the local database.`);
    const courier = await database.read(queryRecord('user', event.byUserId));
    const relationLabel = t(RELATION_LABELS[event.relation ?? 'other']);
    const document = layOutDeliveryProof(
      { receipt, event, branch, relationLabel, courierName: courier?.name ?? null, photos },
      language,
    );
    const { number } = receipt;
    await sharing.sharePdf(t`Proof of delivery ${number}`, renderHtml([document], 'a4'));
  }

  async function shareProof(): Promise<void> {
    const loadedPhotos = await Promise.all(event.photoIds.map((id) => photoFiles.loadBytes(id)));
    const photos = loadedPhotos.filter((jpeg) => jpeg !== null);
    if (photos.length < loadedPhotos.length) setAvailablePhotos(photos);
    else await sharePdf(photos);
  }

  return {
    actions: [
      {
        placement: 'footer',
        label: t`Share proof of delivery`,
        icon: 'share-variant',
        onPress: shareProof,
      },
    ],
    overlay: availablePhotos && (
      <ConfirmDialog
        title={t`Share without all photos?`}
        message={t`A photo has not reached this phone yet. It appears once both phones have synced.`}
        confirmLabel={t`Share anyway`}
        onConfirm={() => {
          setAvailablePhotos(null);
          return sharePdf(availablePhotos);
        }}
        onDismiss={() => setAvailablePhotos(null)}
      />
    ),
  };
}
