import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useSyncStatus } from '../../client/use-account';
import { useClient } from '../../client/use-client';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';

/** Asks first when work is unsent, and when offline, where the user could not sign in again. */
export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const { pendingCount, failedCount, isOnline } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = pendingCount + failedCount;
  const needsConfirmation = unsentCount > 0 || !isOnline;
  const unsentMessage = t({
    message: plural(unsentCount, {
      one: '# change has not been sent. It stays on this phone until you sign in here again.',
      other: '# changes have not been sent. They stay on this phone until you sign in here again.',
    }),
  });
  const signOut = (): Promise<void> => client.signOut();

  return (
    <>
      <ListRow
        icon="logout"
        tone="problem"
        title={t`Sign out`}
        onPress={needsConfirmation ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t`Sign out now?`}
          message={unsentCount > 0 ? unsentMessage : undefined}
          confirmLabel={t`Sign out`}
          dismissLabel={t`Stay signed in`}
          isDestructive
          onConfirm={signOut}
          onDismiss={() => setIsConfirming(false)}
        >
          {!isOnline && (
            <Banner
              tone="waiting"
              icon="cloud-off-outline"
              message={t`You will need a connection to sign in again.`}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
