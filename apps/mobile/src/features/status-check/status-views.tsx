import { queryRecords } from '@courier/client/records/record-queries';
import { getShortCityName } from '@courier/domain/cities/cities';
import type { Receipt } from '@courier/domain/receipts/receipt';
import {
  createReceiptSummary,
  type ReceiptSummary,
} from '@courier/domain/receipts/receipt-summary';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { STATUS_LABELS } from '../../i18n/labels';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { STATUS_APPEARANCES } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { MarkOrStatusBadge } from '../exceptions/parcel-badge';
import { ReceiptTimeline } from '../receipts/detail/receipt-timeline';
import { Timeline, type TimelineEntry } from '../receipts/detail/timeline';

const ALL_BRANCHES = queryRecords('branch');
const ALL_USERS = queryRecords('user');

function SummaryCard({
  summary,
  children,
}: PropsWithChildren<{ summary: ReceiptSummary }>): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Row role="status" aria-label={t`Status`} isSpread wraps>
        <Text variant="rowTitle">{summary.number}</Text>
        <MarkOrStatusBadge mark={summary.mark} status={summary.status} />
      </Row>
      <ValueRow label={t`Origin city`} value={getShortCityName(summary.originCity)} />
      <ValueRow label={t`Destination city`} value={summary.destinationCity} />
      {children}
    </Card>
  );
}

export function OwnBranchStatus({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const branches = useLiveQuery(ALL_BRANCHES) ?? [];
  const users = useLiveQuery(ALL_USERS) ?? [];
  return (
    <>
      <SummaryCard summary={createReceiptSummary(receipt, branches)}>
        <ValueRow label={t`Sender`} value={receipt.senderName} />
        <ValueRow label={t`Recipient`} value={receipt.recipientName} />
      </SummaryCard>
      <ReceiptTimeline receipt={receipt} branches={branches} users={users} />
    </>
  );
}

export function OtherBranchStatus({ summary }: { summary: ReceiptSummary }): ReactNode {
  const { t } = useLingui();
  const currentIndex = summary.events.map(({ status }) => status).lastIndexOf(summary.status);
  const entries = summary.events.map(({ status, at, branchName }, index): TimelineEntry => ({
    id: String(index),
    title: t(STATUS_LABELS[status]),
    at,
    names: [branchName],
    tone: index === currentIndex ? STATUS_APPEARANCES[status].tone : undefined,
  }));
  return (
    <>
      <SummaryCard summary={summary} />
      <Timeline entries={entries} />
      <Text variant="detail">{t`This receipt belongs to other branches, so names and amounts are not shown.`}</Text>
    </>
  );
}
