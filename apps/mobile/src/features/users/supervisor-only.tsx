import { isPermitted } from '@courier/domain/permissions/permissions';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function useManagesBranch(): boolean {
  const { actor } = useAccount();
  return isPermitted(actor, 'manageBranch', actor);
}

/** Replaces a supervisor's screen for a user who reached it by a link or lost the role meanwhile. */
export function SupervisorOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useLingui();
  if (useManagesBranch()) return children;
  return (
    <Screen title={t`Supervisor`}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t`Only a supervisor can open this`}
        message={t`Ask your supervisor to make the change.`}
      />
    </Screen>
  );
}
