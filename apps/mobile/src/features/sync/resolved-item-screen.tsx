import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Shown while a failed outbox item loads, and once it no longer needs the user. */
export function ResolvedItemScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Sync log`}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t`Nothing is left to review`}
        />
      )}
    </Screen>
  );
}
