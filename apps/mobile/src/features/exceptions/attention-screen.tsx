import {
  queryAttentionEntries,
  type AttentionEntry,
} from '@courier/client/attention/attention-queries';
import { canReviewParcels } from '@courier/domain/attention/attention-reasons';
import { getShortCityName } from '@courier/domain/cities/cities';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { LinkRow } from '../../ui/link-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useAttentionTexts } from './use-attention-texts';

function AttentionRow({ entry }: { entry: AttentionEntry }): ReactNode {
  const { advice, ...badge } = useAttentionTexts(entry);
  const { id, number, recipientName, destinationCity } = entry.receipt;
  return (
    <LinkRow
      title={number}
      badge={<Badge {...badge} />}
      subtitle={`${recipientName} · ${getShortCityName(destinationCity)}`}
      detail={advice}
      hasChevron={false}
      href={`/receipts/${id}`}
    />
  );
}

export function AttentionScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { items, loadNextPage } = usePagedQuery((lastEntry: AttentionEntry | undefined, limit) =>
    queryAttentionEntries(account, lastEntry, limit),
  );
  if (!canReviewParcels(account.actor)) return <Redirect href="/" />;

  return (
    <Screen title={t`Needs attention`} isScrollable={false}>
      <PagedList
        items={items}
        getKey={({ receipt }) => receipt.id}
        renderItem={(entry) => <AttentionRow entry={entry} />}
        onEndReached={loadNextPage}
        emptyState={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t`Nothing needs attention`}
            message={t`Missing, late and undeliverable parcels appear here.`}
          />
        }
      />
    </Screen>
  );
}
