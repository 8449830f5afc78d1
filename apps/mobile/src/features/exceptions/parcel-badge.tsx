import type { Receipt } from '@courier/domain/receipts/receipt';
import { findClosingMark } from '@courier/domain/status/closing-mark';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { StatusBadge } from '../../ui/status-badge';
import { REMARK_ICONS, REMARK_LABELS } from './remark-labels';

/** Shows a lost or handed-back mark instead of the status that the parcel stopped at. */
export function ParcelBadge({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const kind = findClosingMark(receipt)?.kind;
  if (!kind) return <StatusBadge status={receipt.status} />;
  const tone = kind === 'lost' ? 'problem' : 'neutral';
  return <Badge label={t(REMARK_LABELS[kind])} icon={REMARK_ICONS[kind]} tone={tone} />;
}
