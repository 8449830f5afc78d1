import { OPEN_HANDOVERS } from '@courier/client/cash/cash-overview';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useSubmit } from '../../../client/use-submit';
import { Screen } from '../../../ui/screen';
import { useManagesBranch } from '../../users/supervisor-only';
import { AmountDialog } from '../handover/amount-dialog';
import { useCashHolders, useCountsCash } from '../use-cash-holders';

interface HolderMenu {
  items: ComponentProps<typeof Screen>['menuItems'];
  dialog: ReactNode;
}

/** The rare actions on one person's cash. On the whole branch, they start from the user's own. */
export function useHolderMenu(holderId: string | null): HolderMenu {
  const { t } = useLingui();
  const { actor, ports } = useAccount();
  const handovers = useLiveQuery(OPEN_HANDOVERS);
  const submit = useSubmit();
  const countsCash = useCountsCash();
  const managesBranch = useManagesBranch();
  const [isReceiving, setIsReceiving] = useState(false);
  const userId = holderId ?? actor.id;
  const { shortage } = useCashHolders().getHolder(userId);
  const openForm = (form: 'deposit' | 'repayment' | 'correction', params = {}): void =>
    router.navigate({ pathname: `/cash/${form}`, params: { userId, ...params } });

  /** Receiving declared cash without its handover would book it twice. */
  function startReceiving(): void {
    const declared = handovers?.find(
      ({ fromUserId, status }) => fromUserId === userId && status === 'declared',
    );
    if (declared) router.navigate(`/cash/handovers/${declared.id}`);
    else setIsReceiving(true);
  }

  async function receiveCash(countedAmount: number): Promise<boolean> {
    const handoverId = ports.createId();
    const result = await submit(() => ({
      name: 'cash.countHandover',
      input: { handoverId, fromUserId: userId, countedAmount, isUndeclared: true },
    }));
    if (result) router.navigate(`/cash/handovers/${handoverId}`);
    return result !== null;
  }

  return {
    items: [
      countsCash &&
        userId !== actor.id && {
          label: t`Receive cash`,
          icon: 'hand-coin-outline',
          onPress: startReceiving,
        },
      managesBranch && {
        label: t`Bank deposit`,
        icon: 'bank-outline',
        onPress: () => openForm('deposit'),
      },
      managesBranch &&
        shortage !== 0 && {
          label: shortage > 0 ? t`Repaid shortage` : t`Refund a repayment`,
          icon: 'cash-plus',
          onPress: () => openForm('repayment', { isRefund: String(shortage < 0) }),
        },
      managesBranch && {
        label: t`Correction`,
        icon: 'pencil-outline',
        onPress: () => openForm('correction'),
      },
    ],
    dialog: isReceiving && (
      <AmountDialog
        title={t`Receive cash`}
        message={t`For when their phone cannot send a handover. If they have already declared this cash, they must withdraw that handover.`}
        fieldLabel={t`Counted amount`}
        onConfirm={receiveCash}
        onDismiss={() => setIsReceiving(false)}
      />
    ),
  };
}
