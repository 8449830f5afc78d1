import type { SyncState } from '@courier/client/records/read-records';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';

export function SyncProblemBanner({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useLingui();
  if (syncState !== 'conflict' && syncState !== 'failed') return null;
  return (
    <Banner
      tone="problem"
      icon="cloud-alert"
      message={
        syncState === 'conflict'
          ? t`Your edit was not applied, because this receipt changed on another phone.`
          : t`A change to this receipt has not reached the server.`
      }
      action={{ label: t`Review`, onPress: () => router.navigate('/sync-log') }}
    />
  );
}
