import { queryPickupDetail, type PickupDetail } from '@courier/client/pickups/pickup-queries';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { MissingRecordScreen } from '../sync/missing-record-screen';

interface PickupLoaderProps {
  renderPickup: (detail: PickupDetail) => ReactNode;
}

/** Loads the pickup that the route's `id` parameter names. */
export function PickupLoader({ renderPickup }: PickupLoaderProps): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useLiveQuery(queryPickupDetail(id));
  if (detail) return renderPickup(detail);
  return <MissingRecordScreen title={t`Pickup`} isLoading={detail === undefined} />;
}
