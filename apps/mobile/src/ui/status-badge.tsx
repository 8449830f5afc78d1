import type { ReceiptStatus } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { STATUS_LABELS } from '../i18n/labels';
import { Badge, type BadgeProps } from './badge';

export const STATUS_APPEARANCES: Record<ReceiptStatus, Omit<BadgeProps, 'label'>> = {
  created: { icon: 'file-outline', tone: 'neutral' },
  picked_up: { icon: 'package-up', tone: 'brand' },
  at_origin: { icon: 'store', tone: 'brand' },
  in_manifest: { icon: 'clipboard-list-outline', tone: 'brand' },
  in_transit: { icon: 'truck', tone: 'brand' },
  at_destination: { icon: 'store-marker', tone: 'brand' },
  out_for_delivery: { icon: 'moped', tone: 'waiting' },
  delivered: { icon: 'check-circle', tone: 'success' },
  failed_attempt: { icon: 'alert-circle-outline', tone: 'problem' },
  returned: { icon: 'keyboard-return', tone: 'problem' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

export function StatusBadge({ status }: { status: ReceiptStatus }): ReactNode {
  const { t } = useLingui();
  return <Badge label={t(STATUS_LABELS[status])} {...STATUS_APPEARANCES[status]} />;
}
