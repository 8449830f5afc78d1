import { SYNC_POSITION } from '@courier/client/sync/sync-position';
import { UNSENT_COUNTS } from '@courier/client/sync/unsent-counts';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { ListRow } from '../../ui/list-row';
import { useSnackbar } from '../../ui/snackbar';
import { useColors } from '../../ui/theme';

export function SyncNowRow(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const account = useAccount();
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  const { formatDateTime } = useFormatters();
  const describeRefusal = useDescribeRefusal();
  const showSnackbar = useSnackbar();
  const syncTime = lastSyncedAt && formatDateTime(lastSyncedAt);

  async function syncAndShowOutcome(): Promise<void> {
    await account.syncNow();
    const { accessProblem, isOnline } = account.syncStatus.getState();
    const position = await account.database.read(SYNC_POSITION);
    const { pendingCount, failedCount } = await account.database.read(UNSENT_COUNTS);
    if (accessProblem) {
      showSnackbar(describeRefusal({ code: accessProblem }), { tone: 'problem' });
    } else if (!isOnline) {
      showSnackbar(t`No connection. Your work is saved on this phone and will sync later.`);
    } else if (pendingCount + failedCount > 0) {
      showSnackbar(t`Some changes were not sent. See the sync log.`, { tone: 'problem' });
    } else if (position?.lastSyncedAt === lastSyncedAt) {
      showSnackbar(t`The sync did not finish. Try again in a moment.`, { tone: 'problem' });
    } else {
      showSnackbar(t`Everything is synced`, { tone: 'success' });
    }
  }

  return (
    <ListRow
      icon="sync"
      title={t`Sync now`}
      detail={syncTime ? t`Last sync: ${syncTime}` : undefined}
      trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.brand} />}
      onPress={syncAndShowOutcome}
    />
  );
}
