import { correctionFieldsSchema } from '@courier/domain/cash/correct-cash';
import { ENTRY_METHODS, PAYMENT_METHODS } from '@courier/domain/cash/ledger-entry';
import { depositFieldsSchema } from '@courier/domain/cash/record-deposit';
import { repaymentFieldsSchema } from '@courier/domain/cash/record-repayment';
import type { ReceiptAccount } from '@courier/domain/cash/settlement';
import { withCode } from '@courier/domain/validation/field-errors';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { ChoiceField } from '../../../ui/form/choice-field';
import { TextField } from '../../../ui/form/text-field';
import { MethodField } from '../method-field';
import { MissingRecordScreen } from '../missing-record-screen';
import { useCashHolders } from '../use-cash-holders';
import { EntryForm } from './entry-form';

// The forms check the balances that the phone knows. The commands do not, because the server keeps
// money that has moved even when another phone changed a balance meanwhile.

export function DepositScreen(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const { isLoaded, getHolder } = useCashHolders();
  const { userId = '' } = useLocalSearchParams<{ userId?: string }>();
  if (!isLoaded) return <MissingRecordScreen title={t`Bank deposit`} isLoading />;
  const { cashInHand } = getHolder(userId);
  const schema = depositFieldsSchema.refine(
    (fields) => fields.amount <= getHolder(fields.userId).cashInHand,
    { path: ['amount'], ...withCode('exceeds_cash_in_hand') },
  );
  return (
    <EntryForm
      title={t`Bank deposit`}
      schema={schema}
      initialValues={{ userId, amount: cashInHand > 0 ? formatNumber(cashInHand) : '', note: '' }}
      buildRequest={(input) => ({ name: 'cash.recordDeposit', input })}
    >
      <TextField name="note" label={t`Bank or reference (optional)`} kind="text" />
    </EntryForm>
  );
}

/** With `isRefund`, it gives back what was repaid beyond the shortage. */
export function RepaymentScreen(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const { isLoaded, getHolder } = useCashHolders();
  const { userId = '', ...params } = useLocalSearchParams<{ userId?: string; isRefund?: string }>();
  const isRefund = params.isRefund === 'true';
  const title = isRefund ? t`Refund a repayment` : t`Repaid shortage`;
  if (!isLoaded) return <MissingRecordScreen title={title} isLoading />;
  const getOwedAmount = (id: string): number =>
    Math.max(0, isRefund ? -getHolder(id).shortage : getHolder(id).shortage);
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
        amount: formatNumber(getOwedAmount(userId)),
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

/** `amount` is signed, and is the correction that would settle the receipt. */
export type CorrectionParams = Partial<
  Record<'userId' | 'amount' | 'method' | 'receiptId' | 'receiptNumber' | 'isDisputed', string>
> & { paidAt?: ReceiptAccount['paidAt'] };

export function CorrectionScreen(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const {
    userId = '',
    amount,
    method = 'cash',
    isDisputed,
    receiptId,
    receiptNumber,
    paidAt,
  } = useLocalSearchParams<CorrectionParams>();
  const receipt =
    receiptId && receiptNumber && paidAt ? { receiptId, receiptNumber, paidAt } : undefined;
  // A write-off moves no money, so it would leave a false claim on its claimant.
  const canWriteOff = receipt !== undefined && isDisputed !== 'true';
  const signedAmount = Number(amount);
  const suggestion = signedAmount
    ? {
        amount: formatNumber(Math.abs(signedAmount)),
        direction: signedAmount > 0 ? 'add' : 'subtract',
      }
    : { amount: '', direction: null };
  return (
    <EntryForm
      title={t`Correction`}
      subtitle={receiptNumber}
      schema={correctionFieldsSchema}
      initialValues={{ userId, ...suggestion, method, reason: '' }}
      buildRequest={(input) => ({ name: 'cash.correct', input: { ...input, receipt } })}
    >
      <ChoiceField
        name="direction"
        label={t`Compared with the ledger, they took`}
        layout="chips"
        choices={[
          { value: 'add', label: t`This much more` },
          { value: 'subtract', label: t`This much less` },
        ]}
      />
      <MethodField methods={canWriteOff ? ENTRY_METHODS : PAYMENT_METHODS} />
      <TextField name="reason" label={t`Reason`} kind="paragraph" />
    </EntryForm>
  );
}
