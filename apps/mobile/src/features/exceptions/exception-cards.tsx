import {
  queryAttentionEntry,
  type AttentionEntry,
} from '@courier/client/attention/attention-queries';
import { queryRecord } from '@courier/client/records/record-queries';
import { canReviewParcels, FOLLOW_UP_REASONS } from '@courier/domain/attention/attention-reasons';
import { isPermitted } from '@courier/domain/permissions/permissions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { findClosingMark } from '@courier/domain/status/closing-mark';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { Banner, BannerButton } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { RecoveryBanner } from '../cash/payout/recovery-banner';
import { NoBranchBanner } from '../receipts/no-branch-banner';
import { useManagesBranch } from '../users/supervisor-only';
import { ParcelBadge } from './parcel-badge';
import { RemarkDialog } from './remark-dialog';
import { REMARK_ICONS, REMARK_LABELS } from './remark-labels';
import { useAttentionTexts } from './use-attention-texts';

function MarkBanner({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const mark =
    findClosingMark(receipt) ?? receipt.remarks.filter(({ kind }) => kind === 'damaged').at(-1);
  if (!mark) return null;
  const { kind, text } = mark;
  const tone = kind === 'lost' ? 'problem' : 'waiting';
  return (
    <Banner tone={tone} icon={REMARK_ICONS[kind]} title={t(REMARK_LABELS[kind])} message={text} />
  );
}

/** Offers the clearing actions that are not among the receipt's own buttons. */
function AttentionBanner({ entry }: { entry: AttentionEntry }): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { label, advice, icon, tone } = useAttentionTexts(entry);
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);
  const { receipt, reason } = entry;
  return (
    <Banner tone={tone} icon={icon} title={label} message={advice}>
      {reason === 'short' && isPermitted(actor, 'recordArrival', receipt) && (
        <BannerButton
          label={t`Scan the other pieces`}
          onPress={() => router.navigate('/scan/arrival')}
        />
      )}
      {FOLLOW_UP_REASONS.includes(reason) && (
        <BannerButton label={t`Record follow-up`} onPress={() => setIsFollowUpOpen(true)} />
      )}
      {isFollowUpOpen && (
        <RemarkDialog receipt={receipt} kind="follow_up" onClose={() => setIsFollowUpOpen(false)} />
      )}
    </Banner>
  );
}

/** Unlike the other reasons, a city without a branch is shown to couriers too. */
function NoBranchCards({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const managesBranch = useManagesBranch();
  if (receipt.destinationBranchId !== null || receipt.closedAt !== null) return null;
  return (
    <>
      <NoBranchBanner city={receipt.destinationCity} />
      {managesBranch && (
        <Button
          label={t`Open delivery area`}
          size="compact"
          variant="tonal"
          onPress={() => router.navigate('/coverage')}
        />
      )}
    </>
  );
}

function LinkedReceiptCard({ receiptId, label }: { receiptId: string; label: string }): ReactNode {
  const receipt = useLiveQuery(queryRecord('receipt', receiptId));
  if (!receipt) return null;
  return (
    <ListCard>
      <LinkRow
        icon="link-variant"
        title={label}
        badge={<ParcelBadge receipt={receipt} />}
        detail={receipt.number}
        hasChevron={false}
        href={`/receipts/${receipt.id}`}
      />
    </ListCard>
  );
}

/** Shows on the receipt detail what has gone wrong with the parcel. */
export function ExceptionCards({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { id, returnReceiptId, returnOfReceiptId } = receipt;
  const entry = useLiveQuery(
    canReviewParcels(account.actor) ? queryAttentionEntry(account, id) : null,
  );
  return (
    <>
      <MarkBanner receipt={receipt} />
      <RecoveryBanner receipt={receipt} />
      <NoBranchCards receipt={receipt} />
      {entry && entry.reason !== 'no_branch' && <AttentionBanner entry={entry} />}
      {returnReceiptId !== null && (
        <LinkedReceiptCard receiptId={returnReceiptId} label={t`Return receipt`} />
      )}
      {returnOfReceiptId !== null && (
        <LinkedReceiptCard receiptId={returnOfReceiptId} label={t`Original receipt`} />
      )}
    </>
  );
}
