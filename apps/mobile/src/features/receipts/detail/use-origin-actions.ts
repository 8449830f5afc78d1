import { queryRecord } from '@courier/client/records/record-queries';
import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useSubmit } from '../../../client/use-submit';
import type { DetailAction, DetailActionGroup } from './detail-action';

/** Completing a pickup moves all its parcels. Marking them one by one would leave it open. */
function usePickUpAction(receipt: Receipt): Pick<DetailAction, 'label' | 'icon' | 'onPress'> {
  const { t } = useLingui();
  const { actor } = useAccount();
  const submit = useSubmit();
  const pickup = useLiveQuery(receipt.pickupId ? queryRecord('pickup', receipt.pickupId) : null);
  if (pickup && listPickupActions(actor, pickup).includes('complete')) {
    return {
      label: t`Back to the pickup`,
      icon: 'moped',
      onPress: () => router.dismissTo(`/pickups/${pickup.id}`),
    };
  }
  return {
    label: t`Picked up`,
    icon: 'package-up',
    onPress: () =>
      submit(({ createStep }) => ({ name: 'receipt.pickUp', input: createStep(receipt) })),
  };
}

/** The steps by which the origin branch takes a parcel in. */
export function useOriginActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const submit = useSubmit();
  const pickUpAction = usePickUpAction(receipt);
  return {
    actions: [
      {
        requires: 'receive',
        placement: 'footer',
        label: t`Mark received at agent`,
        icon: 'store-check',
        onPress: () =>
          submit(({ createStep }) => ({ name: 'receipt.receive', input: createStep(receipt) })),
      },
      { requires: 'pickUp', placement: 'footer', ...pickUpAction },
    ],
  };
}
