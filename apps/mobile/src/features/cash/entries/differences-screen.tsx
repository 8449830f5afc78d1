import { queryDifferingReceipts, UNMATCHED_ENTRIES } from '@courier/client/cash/unsettled-money';
import { listReceiptAccounts } from '@courier/domain/cash/settlement';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { ListCard, Section } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { EntryRow } from './entry-row';
import { ReceiptMoneyRow } from './receipt-money-rows';

const PAGE_SIZE = 50;

function UnmatchedSection(): ReactNode {
  const { t } = useLingui();
  const entries = useLiveQuery(UNMATCHED_ENTRIES) ?? [];
  if (entries.length === 0) return null;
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
  const rows = receipts?.flatMap((receipt) =>
    listReceiptAccounts(receipt, branch.id)
      .filter(({ dueAmount, paidAmount, isDisputed }) => isDisputed || dueAmount !== paidAmount)
      .map((account) => ({ receipt, account })),
  );
  return (
    <Screen title={t`Payments to check`} isScrollable={false}>
      <PagedList
        header={<UnmatchedSection />}
        items={rows}
        onEndReached={() => setLimit((receipts?.length ?? 0) + PAGE_SIZE)}
        getKey={({ receipt, account }) => receipt.id + account.paidAt}
        renderItem={(row) => <ReceiptMoneyRow {...row} title={row.receipt.number} />}
        emptyState={<EmptyState icon="scale-balance" title={t`Every receipt is paid as due`} />}
      />
    </Screen>
  );
}
