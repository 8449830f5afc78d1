import { queryNumbersLeft } from '@courier/client/numbers/number-blocks';
import { useLingui } from '@lingui/react/macro';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useClient } from '../../client/use-client';
import { useLiveQuery } from '../../client/use-live-query';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';

/** Renders `children` only once the phone has the branch's tariffs and a block of numbers. */
export function FirstSyncGate({ children }: PropsWithChildren): ReactNode {
  const { loadingPhase, isSyncing } = useSyncStatus();
  const { branch } = useAccount();
  const numbersLeft = useLiveQuery(queryNumbersLeft(branch.id));
  const hasReferenceData = loadingPhase !== 'reference';
  // When the reservation fails, everything but creating a receipt still works.
  const isReady = hasReferenceData && ((numbersLeft ?? 0) > 0 || !isSyncing);
  // The gate stays open during a later resync, which must not close the screen in use.
  const [isOpen, setIsOpen] = useState(hasReferenceData);
  if (isReady && !isOpen) setIsOpen(true);
  return isOpen ? children : <FirstSyncScreen />;
}

function FirstSyncScreen(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const { branch, syncNow } = useAccount();
  const { isSyncing, accessProblem } = useSyncStatus();
  const describeRefusal = useDescribeRefusal();
  const branchName = branch.name;
  const footer = (
    <>
      <Button label={isSyncing ? t`Loading` : t`Try again`} isBusy={isSyncing} onPress={syncNow} />
      <Button label={t`Sign out`} variant="text" onPress={() => client.signOut()} />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      {isSyncing ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t`Preparing this phone`}
          message={t`Loading the tariffs and staff of ${branchName}. After this, the app works without a signal.`}
        />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="waiting"
          title={t`The first sync did not finish`}
          message={
            accessProblem
              ? describeRefusal({ code: accessProblem })
              : t`This needs a connection. Check your signal and try again.`
          }
        />
      )}
    </ScreenFrame>
  );
}
