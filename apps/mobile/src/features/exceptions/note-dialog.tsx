import { acceptsCorrections, noteSchema } from '@courier/domain/remarks/add-note';
import { createRemarkTarget } from '@courier/domain/remarks/append-remark';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { CommandDialog } from '../../ui/command-dialog';
import { TextField } from '../../ui/form/text-field';
import type { ReceiptDialogProps } from './remark-dialog';

export function NoteDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  const { t } = useLingui();
  const { destinationCity } = receipt;
  const isCorrectable = acceptsCorrections(receipt);

  return (
    <CommandDialog
      title={t`Add note`}
      message={
        isCorrectable
          ? t`A corrected address or phone replaces the recipient's on the courier's stop.`
          : t`To change the address or phone, edit the receipt.`
      }
      confirmLabel={t`Save`}
      schema={noteSchema}
      initialValues={{ text: '', correctedAddress: '', correctedPhone: '' }}
      buildRequest={(note, { now }) => ({
        name: 'remark.addNote',
        input: { ...createRemarkTarget(receipt, now), ...note },
      })}
      onClose={onClose}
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
    </CommandDialog>
  );
}
