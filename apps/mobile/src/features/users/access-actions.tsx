import {
  fetchUserAccount,
  resetPassword,
  updateUser,
} from '@courier/client/users/user-administration';
import type { User } from '@courier/domain/users/user';
import { passwordResetSchema, type UserAccount } from '@courier/domain/users/user-requests';
import type { RequestFailure } from '@courier/client/http/http-client';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useRequestFailureHandler } from '../../client/use-request-failure-handler';
import { useFormatters } from '../../i18n/formatters-context';
import { useDescribeRequestFailure } from '../../i18n/use-describe-request-failure';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { Form } from '../../ui/form/form';
import { PasswordField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ListRow } from '../../ui/list-row';
import { useSnackbar } from '../../ui/snackbar';

function useActivation({ id, name }: User): (active: boolean) => Promise<void> {
  const { t } = useLingui();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const handleRequestFailure = useRequestFailureHandler();
  return async (active) => {
    const result = await updateUser(account, id, { active });
    if (result.ok) showSnackbar(active ? t`${name} can now sign in` : t`${name} is deactivated`);
    else handleRequestFailure(result.failure);
  };
}

export function DeactivatedBanner({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const setActive = useActivation(user);
  return (
    <Banner
      tone="waiting"
      icon="account-off-outline"
      title={t`Deactivated`}
      message={t`This user cannot sign in. Unsent work on their phone syncs once they are reactivated.`}
      action={{ label: t`Reactivate`, onPress: () => setActive(true) }}
    />
  );
}

interface UserDialogProps<Subject> {
  user: Subject;
  onDismiss: () => void;
}

function DeactivationDialog({ user, onDismiss }: UserDialogProps<UserAccount>): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const setActive = useActivation(user);
  const { name, lastSyncedAt } = user;
  const syncTime = lastSyncedAt && formatDateTime(lastSyncedAt);
  return (
    <ConfirmDialog
      title={t`Deactivate ${name}?`}
      message={t`They are signed out at once. Work since their last sync stays on their phone until you reactivate them.`}
      confirmLabel={t`Deactivate`}
      isDestructive
      onConfirm={() => setActive(false).then(onDismiss)}
      onDismiss={onDismiss}
    >
      <Banner
        tone="neutral"
        icon="cloud-clock-outline"
        message={syncTime ? t`Last sync: ${syncTime}` : t`This user has never synced`}
      />
    </ConfirmDialog>
  );
}

function PasswordResetDialog({ user, onDismiss }: UserDialogProps<User>): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const describeFailure = useDescribeRequestFailure();
  const [failure, setFailure] = useState<RequestFailure>();
  const { id, name } = user;

  async function submitPassword({ password }: { password: string }): Promise<boolean> {
    const result = await resetPassword(account, id, password);
    if (!result.ok) {
      setFailure(result.failure);
      return false;
    }
    showSnackbar(t`Password reset. Give it to ${name} yourself.`);
    onDismiss();
    return true;
  }

  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { password: '' },
    onSubmit: submitPassword,
  });
  return (
    <Form form={form}>
      <ConfirmDialog
        title={t`Reset password`}
        message={t`${name} is signed out at once. Unsent work waits for their next sign-in.`}
        confirmLabel={t`Reset password`}
        onConfirm={form.submitForm}
        onDismiss={onDismiss}
      >
        <PasswordField
          name="password"
          label={t`New password`}
          hint={t`At least 8 characters`}
          autoFocus
          submitsForm
        />
        {failure && <Banner tone="problem" message={describeFailure(failure)} />}
      </ConfirmDialog>
    </Form>
  );
}

export function AccessActions({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const handleRequestFailure = useRequestFailureHandler();
  const [isResetting, setIsResetting] = useState(false);
  const [accountToDeactivate, setAccountToDeactivate] = useState<UserAccount | null>(null);

  async function startDeactivation(): Promise<void> {
    const result = await fetchUserAccount(account, user.id);
    if (result.ok) setAccountToDeactivate(result.body);
    else handleRequestFailure(result.failure);
  }

  return (
    <>
      <ListCard>
        <ListRow icon="lock-reset" title={t`Reset password`} onPress={() => setIsResetting(true)} />
        {user.active && (
          <ListRow
            icon="account-off-outline"
            tone="problem"
            title={t`Deactivate`}
            onPress={startDeactivation}
          />
        )}
      </ListCard>
      {isResetting && <PasswordResetDialog user={user} onDismiss={() => setIsResetting(false)} />}
      {accountToDeactivate && (
        <DeactivationDialog
          user={accountToDeactivate}
          onDismiss={() => setAccountToDeactivate(null)}
        />
      )}
    </>
  );
}
