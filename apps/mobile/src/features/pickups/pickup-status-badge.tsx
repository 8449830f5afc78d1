import type { PickupStatus } from '@courier/domain/pickups/pickup';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge, type BadgeDescriptor } from '../../ui/badge';

const APPEARANCES: Record<PickupStatus, BadgeDescriptor> = {
  requested: { label: msg`Requested`, icon: 'account-clock-outline', tone: 'neutral' },
  assigned: { label: msg`Assigned`, icon: 'account-check', tone: 'brand' },
  on_the_way: { label: msg`On the way`, icon: 'moped', tone: 'waiting' },
  picked_up: { label: msg`Picked up`, icon: 'check-circle', tone: 'success' },
  cancelled: { label: msg`Cancelled`, icon: 'cancel', tone: 'neutral' },
};

export function PickupStatusBadge({ status }: { status: PickupStatus }): ReactNode {
  const { t } = useLingui();
  const { label, icon, tone } = APPEARANCES[status];
  return <Badge label={t(label)} icon={icon} tone={tone} />;
}
