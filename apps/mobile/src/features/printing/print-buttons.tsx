import type { NamedManifest } from '@courier/client/manifests/manifest-queries';
import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { useDocumentPrinting } from './use-document-printing';

/** Absent while the manifest is open, because people sign for a final list of parcels. */
export function HandoverSheetButton({ manifest }: { manifest: NamedManifest }): ReactNode {
  const { t } = useLingui();
  const { printHandoverSheet } = useDocumentPrinting();
  if (manifest.status === 'open') return null;
  return (
    <IconButton
      label={t`Print handover sheet`}
      icon="printer"
      onPress={() => printHandoverSheet(manifest)}
    />
  );
}

export function PickupLabelsButton({ detail }: { detail: PickupDetail }): ReactNode {
  const { t } = useLingui();
  const { printPickupLabels } = useDocumentPrinting();
  if (detail.receipts.every(({ status }) => status === 'cancelled')) return null;
  return (
    <Button
      label={t`Print all labels`}
      icon="printer"
      variant="tonal"
      size="compact"
      onPress={() => printPickupLabels(detail.pickup)}
    />
  );
}
