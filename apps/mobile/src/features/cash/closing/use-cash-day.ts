import { queryCashDay, type CashDay } from '@courier/client/cash/cash-day';
import { dateField } from '@courier/domain/validation/fields';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { useCashHolders, useCountsCash } from '../use-cash-holders';

export interface DaySelection {
  /** Null for the whole branch. */
  userId: string | null;
  date: string;
}

export function openCashDay(userId: string | null): void {
  router.navigate({ pathname: '/cash/day', params: userId ? { userId } : {} });
}

/** Loads the day that the route names. A courier always gets their own. */
export function useCashDay(): DaySelection & { day: CashDay | undefined; ownerName: string } {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const { today } = useFormatters();
  const { getName } = useCashHolders();
  const params = useLocalSearchParams<{ userId?: string; date?: string }>();
  const userId = useCountsCash() ? params.userId || null : actor.id;
  const date = dateField.safeParse(params.date).data ?? today;
  const day = useLiveQuery(queryCashDay(branch, userId, date));
  // A changed query keeps its previous result until the new one arrives.
  const isCurrent = day?.contents.date === date && day.contents.userId === userId;
  return {
    userId,
    date,
    day: isCurrent ? day : undefined,
    ownerName: userId ? getName(userId) : t`Whole branch`,
  };
}
