import type { WithSyncState } from '@courier/client/records/read-records';
import { queryParcelsToDeliver } from '@courier/client/today/today-queries';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { NoRecordsState } from '../sync/no-records-state';
import { ReceiptRow } from '../receipts/list/receipt-row';

export function ToDeliverScreen(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { items, loadNextPage } = usePagedQuery<WithSyncState<Receipt>>((lastReceipt, limit) =>
    queryParcelsToDeliver(actor, lastReceipt, limit),
  );
  const emptyMessage =
    actor.role === 'courier'
      ? t`Parcels appear here when you take them out.`
      : t`Parcels appear here when they arrive at this branch.`;

  return (
    <Screen title={t`Parcels to deliver`} isScrollable={false}>
      <PagedList
        items={items}
        getKey={({ id }) => id}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
        onEndReached={loadNextPage}
        emptyState={
          <NoRecordsState
            group="open_work"
            icon="moped"
            title={t`Nothing to deliver`}
            message={emptyMessage}
          />
        }
      />
    </Screen>
  );
}
