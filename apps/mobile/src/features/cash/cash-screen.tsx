import { queryUnsettledCounts } from '@courier/client/cash/unsettled-money';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { ListCard, Section } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { Screen } from '../../ui/screen';
import { AmountRow } from './amount-row';
import { CashInHandCard } from './cash-in-hand-card';
import { openCashDay } from './closing/use-cash-day';
import { HolderRow } from './holder-rows';
import { useCashHolders, useCountsCash } from './use-cash-holders';

function BranchCash(): ReactNode {
  const { t } = useLingui();
  const { holders } = useCashHolders();
  const totalAmount = holders.reduce((sum, { cashInHand }) => sum + cashInHand, 0);
  return (
    <Section title={t`Cash and closing`}>
      <ListCard>
        <AmountRow
          title={t`Whole branch`}
          amount={totalAmount}
          hasChevron
          onPress={() => openCashDay(null)}
        />
        {holders.map((holder) => (
          <HolderRow key={holder.userId} holder={holder} />
        ))}
      </ListCard>
    </Section>
  );
}

function UnsettledLinks(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const counts = useLiveQuery(queryUnsettledCounts(branch.id));
  const describeCount = (receiptCount = 0): string | undefined =>
    receiptCount > 0
      ? t`${plural(receiptCount, { one: '# receipt', other: '# receipts' })}`
      : undefined;
  return (
    <>
      <LinkRow
        icon="scale-unbalanced"
        title={t`Payments to check`}
        detail={describeCount(counts?.differingCount)}
        href="/cash/differences"
      />
      <LinkRow
        icon="cash-refund"
        title={t`COD payouts`}
        detail={describeCount(counts?.awaitingPayoutCount)}
        href="/cash/payouts"
      />
    </>
  );
}

export function CashScreen(): ReactNode {
  const { t } = useLingui();
  const countsCash = useCountsCash();
  return (
    <Screen title={t`Cash`}>
      <CashInHandCard />
      <ListCard>
        {countsCash && <UnsettledLinks />}
        {!countsCash && <LinkRow icon="book-check-outline" title={t`Closing`} href="/cash/day" />}
        <LinkRow icon="hand-coin-outline" title={t`Handovers`} href="/cash/handovers" />
      </ListCard>
      {countsCash && <BranchCash />}
    </Screen>
  );
}
