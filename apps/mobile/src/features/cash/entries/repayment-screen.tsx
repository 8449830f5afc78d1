import { ENTRY_METHODS } from '@courier/domain/cash/ledger-entry';
import { repaymentFieldsSchema } from '@courier/domain/cash/record-repayment';
import { withCode } from '@courier/domain/validation/field-errors';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TextField } from '../../../ui/form/text-field';
import { LoadingScreen } from '../../../ui/loading-screen';
import { MethodField } from '../method-field';
import { useCashHolders } from '../use-cash-holders';
import { EntryForm } from './entry-form';

/** With `isRefund`, it gives back what was repaid beyond the shortage. */
export function RepaymentScreen(): ReactNode {
  const { t } = useLingui();
  const { isLoaded, getHolder } = useCashHolders();
  const { userId = '', ...params } = useLocalSearchParams<{ userId?: string; isRefund?: string }>();
  const isRefund = params.isRefund === 'true';
  const title = isRefund ? t`Refund a repayment` : t`Repaid shortage`;
  if (!isLoaded) return <LoadingScreen title={title} />;
  const getOwedAmount = (id: string): number =>
    Math.max(0, isRefund ? -getHolder(id).shortage : getHolder(id).shortage);
  // The command has no such limit, because another phone may change the shortage meanwhile.
  const schema = repaymentFieldsSchema.refine(
    (fields) => fields.amount <= getOwedAmount(fields.userId),
    { path: ['amount'], ...withCode('exceeds_amount_owed') },
  );
  return (
    <EntryForm
      title={title}
      schema={schema}
      initialValues={{
        userId,
        amount: String(getOwedAmount(userId)),
        method: 'cash',
        note: '',
      }}
      buildRequest={(input) => ({ name: 'cash.recordRepayment', input: { ...input, isRefund } })}
    >
      <MethodField methods={ENTRY_METHODS} />
      <TextField name="note" label={t`Note (optional)`} kind="text" />
    </EntryForm>
  );
}
