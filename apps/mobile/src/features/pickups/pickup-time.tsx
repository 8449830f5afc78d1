import type { Pickup } from '@courier/domain/pickups/pickup';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Text } from '../../ui/text';
import { formatWindow } from './format-window';

/** The time window of an open pickup, or the closing time of a closed one. */
export function PickupTime({ pickup }: { pickup: Pickup }): ReactNode {
  const { t } = useLingui();
  const { today, formatDate, formatDateTime } = useFormatters();
  if (pickup.closedAt) return <Text variant="detail">{formatDateTime(pickup.closedAt)}</Text>;
  const schedule = `${formatDate(pickup.date)} ${formatWindow(pickup.window)}`;
  if (pickup.date >= today) return <Text variant="label">{schedule}</Text>;
  return <Text variant="label" tone="problem">{t`Late · ${schedule}`}</Text>;
}
