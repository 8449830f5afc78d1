import {
  getSettlement,
  listReceiptAccounts,
  type ReceiptAccount,
} from '@courier/domain/cash/settlement';
import { isPermitted } from '@courier/domain/permissions/permissions';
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
import { AmountRow } from '../amount-row';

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

/** Answers a sender who asks whether their COD has been paid out. */
function PayoutRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const { payoutId, senderPhone, codAmount } = receipt;
  const href = payoutId
    ? `/cash/payouts/${payoutId}`
    : `/cash/payouts/new?senderPhone=${senderPhone}`;
  return (
    <AmountRow
      title={payoutId ? t`COD paid out` : t`COD to pay out`}
      amount={codAmount}
      onPress={() => router.navigate(href)}
    />
  );
}

/** The receipt detail's summary of the money that this branch took. */
export function ReceiptMoneyCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const accounts = listReceiptAccounts(receipt, branch.id).filter(
    ({ dueAmount, paidAmount }) => dueAmount !== 0 || paidAmount !== 0,
  );
  const showsPayout =
    isPermitted(actor, 'payOut', receipt) &&
    (receipt.payoutId !== null || getSettlement(receipt).awaitsPayout);
  if (accounts.length === 0 && !showsPayout) return null;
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
      {showsPayout && <PayoutRow receipt={receipt} />}
    </ListCard>
  );
}
