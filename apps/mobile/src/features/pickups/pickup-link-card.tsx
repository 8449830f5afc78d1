import { queryRecord } from '@courier/client/records/record-queries';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { PickupStatusBadge } from './pickup-status-badge';

/** Links a receipt to its pickup, which only the origin branch holds. */
export function PickupLinkCard({ pickupId }: { pickupId: string }): ReactNode {
  const { t } = useLingui();
  const pickup = useLiveQuery(queryRecord('pickup', pickupId));
  if (!pickup) return null;
  return (
    <ListCard>
      <ListRow
        icon="moped"
        title={t`Pickup`}
        badge={<PickupStatusBadge status={pickup.status} />}
        detail={pickup.senderName}
        hasChevron
        onPress={() => router.dismissTo(`/pickups/${pickupId}`)}
      />
    </ListCard>
  );
}
