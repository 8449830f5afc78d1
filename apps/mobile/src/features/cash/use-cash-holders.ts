import { CASH_HOLDERS, type CashHolder } from '@courier/client/cash/cash-overview';
import { isPermitted } from '@courier/domain/permissions/permissions';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';

interface CashHolders {
  isLoaded: boolean;
  /** The people who are active or whose balance is not zero. */
  holders: CashHolder[];
  getHolder: (userId: string) => Pick<CashHolder, 'cashInHand' | 'shortage'>;
  getName: (userId: string) => string;
}

export function useCashHolders(): CashHolders {
  const { t } = useLingui();
  const allHolders = useLiveQuery(CASH_HOLDERS) ?? [];
  const findHolder = (userId: string): CashHolder | undefined =>
    allHolders.find((holder) => holder.userId === userId);
  const isLoaded = allHolders.length > 0;
  return {
    isLoaded,
    holders: allHolders.filter(
      ({ isActive, cashInHand, shortage }) => isActive || cashInHand !== 0 || shortage !== 0,
    ),
    getHolder: (userId) => findHolder(userId) ?? { cashInHand: 0, shortage: 0 },
    getName: (userId) => findHolder(userId)?.name ?? (isLoaded ? t`Former staff member` : ''),
  };
}

/** True for the users who see and handle the whole branch's cash. */
export function useCountsCash(): boolean {
  const { actor } = useAccount();
  return isPermitted(actor, 'countCash', actor);
}
