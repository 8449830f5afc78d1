import { getRefusalCode } from '@courier/client/http/http-client';
import {
  fetchReceiptByNumber,
  queryReceiptByNumber,
  type ReceiptLookup,
} from '@courier/client/receipts/receipt-by-number';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useDescribeRequestFailure } from '../../i18n/use-describe-request-failure';
import { ListCard } from '../../ui/card';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { LinkRow } from '../../ui/link-row';
import { useFailureHandler } from '../../ui/use-failure-handler';
import { OtherBranchStatus, OwnBranchStatus } from './status-views';

function ServerLookup({ number }: { number: string }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const describeRequestFailure = useDescribeRequestFailure();
  const handleFailure = useFailureHandler();
  const [lookup, setLookup] = useState<ReceiptLookup>();

  function fetchStatus(): Promise<void> {
    return fetchReceiptByNumber(account, number).then(setLookup);
  }

  const fetchMissingStatus = useEffectEvent(() => {
    if (!lookup || (!lookup.ok && isOnline)) fetchStatus().catch(handleFailure);
  });
  useEffect(() => fetchMissingStatus(), [isOnline]);

  if (!lookup) return <LoadingState />;
  if (lookup.ok) {
    const { body } = lookup;
    return 'id' in body ? <OwnBranchStatus receipt={body} /> : <OtherBranchStatus summary={body} />;
  }
  const isOffline = lookup.failure.kind === 'unreachable';
  const isUnknown = getRefusalCode(lookup) === 'receipt_not_found';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'magnify-close'}
      tone="neutral"
      title={
        isOffline
          ? t`Not on this device — check when online`
          : describeRequestFailure(lookup.failure)
      }
      message={
        isUnknown ? t`If it is new, the phone that created it may not have synced yet.` : undefined
      }
      action={{ label: t`Try again`, variant: 'tonal', onPress: fetchStatus }}
    />
  );
}

/** Shows the status of `number` from the phone, or else from the server. */
export function StatusLookup({ number }: { number: string }): ReactNode {
  const { t } = useLingui();
  const receipt = useLiveQuery(queryReceiptByNumber(number));
  if (receipt === undefined) return <LoadingState />;
  if (receipt === null) return <ServerLookup number={number} />;
  return (
    <>
      <OwnBranchStatus receipt={receipt} />
      <ListCard>
        <LinkRow
          icon="receipt-text-outline"
          title={t`Open the receipt`}
          href={`/receipts/${receipt.id}`}
        />
      </ListCard>
    </>
  );
}
