import type { SessionState } from '@courier/client/session/session-state';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccountContext } from '../../client/use-account';
import { LoadingState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';
import { ActiveAccountGate } from './active-account-gate';
import { FirstSyncGate } from './first-sync-gate';
import { NoBranchScreen } from './no-branch-screen';
import { SignInScreen } from './sign-in-screen';

/** Renders `children` only for a signed-in user who has a branch. */
export function SessionGate({
  session,
  children,
}: PropsWithChildren<{ session: SessionState }>): ReactNode {
  switch (session.status) {
    case 'signed_out':
      return <SignInScreen waitingWork={session.waitingWork} />;
    case 'no_branch':
      return <NoBranchScreen email={session.profile.authSubject} />;
    case 'switching':
      return (
        <ScreenFrame>
          <LoadingState />
        </ScreenFrame>
      );
    case 'signed_in':
      return (
        <AccountContext key={session.account.actor.id} value={session.account}>
          <ActiveAccountGate>
            <FirstSyncGate>{children}</FirstSyncGate>
          </ActiveAccountGate>
        </AccountContext>
      );
  }
}
