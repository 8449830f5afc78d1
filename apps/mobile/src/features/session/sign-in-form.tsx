import type { RequestFailure } from '@courier/client/http/http-client';
import { loginRequestSchema } from '@courier/domain/auth/sign-in';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useClient } from '../../client/use-client';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Form } from '../../ui/form/form';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';

/** Encloses `SignInFields` and a `SubmitButton`. Formik's `status` holds the last failure. */
export function SignInForm({
  email = '',
  children,
}: PropsWithChildren<{ email?: string }>): ReactNode {
  const client = useClient();
  const form = useForm({
    schema: loginRequestSchema,
    initialValues: { email, password: '' },
    onSubmit: async (credentials, { setStatus }) => {
      Keyboard.dismiss();
      setStatus(undefined);
      const result = await client.signIn(credentials);
      if (!result.ok) setStatus(result.failure);
      return result.ok;
    },
  });
  return <Form form={form}>{children}</Form>;
}

export function SignInFields(): ReactNode {
  const { t } = useLingui();
  const describeRefusal = useDescribeRefusal();
  const failure = useFormikContext().status as RequestFailure | undefined;
  return (
    <Card>
      <TextField name="email" label={t`Email`} kind="email" autoComplete="username" />
      <PasswordField
        name="password"
        label={t`Password`}
        autoComplete="current-password"
        submitsForm
      />
      {failure && (
        <Banner
          tone="problem"
          message={
            failure.kind === 'refused'
              ? describeRefusal(failure.refusal)
              : t`Cannot reach sign-in, try again`
          }
        />
      )}
    </Card>
  );
}
