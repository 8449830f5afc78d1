import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useSyncStatus } from '../../client/use-account';
import { useClient } from '../../client/use-client';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { LoadingState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';
import { useSnackbar } from '../../ui/snackbar';
import { useFailureHandler } from '../../ui/use-failure-handler';

/** Signs a deactivated user out, so that they cannot go on issuing receipts from the local database. */
export function ActiveAccountGate({ children }: PropsWithChildren): ReactNode {
  const client = useClient();
  const describeRefusal = useDescribeRefusal();
  const showSnackbar = useSnackbar();
  const handleFailure = useFailureHandler();
  const isDeactivated = useSyncStatus().accessProblem === 'account_deactivated';

  useEffect(() => {
    if (!isDeactivated) return;
    showSnackbar(describeRefusal({ code: 'account_deactivated' }), { tone: 'problem' });
    client.signOut().catch(handleFailure);
  }, [isDeactivated, client, describeRefusal, showSnackbar, handleFailure]);

  return isDeactivated ? (
    <ScreenFrame>
      <LoadingState />
    </ScreenFrame>
  ) : (
    children
  );
}
