import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Shown while a receipt is being read, and when the phone does not hold it. */
export function ReceiptPlaceholderScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Receipt`}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cloud-search-outline"
          tone="neutral"
          title={t`Not on this device — check when online`}
        />
      )}
    </Screen>
  );
}
