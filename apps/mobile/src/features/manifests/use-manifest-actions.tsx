import { queryOpenManifests, type NamedManifest } from '@courier/client/manifests/manifest-queries';
import type { HandCount } from '@courier/client/scanning/scan';
import type { ManifestType } from '@courier/domain/manifests/manifest';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import type { DetailActionGroup } from '../receipts/detail/detail-action';
import { PieceCountSheet } from '../scanning/piece-count-sheet';
import { ManifestRow } from './manifest-row';

interface OpenManifestSheetProps {
  receipt: Receipt;
  type: ManifestType;
  onDismiss: () => void;
}

function OpenManifestSheet({ receipt, type, onDismiss }: OpenManifestSheetProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const manifests = useLiveQuery(queryOpenManifests(actor.branchId, type, receipt));
  const { id: receiptId, destinationBranchId, pieces: pieceCount } = receipt;
  if (!manifests) return null;

  async function addToManifest({ id: manifestId, code }: NamedManifest): Promise<void> {
    const result = await submit(({ createStep }) => ({
      name: 'manifest.addReceipt',
      input: { manifestId, ...createStep(receipt) },
    }));
    if (result) showSnackbar(t`Added to ${code}`, { tone: 'success' });
    onDismiss();
  }

  function openManifestForm(): void {
    onDismiss();
    router.navigate({
      pathname: '/manifests/new',
      params: { type, destinationBranchId, receiptId },
    });
  }

  return (
    <Sheet
      title={type === 'outbound' ? t`Add to manifest` : t`Add to delivery run`}
      onDismiss={onDismiss}
    >
      {pieceCount > 1 && (
        <Text variant="detail">{t`All ${pieceCount} pieces will count as loaded.`}</Text>
      )}
      {manifests.length === 0 ? (
        <Text>{t`No open manifest can take this parcel.`}</Text>
      ) : (
        <ListCard>
          {manifests.map((manifest) => (
            <ManifestRow
              key={manifest.id}
              manifest={manifest}
              onPress={() => addToManifest(manifest)}
            />
          ))}
        </ListCard>
      )}
      <Button
        label={t`New manifest`}
        icon="plus"
        variant={manifests.length === 0 ? 'filled' : 'tonal'}
        onPress={openManifestForm}
      />
    </Sheet>
  );
}

/** The manifest actions of the receipt detail. */
export function useManifestActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const submit = useSubmit();
  const [manifestType, setManifestType] = useState<ManifestType | null>(null);
  const [isCounting, setIsCounting] = useState(false);

  async function recordArrival({ pieces }: HandCount): Promise<void> {
    await submit(({ createStep }) => ({
      name: 'manifest.scanArrival',
      input: { ...createStep(receipt), pieces },
    }));
    setIsCounting(false);
  }

  return {
    actions: [
      {
        requires: 'addToManifest',
        placement: 'footer',
        label: t`Add to manifest`,
        icon: 'truck-plus-outline',
        onPress: () => setManifestType('outbound'),
      },
      {
        requires: 'recordArrival',
        placement: 'footer',
        label: t`Record arrival`,
        icon: 'truck-check-outline',
        onPress: () => (receipt.pieces > 1 ? setIsCounting(true) : recordArrival({ pieces: [1] })),
      },
      {
        requires: 'addToDeliveryRun',
        placement: 'body',
        label: t`Add to delivery run`,
        icon: 'playlist-plus',
        onPress: () => setManifestType('delivery_run'),
      },
    ],
    overlay: (
      <>
        {manifestType && (
          <OpenManifestSheet
            receipt={receipt}
            type={manifestType}
            onDismiss={() => setManifestType(null)}
          />
        )}
        {isCounting && (
          <PieceCountSheet
            receipt={receipt}
            onConfirm={recordArrival}
            onDismiss={() => setIsCounting(false)}
          />
        )}
      </>
    ),
  };
}
