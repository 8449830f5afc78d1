import type { ReceiptDetail } from '@courier/client/receipts/receipt-detail';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { compareByTime, getCurrentEvent } from '@courier/domain/status/status-rule';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { STATUS_LABELS } from '../../../i18n/labels';
import { STATUS_APPEARANCES } from '../../../ui/status-badge';
import { RemarkDetails } from '../../exceptions/remark-details';
import { REMARK_LABELS } from '../../exceptions/remark-labels';
import { EventDetails } from './event-details';
import { Timeline, type TimelineEntry } from './timeline';

interface ReceiptTimelineProps extends Pick<ReceiptDetail, 'branches' | 'users'> {
  receipt: Receipt;
}

function findName(records: { id: string; name: string }[], id: string | null): string | undefined {
  return records.find((record) => record.id === id)?.name;
}

export function ReceiptTimeline({ receipt, branches, users }: ReceiptTimelineProps): ReactNode {
  const { t } = useLingui();
  const currentEventId = getCurrentEvent(receipt).id;
  const eventEntries = receipt.events.map((event): TimelineEntry => ({
    id: event.id,
    title: t(STATUS_LABELS[event.status]),
    at: event.at,
    names: [findName(branches, event.branchId), findName(users, event.byUserId)],
    tone: event.id === currentEventId ? STATUS_APPEARANCES[event.status].tone : undefined,
    details: (
      <EventDetails receipt={receipt} event={event} holderName={findName(users, event.holderId)} />
    ),
  }));
  const remarkEntries = receipt.remarks.map((remark): TimelineEntry => ({
    id: remark.id,
    title: t(REMARK_LABELS[remark.kind]),
    at: remark.at,
    names: [findName(branches, remark.branchId), findName(users, remark.byUserId)],
    details: <RemarkDetails remark={remark} />,
  }));
  return <Timeline entries={[...eventEntries, ...remarkEntries].sort(compareByTime)} />;
}
