import type { Receipt } from '@courier/domain/receipts/receipt';
import type { ReceiptSummary } from '@courier/domain/receipts/receipt-summary';
import { findClosingMark } from '@courier/domain/status/closing-mark';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { StatusBadge } from '../../ui/status-badge';
import { REMARK_ICONS, REMARK_LABELS } from './remark-labels';

/** Shows a lost or handed-back mark instead of the status that the parcel stopped at. */
export function MarkOrStatusBadge({
  mark,
  status,
}: Pick<ReceiptSummary, 'mark' | 'status'>): ReactNode {
  const { t } = useLingui();
  if (!mark) return <StatusBadge status={status} />;
  const tone = mark === 'lost' ? 'problem' : 'neutral';
  return <Badge label={t(REMARK_LABELS[mark])} icon={REMARK_ICONS[mark]} tone={tone} />;
}

export function ParcelBadge({ receipt }: { receipt: Receipt }): ReactNode {
  return <MarkOrStatusBadge mark={findClosingMark(receipt)?.kind} status={receipt.status} />;
}
