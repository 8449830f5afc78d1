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
import { ValueRow } from '../../../ui/value-row';

interface AmountDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  initialAmount?: number;
  /** The cash in hand that the amount may not exceed. */
  maxAmount?: number;
  /** The amount that the user is checking. A difference from it is shown before saving. */
  expectedAmount?: number;
  /** Resolves to true when the amount was saved, which dismisses the dialog. */
  onConfirm: (amount: number) => Promise<boolean>;
  onDismiss: () => void;
}

export function AmountDialog({
  fieldLabel,
  initialAmount,
  maxAmount = Infinity,
  expectedAmount,
  onConfirm,
  ...dialogProps
}: AmountDialogProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const form = useForm({
    schema: z.object({
      amount: positiveAmountField.refine(
        (amount) => amount <= maxAmount,
        withCode('exceeds_cash_in_hand'),
      ),
    }),
    initialValues: { amount: initialAmount ? String(initialAmount) : '' },
    onSubmit: async ({ amount }) => {
      const isSaved = await onConfirm(amount);
      if (isSaved) dialogProps.onDismiss();
      return isSaved;
    },
  });
  const typedAmount = positiveAmountField.safeParse(form.values.amount).data;
  const difference = typedAmount && expectedAmount ? typedAmount - expectedAmount : undefined;
  return (
    <Form form={form}>
      <ConfirmDialog {...dialogProps} confirmLabel={t`Save`} onConfirm={form.submitForm}>
        <TextField name="amount" label={fieldLabel} kind="money" autoFocus={!initialAmount} />
        {expectedAmount !== undefined && (
          <ValueRow
            label={t`Difference`}
            value={difference === undefined ? '–' : formatMoney(difference)}
            tone={difference ? 'problem' : undefined}
            isTotal
          />
        )}
      </ConfirmDialog>
    </Form>
  );
}
