import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { FailedItemBanner } from '../sync/failed-item-banner';

/** Shown while the route's receipt is being read, and when the phone lacks it, as after a refused creation. */
export function ReceiptPlaceholderScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (isLoading) return <LoadingScreen title={t`Receipt`} />;
  return (
    <Screen title={t`Receipt`}>
      <FailedItemBanner
        recordId={id}
        fallback={
          <EmptyState
            icon="cloud-search-outline"
            tone="neutral"
            title={t`Not on this device — check when online`}
          />
        }
      />
    </Screen>
  );
}
