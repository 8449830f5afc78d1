import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount, useSyncStatus } from '../../client/use-account';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Banner } from '../../ui/banner';
import { SubmitButton } from '../../ui/form/form';
import { Screen } from '../../ui/screen';
import { SignInFields, SignInForm } from './sign-in-form';

export function SignInAgainScreen(): ReactNode {
  const { t } = useLingui();
  const { profile } = useAccount();
  const { accessProblem } = useSyncStatus();
  const describeRefusal = useDescribeRefusal();
  return (
    <SignInForm email={profile.authSubject}>
      <Screen title={t`Sign in again`} footer={<SubmitButton label={t`Sign in`} />}>
        <Banner
          tone="waiting"
          icon="lock-outline"
          title={accessProblem ? describeRefusal({ code: accessProblem }) : undefined}
          message={t`Your unsent work stays on this phone and syncs after you sign in.`}
        />
        <SignInFields />
      </Screen>
    </SignInForm>
  );
}
