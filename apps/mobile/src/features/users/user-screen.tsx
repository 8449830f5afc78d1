import { queryRecord } from '@courier/client/records/record-queries';
import { updateUser } from '@courier/client/users/user-administration';
import type { User } from '@courier/domain/users/user';
import { userFieldsSchema } from '@courier/domain/users/user-fields';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { Form, SubmitButton } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { AccessActions, DeactivatedBanner } from './access-actions';
import { SupervisorOnly } from './supervisor-only';
import { useFormCompletion } from './use-form-completion';
import { UserFields } from './user-fields';

function UserForm({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const completeForm = useFormCompletion();
  const { name, phone, authSubject: email, role } = user;
  const [initialValues] = useState<Record<string, string>>({ name, phone, email, role });
  const form = useForm({
    schema: userFieldsSchema,
    initialValues,
    onSubmit: async (fields, formik) => {
      // Sending only the edited fields keeps another supervisor's concurrent change to the rest.
      const changes = Object.fromEntries(
        Object.entries(fields).filter(([field, value]) => value !== initialValues[field]),
      );
      return completeForm(await updateUser(account, user.id, changes), formik, t`User saved`);
    },
  });
  return (
    <Form form={form} confirmsLeaving>
      <Screen title={user.name} footer={<SubmitButton label={t`Save`} />}>
        {!user.active && <DeactivatedBanner user={user} />}
        <UserFields />
        {user.id !== account.actor.id && <AccessActions user={user} />}
      </Screen>
    </Form>
  );
}

function MissingUser({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLingui();
  if (isLoading) return <LoadingScreen title={t`Users`} />;
  return (
    <Screen title={t`Users`}>
      <EmptyState
        icon="account-question-outline"
        tone="neutral"
        title={t`This user is not in your branch`}
      />
    </Screen>
  );
}

export function UserScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useLiveQuery(queryRecord('user', id));
  return (
    <SupervisorOnly>
      {user ? <UserForm key={user.id} user={user} /> : <MissingUser isLoading={user !== null} />}
    </SupervisorOnly>
  );
}
