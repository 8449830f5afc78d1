import { withOriginPayments } from '@courier/client/cash/with-origin-payments';
import { queryRecord } from '@courier/client/records/record-queries';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../../client/use-account';
import { useSubmit } from '../../../client/use-submit';
import { ReasonDialog } from '../../../ui/reason-dialog';
import type { DetailAction, DetailActionGroup } from './detail-action';

export function useEditingActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const { branch } = useAccount();
  const submit = useSubmit();
  const [isCancelling, setIsCancelling] = useState(false);
  const refund = useFormatters().formatMoney(receipt.paidAtOrigin);
  const pickup = useLiveQuery(receipt.pickupId ? queryRecord('pickup', receipt.pickupId) : null);
  const isInOpenPickup = pickup?.closedAt === null;

  function openNextReceipt(): void {
    const params = isInOpenPickup ? { pickupId: pickup.id } : {};
    router.replace({ pathname: '/receipts/new', params: { ...params, senderOf: receipt.id } });
  }

  async function cancelReceipt(note: string): Promise<void> {
    const result = await submit((scope) =>
      withOriginPayments(scope, {
        name: 'receipt.cancel',
        input: { ...scope.createStep(receipt), note },
      }),
    );
    if (result) setIsCancelling(false);
  }

  const anotherAction: DetailAction = {
    placement: receipt.status === 'created' || isInOpenPickup ? 'body' : 'menu',
    label: t`Another from this sender`,
    icon: 'plus-box-multiple-outline',
    onPress: openNextReceipt,
  };
  return {
    actions: [
      ...(receipt.originBranchId === branch.id ? [anotherAction] : []),
      {
        requires: 'edit',
        placement: 'menu',
        label: t`Edit receipt`,
        icon: 'pencil-outline',
        onPress: () => router.navigate(`/receipts/${receipt.id}/edit`),
      },
      {
        requires: 'cancel',
        placement: 'menu',
        label: t`Cancel receipt`,
        icon: 'cancel',
        isDestructive: true,
        onPress: () => setIsCancelling(true),
      },
    ],
    overlay: isCancelling && (
      <ReasonDialog
        title={t`Cancel this receipt?`}
        message={
          receipt.paidAtOrigin > 0
            ? t`A cancelled receipt cannot be used again. You give ${refund} back to the sender.`
            : t`A cancelled receipt cannot be used again.`
        }
        confirmLabel={t`Cancel receipt`}
        dismissLabel={t`Keep it`}
        isDestructive
        onConfirm={cancelReceipt}
        onDismiss={() => setIsCancelling(false)}
      />
    ),
  };
}
