import { addUser } from '@courier/client/users/user-administration';
import { newUserSchema } from '@courier/domain/users/user-fields';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { Form, SubmitButton } from '../../ui/form/form';
import { PasswordField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { SupervisorOnly } from './supervisor-only';
import { useFormCompletion } from './use-form-completion';
import { UserFields } from './user-fields';

export function NewUserScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const completeForm = useFormCompletion();
  const form = useForm({
    schema: newUserSchema,
    initialValues: { name: '', phone: '', email: '', password: '', role: null },
    onSubmit: async (newUser, formik) => {
      const { name } = newUser;
      return completeForm(await addUser(account, newUser), formik, t`${name} can now sign in`);
    },
  });
  return (
    <SupervisorOnly>
      <Form form={form} confirmsLeaving>
        <Screen title={t`New user`} footer={<SubmitButton label={t`Save`} />}>
          <UserFields>
            <PasswordField
              name="password"
              label={t`Password`}
              hint={t`At least 8 characters. They can change it under More.`}
            />
          </UserFields>
        </Screen>
      </Form>
    </SupervisorOnly>
  );
}
