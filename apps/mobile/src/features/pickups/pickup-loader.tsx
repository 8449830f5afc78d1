import { queryPickupDetail, type PickupDetail } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { FailedItemBanner } from '../sync/failed-item-banner';

interface PickupLoaderProps {
  renderPickup: (detail: PickupDetail) => ReactNode;
}

/** Loads the pickup that the route's `id` parameter names. */
export function PickupLoader({ renderPickup }: PickupLoaderProps): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useLiveQuery(queryPickupDetail(id));
  if (detail) return renderPickup(detail);
  if (detail === undefined) return <LoadingScreen title={t`Pickup`} />;
  return (
    <Screen title={t`Pickup`}>
      <FailedItemBanner
        recordId={id}
        fallback={<EmptyState icon="moped" tone="neutral" title={t`This pickup was not found.`} />}
      />
    </Screen>
  );
}
