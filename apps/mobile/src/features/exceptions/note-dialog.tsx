import { acceptsCorrections, noteSchema } from '@courier/domain/remarks/add-note';
import { createRemarkTarget } from '@courier/domain/remarks/append-remark';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { ConfirmDialog } from '../../ui/dialog';
import { Form } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import type { ReceiptDialogProps } from './remark-dialog';

export function NoteDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const { destinationCity } = receipt;
  const isCorrectable = acceptsCorrections(receipt);
  const form = useForm({
    schema: noteSchema,
    initialValues: { text: '', correctedAddress: '', correctedPhone: '' },
    onSubmit: async (note) => {
      const result = await submit(({ now }) => ({
        name: 'remark.addNote',
        input: { ...createRemarkTarget(receipt, now), ...note },
      }));
      if (result) onClose();
      return result !== null;
    },
  });

  return (
    <Form form={form}>
      <ConfirmDialog
        title={t`Add note`}
        message={
          isCorrectable
            ? t`A corrected address or phone replaces the recipient's on the courier's stop.`
            : t`To change the address or phone, edit the receipt.`
        }
        confirmLabel={t`Save`}
        onConfirm={form.submitForm}
        onDismiss={onClose}
      >
        <TextField name="text" label={t`Note`} kind="paragraph" />
        {isCorrectable && (
          <>
            <TextField
              name="correctedAddress"
              label={t`Corrected address`}
              kind="address"
              hint={t`Within ${destinationCity}`}
            />
            <TextField name="correctedPhone" label={t`Corrected phone`} kind="phone" />
          </>
        )}
      </ConfirmDialog>
    </Form>
  );
}
