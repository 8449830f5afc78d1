import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Screen } from '../../ui/screen';

/** Shown while a failed outbox item loads, and once it no longer needs the user. */
export function ResolvedItemScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  if (isLoading) return <LoadingScreen title={t`Sync log`} />;
  return (
    <Screen title={t`Sync log`}>
      <EmptyState icon="cloud-check-outline" tone="success" title={t`Nothing is left to review`} />
    </Screen>
  );
}
