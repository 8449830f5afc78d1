import { depositFieldsSchema } from '@courier/domain/cash/record-deposit';
import { withCode } from '@courier/domain/validation/field-errors';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TextField } from '../../../ui/form/text-field';
import { LoadingScreen } from '../../../ui/loading-screen';
import { useCashHolders } from '../use-cash-holders';
import { EntryForm } from './entry-form';

/**
 * The form checks the cash in hand that the phone knows. The command does not, because the server
 * keeps money that has moved even when another phone changed the balance meanwhile.
 */
export function DepositScreen(): ReactNode {
  const { t } = useLingui();
  const { isLoaded, getHolder } = useCashHolders();
  const { userId = '' } = useLocalSearchParams<{ userId?: string }>();
  if (!isLoaded) return <LoadingScreen title={t`Bank deposit`} />;
  const { cashInHand } = getHolder(userId);
  const schema = depositFieldsSchema.refine(
    (fields) => fields.amount <= getHolder(fields.userId).cashInHand,
    { path: ['amount'], ...withCode('exceeds_cash_in_hand') },
  );
  return (
    <EntryForm
      title={t`Bank deposit`}
      schema={schema}
      initialValues={{ userId, amount: cashInHand > 0 ? String(cashInHand) : '', note: '' }}
      buildRequest={(input) => ({ name: 'cash.recordDeposit', input })}
    >
      <TextField name="note" label={t`Bank or reference (optional)`} kind="text" />
    </EntryForm>
  );
}
