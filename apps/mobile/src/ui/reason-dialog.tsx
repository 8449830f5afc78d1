import { requiredTextField } from '@courier/domain/validation/fields';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { ConfirmDialog, type ConfirmDialogProps } from './dialog';
import { Form } from './form/form';
import { TextField } from './form/text-field';
import { useForm } from './form/use-form';

const reasonSchema = z.object({ reason: requiredTextField });

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm' | 'children'> {
  /** Defaults to "Reason". */
  fieldLabel?: string;
  /** The dialog keeps its text until the caller unmounts it, so a failed save loses nothing. */
  onConfirm: (reason: string) => Promise<unknown>;
}

export function ReasonDialog({
  fieldLabel,
  onConfirm,
  ...dialogProps
}: ReasonDialogProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      return true;
    },
  });
  return (
    <Form form={form}>
      <ConfirmDialog {...dialogProps} onConfirm={form.submitForm}>
        <TextField name="reason" label={fieldLabel ?? t`Reason`} kind="paragraph" autoFocus />
      </ConfirmDialog>
    </Form>
  );
}
