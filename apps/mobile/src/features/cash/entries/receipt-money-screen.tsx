import { queryEntriesOfReceipt } from '@courier/client/cash/unsettled-money';
import { queryRecord } from '@courier/client/records/record-queries';
import { isDoorEntry, sumAmounts, type LedgerEntry } from '@courier/domain/cash/ledger-entry';
import { listReceiptAccounts } from '@courier/domain/cash/settlement';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { Card, ListCard, Section } from '../../../ui/card';
import { LinkRow } from '../../../ui/link-row';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ReceiptRow } from '../../receipts/list/receipt-row';
import { MissingRecordScreen } from '../../sync/missing-record-screen';
import { RecoveryBanner } from '../payout/recovery-banner';
import { AccountCard, CorrectionButton } from './account-card';
import { EntryRow } from './entry-row';

/** Replaces a receipt that the phone has pruned, or that the server refused. */
function MissingReceiptCard({
  receiptId,
  entries,
}: {
  receiptId: string;
  entries: LedgerEntry[];
}): ReactNode {
  const { t } = useLingui();
  const [entry] = entries;
  if (!entry?.receiptNumber) return null;
  const isReceiptPruned = entry.originBranchId !== null;
  if (isReceiptPruned) {
    return (
      <ListCard>
        <LinkRow
          icon="text-box-search-outline"
          title={t`Status check`}
          href={`/status-check?number=${entry.receiptNumber}`}
        />
      </ListCard>
    );
  }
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
          method: entry.method,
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
        <MissingReceiptCard receiptId={id} entries={entries} />
      )}
      {receipt && <RecoveryBanner receipt={receipt} />}
      {receipt &&
        listReceiptAccounts(receipt, branch.id).map((account) => (
          <AccountCard key={account.paidAt} receipt={receipt} account={account} entries={entries} />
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
