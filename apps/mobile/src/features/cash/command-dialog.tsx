import type { CommandScope } from '@courier/client/outbox/submit-commands';
import type { CommandRequest } from '@courier/domain/commands/registry';
import { useLingui } from '@lingui/react/macro';
import type { FormikValues } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import type * as z from 'zod';
import { useSubmit } from '../../client/use-submit';
import { ConfirmDialog } from '../../ui/dialog';
import { Form } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';

interface CommandDialogProps<Fields> extends PropsWithChildren {
  title: string;
  message?: string;
  schema: z.ZodType<Fields>;
  initialValues: FormikValues;
  buildRequest: (fields: Fields, scope: CommandScope) => CommandRequest;
  onClose: () => void;
}

/** A dialog that saves its fields as one command. */
export function CommandDialog<Fields>({
  schema,
  initialValues,
  buildRequest,
  onClose,
  ...dialogProps
}: CommandDialogProps<Fields>): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const form = useForm({
    schema,
    initialValues,
    onSubmit: async (fields) => {
      const result = await submit((scope) => buildRequest(fields, scope));
      if (result) onClose();
      return result !== null;
    },
  });
  return (
    <Form form={form}>
      <ConfirmDialog
        {...dialogProps}
        confirmLabel={t`Save`}
        onConfirm={form.submitForm}
        onDismiss={onClose}
      />
    </Form>
  );
}
