import {
  queryAttentionEntries,
  type AttentionEntry,
} from '@courier/client/attention/attention-queries';
import { canReviewParcels } from '@courier/domain/attention/attention-reasons';
import { getShortCityName } from '@courier/domain/cities/cities';
import { isPermitted } from '@courier/domain/permissions/permissions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { isAwaitingReturn } from '@courier/domain/receipts/receipt-actions';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { LinkRow } from '../../ui/link-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { NoRecordsState } from '../sync/no-records-state';
import { REMARK_ICONS } from './remark-labels';
import { useAttentionTexts } from './use-attention-texts';
import { VoidDialog } from './void-dialog';

interface AttentionRowProps {
  entry: AttentionEntry;
  onVoid: (receipt: Receipt) => void;
}

function AttentionRow({ entry, onVoid }: AttentionRowProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { advice, ...badge } = useAttentionTexts(entry);
  const { receipt } = entry;
  const { id, number, recipientName, destinationCity } = receipt;
  // The detail of a receipt that awaits its return offers no other action.
  const canVoid = isAwaitingReturn(receipt) && isPermitted(actor, 'voidOutcome', receipt);
  return (
    <LinkRow
      title={number}
      badge={<Badge {...badge} />}
      subtitle={`${recipientName} · ${getShortCityName(destinationCity)}`}
      detail={advice}
      hasChevron={false}
      href={`/receipts/${id}`}
      actions={
        canVoid && (
          <IconButton
            label={t`Void outcome`}
            icon={REMARK_ICONS.void}
            tone="brand"
            onPress={() => onVoid(receipt)}
          />
        )
      }
    />
  );
}

export function AttentionScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { items, loadNextPage } = usePagedQuery((lastEntry: AttentionEntry | undefined, limit) =>
    queryAttentionEntries(account, lastEntry, limit),
  );
  const [receiptToVoid, setReceiptToVoid] = useState<Receipt | null>(null);
  if (!canReviewParcels(account.actor)) return <Redirect href="/" />;

  return (
    <Screen title={t`Needs attention`} isScrollable={false}>
      <PagedList
        items={items}
        getKey={({ receipt }) => receipt.id}
        renderItem={(entry) => <AttentionRow entry={entry} onVoid={setReceiptToVoid} />}
        onEndReached={loadNextPage}
        emptyState={
          <NoRecordsState
            group="open_work"
            icon="check-circle"
            tone="success"
            title={t`Nothing needs attention`}
            message={t`Missing, late and undeliverable parcels appear here.`}
          />
        }
      />
      {receiptToVoid && (
        <VoidDialog receipt={receiptToVoid} onClose={() => setReceiptToVoid(null)} />
      )}
    </Screen>
  );
}
