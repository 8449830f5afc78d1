import { withCode } from '@courier/domain/validation/field-errors';
import { positiveAmountField } from '@courier/domain/validation/fields';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormatters } from '../../../i18n/formatters-context';
import { ConfirmDialog } from '../../../ui/dialog';
import { Form } from '../../../ui/form/form';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';

interface AmountDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  initialAmount?: number;
  /** The cash in hand that the amount may not exceed. */
  maxAmount?: number;
  /** Resolves to true when the amount was saved, which dismisses the dialog. */
  onConfirm: (amount: number) => Promise<boolean>;
  onDismiss: () => void;
}

export function AmountDialog({
  fieldLabel,
  initialAmount,
  maxAmount = Infinity,
  onConfirm,
  ...dialogProps
}: AmountDialogProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const form = useForm({
    schema: z.object({
      amount: positiveAmountField.refine(
        (amount) => amount <= maxAmount,
        withCode('exceeds_cash_in_hand'),
      ),
    }),
    initialValues: { amount: initialAmount ? formatNumber(initialAmount) : '' },
    onSubmit: async ({ amount }) => {
      const isSaved = await onConfirm(amount);
      if (isSaved) dialogProps.onDismiss();
      return isSaved;
    },
  });
  return (
    <Form form={form}>
      <ConfirmDialog {...dialogProps} confirmLabel={t`Save`} onConfirm={form.submitForm}>
        <TextField name="amount" label={fieldLabel} kind="money" autoFocus={!initialAmount} />
      </ConfirmDialog>
    </Form>
  );
}
