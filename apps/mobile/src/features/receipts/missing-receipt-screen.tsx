import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../sync/missing-record-screen';

/** Leads to Status check, which asks the server for a receipt that the phone has pruned. */
export function MissingReceiptScreen({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  const { number = '' } = useLocalSearchParams<{ number?: string }>();
  return (
    <MissingRecordScreen
      title={t`Receipt`}
      isLoading={isLoading}
      action={{
        label: t`Status check`,
        onPress: () => router.replace(`/status-check?number=${number}`),
      }}
    />
  );
}
