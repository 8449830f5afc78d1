import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../client/use-account';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';

export function MissingRecordScreen({
  title,
  isLoading,
}: {
  title: string;
  isLoading: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { isSyncing } = useSyncStatus();
  if (isLoading) return <LoadingScreen title={title} />;
  return (
    <Screen title={title}>
      {isSyncing ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cloud-question-outline"
          title={t`Not on this phone`}
          message={t`It appears here once it has synced.`}
        />
      )}
    </Screen>
  );
}
