import type { ManifestStatus } from '@courier/domain/manifests/manifest';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

const STATUS_BADGES = {
  open: {
    label: msg({ message: 'Open', context: 'manifest status' }),
    icon: 'package-variant',
    tone: 'brand',
  },
  closed: {
    label: msg({ message: 'Closed', context: 'manifest status' }),
    icon: 'lock-outline',
    tone: 'neutral',
  },
  departed: { label: msg`Departed`, icon: 'truck-fast', tone: 'waiting' },
  arrived: { label: msg`Arrived`, icon: 'check-circle', tone: 'success' },
} as const;

export function ManifestStatusBadge({ status }: { status: ManifestStatus }): ReactNode {
  const { t } = useLingui();
  const { label, ...appearance } = STATUS_BADGES[status];
  return <Badge label={t(label)} {...appearance} />;
}
