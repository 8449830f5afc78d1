import { HISTORY_DAYS } from '@courier/domain/records/retention';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../client/use-account';
import { EmptyState, LoadingState, type EmptyStateProps } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';
import { FailedItemBanner } from './failed-item-banner';

type ActionProps = Pick<EmptyStateProps, 'action'>;

function MissingRecordState({ action }: ActionProps): ReactNode {
  const { t } = useLingui();
  const { isSyncing } = useSyncStatus();
  if (isSyncing) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-question-outline"
      tone="neutral"
      title={t`Not on this phone`}
      message={t`It has not synced yet, was deleted, or was finished more than ${HISTORY_DAYS} days ago.`}
      action={action}
    />
  );
}

interface MissingRecordScreenProps extends ActionProps {
  title: string;
  isLoading: boolean;
}

/** Shown while the record of the route's `id` is being read, and when the phone lacks it. */
export function MissingRecordScreen({
  title,
  isLoading,
  action,
}: MissingRecordScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (isLoading) return <LoadingScreen title={title} />;
  return (
    <Screen title={title}>
      <FailedItemBanner recordId={id} fallback={<MissingRecordState action={action} />} />
    </Screen>
  );
}
