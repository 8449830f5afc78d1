import type { CashHolder } from '@courier/client/cash/cash-overview';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import { ListCard, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { AmountRow } from './amount-row';
import { openCashDay } from './closing/use-cash-day';
import { useCashHolders } from './use-cash-holders';

export function ShortageLine({ shortage }: { shortage: number }): ReactNode {
  const { t } = useLingui();
  const owedAmount = useFormatters().formatMoney(Math.abs(shortage));
  if (shortage === 0) return null;
  return (
    <Text variant="detail" tone="problem">
      {shortage > 0 ? t`Shortage to repay: ${owedAmount}` : t`Repaid too much: ${owedAmount}`}
    </Text>
  );
}

export function HolderRow({ holder }: { holder: CashHolder }): ReactNode {
  const { t } = useLingui();
  return (
    <AmountRow
      title={holder.name ?? t`Former staff member`}
      amount={holder.cashInHand}
      hasChevron
      onPress={() => openCashDay(holder.userId)}
    >
      <ShortageLine shortage={holder.shortage} />
    </AmountRow>
  );
}

/** Lists the colleagues who hold or owe cash. A courier's phone has no balance but their own. */
export function ColleagueCashSection(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const colleagues = useCashHolders().holders.filter(
    ({ userId, cashInHand, shortage }) =>
      userId !== actor.id && (cashInHand !== 0 || shortage !== 0),
  );
  if (colleagues.length === 0) return null;
  return (
    <Section title={t`Cash held by others`}>
      <ListCard>
        {colleagues.map((holder) => (
          <HolderRow key={holder.userId} holder={holder} />
        ))}
      </ListCard>
    </Section>
  );
}
