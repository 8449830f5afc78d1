import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Grid } from '../../ui/layout';
import { ReasonDialog } from '../../ui/reason-dialog';
import { Screen } from '../../ui/screen';
import { PickupLabelsButton } from '../printing/print-buttons';
import { WaitingScansBanner } from '../scanning/waiting-scans-banner';
import { FailedItemBanner } from '../sync/failed-item-banner';
import { CourierPicker } from './courier-picker';
import { PickupCards } from './pickup-cards';
import { PickupFooter } from './pickup-footer';
import { PickupLoader } from './pickup-loader';
import { PickupReceiptList } from './pickup-receipt-list';
import { usePickupCommands } from './use-pickup-commands';

function AttachButtons({ pickupId }: { pickupId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Grid>
      <Button
        label={t`Create receipt`}
        icon="plus"
        variant="tonal"
        size="compact"
        onPress={() => router.navigate(`/receipts/new?pickupId=${pickupId}`)}
      />
      <Button
        label={t`Scan receipts`}
        icon="barcode-scan"
        variant="tonal"
        size="compact"
        onPress={() => router.navigate(`/pickups/${pickupId}/scan`)}
      />
    </Grid>
  );
}

function PickupDetailScreen({ detail }: { detail: PickupDetail }): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { assignCourier, cancelPickup } = usePickupCommands(detail);
  const [overlay, setOverlay] = useState<'assign' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { pickup } = detail;
  const actions = listPickupActions(actor, pickup);
  const receiptCount = detail.receipts.length;

  return (
    <Screen
      title={t`Pickup`}
      isScrollable={false}
      menuItems={[
        actions.includes('edit') && {
          label: t`Edit pickup`,
          icon: 'pencil-outline',
          onPress: () => router.navigate(`/pickups/${pickup.id}/edit`),
        },
        actions.includes('assign') &&
          pickup.assignedCourierId !== null && {
            label: t`Change courier`,
            icon: 'account-switch-outline',
            onPress: () => setOverlay('assign'),
          },
        actions.includes('cancel') && {
          label: t`Cancel pickup`,
          icon: 'cancel',
          isDestructive: true,
          onPress: () => setOverlay('cancel'),
        },
      ]}
      footer={
        actions.includes('complete') && (
          <PickupFooter detail={detail} onAssign={() => setOverlay('assign')} />
        )
      }
    >
      <PickupReceiptList
        detail={detail}
        header={
          <>
            <FailedItemBanner recordId={pickup.id} />
            <PickupCards pickup={pickup} />
            <Section title={t`Receipts (${receiptCount})`}>
              {actions.includes('attach') && <AttachButtons pickupId={pickup.id} />}
              <WaitingScansBanner target={{ kind: 'pickup', ...createFieldWork(pickup) }} />
              <PickupLabelsButton detail={detail} />
            </Section>
          </>
        }
      />
      {overlay === 'assign' && (
        <CourierPicker
          title={t`Assign courier`}
          value={pickup.assignedCourierId}
          onSelect={(courierId) => assignCourier(courierId).then(closeOverlay)}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'cancel' && (
        <ReasonDialog
          title={t`Cancel this pickup?`}
          message={t`It moves to History. Its receipts are not cancelled.`}
          confirmLabel={t`Cancel pickup`}
          isDestructive
          onConfirm={async (reason) => {
            if (await cancelPickup(reason)) closeOverlay();
          }}
          onDismiss={closeOverlay}
        />
      )}
    </Screen>
  );
}

export function PickupScreen(): ReactNode {
  return <PickupLoader renderPickup={(detail) => <PickupDetailScreen detail={detail} />} />;
}
