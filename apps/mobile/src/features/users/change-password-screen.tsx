import { changePassword } from '@courier/client/users/user-administration';
import { passwordChangeSchema } from '@courier/domain/users/user-requests';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { Card } from '../../ui/card';
import { Form, SubmitButton } from '../../ui/form/form';
import { PasswordField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useFormCompletion } from './use-form-completion';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const completeForm = useFormCompletion();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords, formik) =>
      completeForm(await changePassword(account, passwords), formik, t`Password changed`),
  });
  return (
    <Form form={form}>
      <Screen title={t`Change password`} footer={<SubmitButton label={t`Save`} />}>
        <Card>
          <PasswordField
            name="currentPassword"
            label={t`Current password`}
            autoComplete="current-password"
          />
          <PasswordField
            name="newPassword"
            label={t`New password`}
            hint={t`At least 8 characters`}
            autoComplete="new-password"
            submitsForm
          />
        </Card>
        <Text variant="detail">{t`You stay signed in here and are signed out on other phones.`}</Text>
      </Screen>
    </Form>
  );
}
