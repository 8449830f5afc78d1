import {
  discardRefusedSteps,
  REFUSED_STEP_IDS,
  retryRefusedItems,
} from '@courier/client/outbox/resolve-items';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { ConfirmDialog } from '../../ui/dialog';
import type { MenuItem } from '../../ui/header-menu';

interface SyncLogMenu {
  items: (MenuItem | false)[];
  dialog: ReactNode;
}

/** Resolves many items at once, as when every scan into a manifest that had closed is refused. */
export function useSyncLogMenu(): SyncLogMenu {
  const { t } = useLingui();
  const account = useAccount();
  const { failedCount } = useSyncStatus();
  const stepIds = useLiveQuery(REFUSED_STEP_IDS);
  const stepCount = stepIds?.length ?? 0;
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function retryAll(): Promise<void> {
    await retryRefusedItems(account);
    void account.syncNow();
  }

  return {
    items: [
      failedCount > 1 && { label: t`Retry all`, icon: 'refresh', onPress: retryAll },
      stepCount > 1 && {
        label: t`Discard ${stepCount} steps`,
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => setIsDiscarding(true),
      },
    ],
    dialog: isDiscarding && (
      <ConfirmDialog
        title={t`Discard the steps that were not accepted?`}
        message={t`New records, proof, cash and whatever you can correct stay in the log. This cannot be undone.`}
        confirmLabel={t`Discard`}
        isDestructive
        onConfirm={() => discardRefusedSteps(account).then(() => setIsDiscarding(false))}
        onDismiss={() => setIsDiscarding(false)}
      />
    ),
  };
}
