import { queryDifferingReceipts, UNMATCHED_ENTRIES } from '@courier/client/cash/unsettled-money';
import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import {
  awaitsRecovery,
  listReceiptAccounts,
  type ReceiptAccount,
} from '@courier/domain/cash/settlement';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { Badge } from '../../../ui/badge';
import { ListCard, Section } from '../../../ui/card';
import { LinkRow } from '../../../ui/link-row';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { NoRecordsState } from '../../sync/no-records-state';
import { AgentOnly } from '../agent-only';
import { EntryRow } from './entry-row';
import { ReceiptMoneyRow } from './receipt-money-rows';

const PAGE_SIZE = 50;

/** A row without an `account` is a payout that awaits recovery. */
interface Difference {
  receipt: Receipt;
  account?: ReceiptAccount;
}

function listDifferences(receipt: Receipt, branchId: string): Difference[] {
  const differences: Difference[] = listReceiptAccounts(receipt, branchId)
    .filter(({ dueAmount, paidAmount, isDisputed }) => isDisputed || dueAmount !== paidAmount)
    .map((account) => ({ receipt, account }));
  if (receipt.originBranchId === branchId && awaitsRecovery(receipt)) differences.push({ receipt });
  return differences;
}

function DifferenceRow({ receipt, account }: Difference): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  if (account)
    return <ReceiptMoneyRow receipt={receipt} account={account} title={receipt.number} />;
  return (
    <LinkRow
      title={receipt.number}
      badge={<Badge label={t`Paid out, not delivered`} icon="cash-refund" tone="problem" />}
      detail={`${receipt.senderName} · ${formatMoney(receipt.codAmount)}`}
      hasChevron={false}
      href={`/cash/receipts/${receipt.id}`}
    />
  );
}

function UnmatchedSection({ entries }: { entries: LedgerEntry[] }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Money without a receipt`}>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}

export function DifferencesScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const receipts = useLiveQuery(queryDifferingReceipts(branch.id, limit));
  const unmatchedEntries = useLiveQuery(UNMATCHED_ENTRIES) ?? [];
  const hasUnmatchedEntries = unmatchedEntries.length > 0;
  return (
    <AgentOnly>
      <Screen title={t`Payments to check`} isScrollable={false}>
        <PagedList
          header={hasUnmatchedEntries && <UnmatchedSection entries={unmatchedEntries} />}
          items={receipts?.flatMap((receipt) => listDifferences(receipt, branch.id))}
          onEndReached={() => setLimit((receipts?.length ?? 0) + PAGE_SIZE)}
          getKey={({ receipt, account }) => receipt.id + (account?.paidAt ?? 'payout')}
          renderItem={(difference) => <DifferenceRow {...difference} />}
          emptyState={
            !hasUnmatchedEntries && (
              <NoRecordsState
                group="history"
                icon="scale-balance"
                tone="success"
                title={t`Every receipt is paid as due`}
              />
            )
          }
        />
      </Screen>
    </AgentOnly>
  );
}
