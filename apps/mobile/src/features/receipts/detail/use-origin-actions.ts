import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useSubmit } from '../../../client/use-submit';
import type { DetailActionGroup } from './detail-action';

/** The steps by which the origin branch takes a parcel in. */
export function useOriginActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const submit = useSubmit();
  return {
    actions: [
      {
        requires: 'receive',
        placement: 'footer',
        label: t`Mark received`,
        icon: 'store-check',
        onPress: () =>
          submit(({ createStep }) => ({ name: 'receipt.receive', input: createStep(receipt) })),
      },
      {
        requires: 'pickUp',
        placement: 'footer',
        label: t`Picked up`,
        icon: 'package-up',
        onPress: () =>
          submit(({ createStep }) => ({ name: 'receipt.pickUp', input: createStep(receipt) })),
      },
    ],
  };
}
