import { collectionFieldsSchema } from '@courier/domain/cash/collection-fields';
import { PAYMENT_METHODS, type LedgerEntry } from '@courier/domain/cash/ledger-entry';
import { listClaims } from '@courier/domain/cash/receipt-entries';
import type { ReceiptAccount } from '@courier/domain/cash/settlement';
import { isPermitted } from '@courier/domain/permissions/permissions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useFormatters } from '../../../i18n/formatters-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { CommandDialog } from '../../../ui/command-dialog';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { useManagesBranch } from '../../users/supervisor-only';
import { MethodField } from '../method-field';
import { useCashHolders } from '../use-cash-holders';
import type { CorrectionParams } from './correction-screen';
import { ACCOUNT_LABELS, AccountBadge } from './receipt-money-rows';

interface AccountProps {
  receipt: Receipt;
  account: ReceiptAccount;
  /** All the receipt's entries on this phone. */
  entries: LedgerEntry[];
}

export function CorrectionButton({
  label,
  params,
}: {
  label?: string;
  params: CorrectionParams;
}): ReactNode {
  const { t } = useLingui();
  if (!useManagesBranch()) return null;
  return (
    <Button
      label={label ?? t`Add a correction`}
      variant="tonal"
      size="compact"
      onPress={() => router.navigate({ pathname: '/cash/correction', params })}
    />
  );
}

/** Each button opens a correction that would settle the account. */
function CorrectionButtons({ receipt, account, entries }: AccountProps): ReactNode {
  const { t } = useLingui();
  const { getName } = useCashHolders();
  const { paidAt, dueAmount, paidAmount } = account;
  const reference = { receiptId: receipt.id, receiptNumber: receipt.number, paidAt };
  const claims = listClaims(entries);

  if (account.isDisputed) {
    return claims.map((claim) => {
      const name = getName(claim.userId);
      const params = { ...reference, ...claim, amount: String(-claim.amount), isDisputed: 'true' };
      return (
        <CorrectionButton
          key={claim.userId}
          label={t`${name} did not collect it`}
          params={params}
        />
      );
    });
  }
  const payment =
    paidAt === 'door'
      ? claims[0]
      : entries.filter(({ purpose }) => purpose === 'origin_shipping').at(-1);
  return (
    <CorrectionButton
      params={{
        ...reference,
        userId: payment?.userId ?? receipt.holderId ?? '',
        method: payment?.method,
        amount: String(dueAmount - paidAmount),
      }}
    />
  );
}

/** Takes or gives back the difference that a refused edit or cancellation left with the sender. */
function SenderPaymentButton({ receipt, account }: Omit<AccountProps, 'entries'>): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { formatMoney } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const owedAmount = account.dueAmount - account.paidAmount;
  if (owedAmount === 0 || !isPermitted(actor, 'changeReceipt', receipt)) return null;
  const amount = formatMoney(Math.abs(owedAmount));
  const label = owedAmount > 0 ? t`Take ${amount}` : t`Give back ${amount}`;
  const reference = { receiptId: receipt.id, receiptNumber: receipt.number };
  return (
    <>
      <Button label={label} size="compact" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CommandDialog
          title={label}
          confirmLabel={t`Save`}
          schema={collectionFieldsSchema.pick({ method: true })}
          initialValues={{ method: 'cash' }}
          buildRequest={({ method }, { createId }) => ({
            name: 'cash.recordPayment',
            input: { ...reference, entryId: createId(), amount: owedAmount, method },
          })}
          onClose={() => setIsOpen(false)}
        >
          <MethodField methods={PAYMENT_METHODS} />
        </CommandDialog>
      )}
    </>
  );
}

export function AccountCard({ receipt, account, entries }: AccountProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const managesBranch = useManagesBranch();
  const { paidAt, dueAmount, paidAmount } = account;
  return (
    <Card title={t(ACCOUNT_LABELS[paidAt])} trailing={<AccountBadge account={account} />}>
      {account.isDisputed && (
        <Text tone="problem">{t`Two people say that they collected this money.`}</Text>
      )}
      <ValueRow label={t`Due`} value={formatMoney(dueAmount)} />
      <ValueRow label={t`Paid`} value={formatMoney(paidAmount)} />
      <ValueRow label={t`Difference`} value={formatMoney(paidAmount - dueAmount)} isTotal />
      {paidAt === 'origin' && <SenderPaymentButton receipt={receipt} account={account} />}
      {managesBranch ? (
        <CorrectionButtons receipt={receipt} account={account} entries={entries} />
      ) : (
        <Text variant="detail">{t`A supervisor can add a correction.`}</Text>
      )}
    </Card>
  );
}
