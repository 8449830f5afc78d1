import { queryAttentionCount } from '@courier/client/attention/attention-queries';
import { canReviewParcels } from '@courier/domain/attention/attention-reasons';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useIsAwaitingRecords } from '../../client/use-is-awaiting-records';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';

/** Counting evaluates each receipt, and runs again after every change to one. */
const MAX_COUNT = 50;

function AttentionCount(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const parcelCount = useLiveQuery(queryAttentionCount(account, MAX_COUNT));
  const isAwaitingRecords = useIsAwaitingRecords('open_work');
  if (parcelCount === undefined) return null;
  const isLoading = parcelCount === 0 && isAwaitingRecords;
  const emptyIcon = isLoading ? 'cloud-download-outline' : 'check-circle-outline';

  const summary =
    parcelCount === MAX_COUNT
      ? t`${parcelCount} or more parcels`
      : t`${plural(parcelCount, { 0: 'No parcels', one: '# parcel', other: '# parcels' })}`;
  return (
    <ListCard>
      <LinkRow
        icon={parcelCount > 0 ? 'alert-circle-outline' : emptyIcon}
        tone={parcelCount > 0 ? 'problem' : undefined}
        title={t`Needs attention`}
        detail={isLoading ? t`Loading` : summary}
        href="/attention"
      />
    </ListCard>
  );
}

export function AttentionCard(): ReactNode {
  const { actor } = useAccount();
  const { today } = useFormatters();
  // Parcels become overdue at midnight without any write, so the key reruns the query then.
  return canReviewParcels(actor) && <AttentionCount key={today} />;
}
