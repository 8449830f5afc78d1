import type { CommandScope } from '@courier/client/outbox/submit-commands';
import type { CommandRequest } from '@courier/domain/commands/registry';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { useSubmit } from '../client/use-submit';
import { ConfirmDialog, type ConfirmDialogProps } from './dialog';
import { Form } from './form/form';
import { useForm } from './form/use-form';

interface CommandDialogProps<Fields> extends Omit<ConfirmDialogProps, 'onConfirm' | 'onDismiss'> {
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
      <ConfirmDialog {...dialogProps} onConfirm={form.submitForm} onDismiss={onClose} />
    </Form>
  );
}
