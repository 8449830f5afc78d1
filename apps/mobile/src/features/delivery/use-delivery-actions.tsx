import { queryHolderChoices } from '@courier/client/delivery/delivery-queries';
import { isPermitted } from '@courier/domain/permissions/permissions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { ROLE_LABELS } from '../../i18n/labels';
import { PickerSheet, type PickerSheetProps } from '../../ui/picker-sheet';
import type { DetailAction, DetailActionGroup } from '../receipts/detail/detail-action';
import { openOutcomeForm } from './open-outcome-form';

function HolderSheet(
  props: Pick<PickerSheetProps<string>, 'value' | 'onSelect' | 'onDismiss'>,
): ReactNode {
  const { t } = useLingui();
  const users = useLiveQuery(queryHolderChoices(useAccount().actor));
  if (!users) return null;
  const choices = users.map(({ id, name, role }) => ({
    value: id,
    label: name,
    detail: t(ROLE_LABELS[role]),
  }));
  return <PickerSheet title={t`Who delivers this parcel?`} choices={choices} {...props} />;
}

/** The actions of the receipt detail from a parcel's arrival at its destination onward. */
export function useDeliveryActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const { actor } = useAccount();
  const submit = useSubmit();
  const [isHolderSheetOpen, setIsHolderSheetOpen] = useState(false);
  const canNameHolder = isPermitted(actor, 'nameHolder', receipt);
  const currentHolderId = receipt.status === 'out_for_delivery' ? receipt.holderId : null;

  async function startDelivery(holderId: string): Promise<void> {
    setIsHolderSheetOpen(false);
    if (holderId === currentHolderId) return;
    await submit(({ createStep }) => ({
      name: 'delivery.start',
      input: { ...createStep(receipt), holderId },
    }));
  }

  const assignHolder = (): unknown =>
    canNameHolder ? setIsHolderSheetOpen(true) : startDelivery(actor.id);

  const actions: Omit<DetailAction, 'placement'>[] = [
    {
      requires: 'deliver',
      label: t`Delivered`,
      icon: 'check',
      onPress: () => openOutcomeForm('delivered', [receipt]),
    },
    {
      requires: 'fail',
      label: t`Failed attempt`,
      icon: 'alert-circle-outline',
      isDestructive: true,
      onPress: () => openOutcomeForm('failed', [receipt]),
    },
    {
      requires: 'return',
      label: t`Return to sender`,
      icon: 'arrow-u-left-top',
      onPress: () => openOutcomeForm('returned', [receipt]),
    },
    {
      requires: 'takeOut',
      label: t({ message: 'Out for delivery', context: 'action' }),
      icon: 'moped',
      onPress: assignHolder,
    },
    {
      requires: 'takeOver',
      label: canNameHolder ? t`Change courier` : t`Take over`,
      icon: 'account-switch-outline',
      onPress: assignHolder,
    },
    {
      requires: 'collectAtCounter',
      label: t`Collected at counter`,
      icon: 'storefront-outline',
      onPress: () => openOutcomeForm('counter', [receipt]),
    },
  ];

  return {
    actions: actions.map((action) => ({ ...action, placement: 'footer' })),
    overlay: isHolderSheetOpen && (
      <HolderSheet
        value={currentHolderId}
        onSelect={startDelivery}
        onDismiss={() => setIsHolderSheetOpen(false)}
      />
    ),
  };
}
