import { queryEntriesOfReceipt } from '@courier/client/cash/unsettled-money';
import { queryRecord } from '@courier/client/records/record-queries';
import { isDoorEntry, sumAmounts, type LedgerEntry } from '@courier/domain/cash/ledger-entry';
import { listReceiptAccounts, type ReceiptAccount } from '@courier/domain/cash/settlement';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { Button } from '../../../ui/button';
import { Card, ListCard, Section } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { ReceiptRow } from '../../receipts/list/receipt-row';
import { useManagesBranch } from '../../users/supervisor-only';
import { MissingRecordScreen } from '../missing-record-screen';
import { EntryRow } from './entry-row';
import type { CorrectionParams } from './entry-screens';
import { ACCOUNT_LABELS, AccountBadge } from './receipt-money-rows';

function CorrectionButton({ params }: { params: CorrectionParams }): ReactNode {
  const { t } = useLingui();
  if (!useManagesBranch())
    return <Text variant="detail">{t`A supervisor can add a correction.`}</Text>;
  return (
    <Button
      label={t`Add a correction`}
      variant="tonal"
      size="compact"
      onPress={() => router.navigate({ pathname: '/cash/correction', params })}
    />
  );
}

function AccountCard({
  receipt,
  account,
}: {
  receipt: Receipt;
  account: ReceiptAccount;
}): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { paidAt, dueAmount, paidAmount } = account;
  const userId = paidAt === 'origin' ? receipt.createdBy : receipt.holderId;
  return (
    <Card title={t(ACCOUNT_LABELS[paidAt])} trailing={<AccountBadge account={account} />}>
      {account.isDisputed && (
        <Text tone="problem">{t`Two people say that they collected this money.`}</Text>
      )}
      <ValueRow label={t`Due`} value={formatMoney(dueAmount)} />
      <ValueRow label={t`Paid`} value={formatMoney(paidAmount)} />
      <ValueRow label={t`Difference`} value={formatMoney(paidAmount - dueAmount)} isTotal />
      <CorrectionButton
        params={{
          receiptId: receipt.id,
          receiptNumber: receipt.number,
          paidAt,
          userId: account.isDisputed ? '' : (userId ?? ''),
          amount: String(dueAmount - paidAmount),
        }}
      />
    </Card>
  );
}

function UnmatchedCard({
  receiptId,
  entries,
}: {
  receiptId: string;
  entries: LedgerEntry[];
}): ReactNode {
  const { t } = useLingui();
  const [entry] = entries;
  if (!entry?.receiptNumber) return null;
  const paidAt = isDoorEntry(entry) ? 'door' : 'origin';
  return (
    <Card>
      <Text>{t`This money was recorded, but its receipt was not accepted. Its writer can correct the receipt in their sync log.`}</Text>
      <CorrectionButton
        params={{
          receiptId,
          receiptNumber: entry.receiptNumber,
          paidAt,
          userId: entry.userId,
          amount: String(-sumAmounts(entries)),
        }}
      />
    </Card>
  );
}

export function ReceiptMoneyScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useLiveQuery(queryRecord('receipt', id));
  const entries = useLiveQuery(queryEntriesOfReceipt(id));
  const isLoading = receipt === undefined || !entries;
  if (isLoading || (!receipt && entries.length === 0))
    return <MissingRecordScreen title={t`Payment`} isLoading={isLoading} />;
  return (
    <Screen
      title={t`Payment`}
      subtitle={receipt ? undefined : (entries[0]?.receiptNumber ?? undefined)}
    >
      {receipt ? (
        <ListCard>
          <ReceiptRow receipt={receipt} />
        </ListCard>
      ) : (
        <UnmatchedCard receiptId={id} entries={entries} />
      )}
      {receipt &&
        listReceiptAccounts(receipt, branch.id).map((account) => (
          <AccountCard key={account.paidAt} receipt={receipt} account={account} />
        ))}
      {entries.length > 0 && (
        <Section title={t`Ledger entries`}>
          <ListCard>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} isWithinReceipt />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
