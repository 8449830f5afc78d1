import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useClient } from '../../client/use-client';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';

export function NoBranchScreen({ email }: { email: string }): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  return (
    <ScreenFrame
      footer={<Button label={t`Sign out`} icon="logout" onPress={() => client.signOut()} />}
    >
      <EmptyState
        icon="store-off-outline"
        tone="waiting"
        title={t`Account not assigned to a branch`}
        message={t`Ask your supervisor to have ${email} assigned to a branch, then sign in again.`}
      />
    </ScreenFrame>
  );
}
