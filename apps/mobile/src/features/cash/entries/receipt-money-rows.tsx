import { listReceiptAccounts, type ReceiptAccount } from '@courier/domain/cash/settlement';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useFormatters } from '../../../i18n/formatters-context';
import { Badge } from '../../../ui/badge';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';

interface ReceiptMoneyRowProps {
  receipt: Receipt;
  account: ReceiptAccount;
  title: string;
}

/** Shows what is due and paid at one end of a receipt's route, and opens its entries. */
export function ReceiptMoneyRow({ receipt, account, title }: ReceiptMoneyRowProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const due = formatMoney(account.dueAmount);
  const paid = formatMoney(account.paidAmount);
  return (
    <ListRow
      title={title}
      badge={<AccountBadge account={account} />}
      detail={t`Due ${due} · paid ${paid}`}
      onPress={() => router.navigate(`/cash/receipts/${receipt.id}`)}
    />
  );
}

export function AccountBadge({
  account: { dueAmount, paidAmount, isDisputed },
}: {
  account: ReceiptAccount;
}): ReactNode {
  const { t } = useLingui();
  if (isDisputed) return <Badge label={t`Disputed`} icon="alert-circle-outline" tone="problem" />;
  if (paidAmount === dueAmount)
    return <Badge label={t`Settled`} icon="check-circle" tone="success" />;
  return (
    <Badge
      label={paidAmount < dueAmount ? t`Underpaid` : t`Overpaid`}
      icon="scale-unbalanced"
      tone="waiting"
    />
  );
}

export const ACCOUNT_LABELS: Record<ReceiptAccount['paidAt'], MessageDescriptor> = {
  origin: msg`Paid by the sender`,
  door: msg`Paid by the recipient`,
};

/** The receipt detail's summary of the money that this branch took. */
export function ReceiptMoneyCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const accounts = listReceiptAccounts(receipt, useAccount().branch.id).filter(
    ({ dueAmount, paidAmount }) => dueAmount !== 0 || paidAmount !== 0,
  );
  if (accounts.length === 0) return null;
  return (
    <ListCard>
      {accounts.map((account) => (
        <ReceiptMoneyRow
          key={account.paidAt}
          receipt={receipt}
          account={account}
          title={t(ACCOUNT_LABELS[account.paidAt])}
        />
      ))}
    </ListCard>
  );
}
