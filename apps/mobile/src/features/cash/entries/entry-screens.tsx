import { correctionFieldsSchema } from '@courier/domain/cash/correct-cash';
import { ENTRY_METHODS, PAYMENT_METHODS } from '@courier/domain/cash/ledger-entry';
import { depositFieldsSchema } from '@courier/domain/cash/record-deposit';
import { repaymentFieldsSchema } from '@courier/domain/cash/record-repayment';
import type { ReceiptAccount } from '@courier/domain/cash/settlement';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { ChoiceField } from '../../../ui/form/choice-field';
import { TextField } from '../../../ui/form/text-field';
import { MethodField } from '../method-field';
import { EntryForm } from './entry-form';

export function DepositScreen(): ReactNode {
  const { t } = useLingui();
  const { userId = '' } = useLocalSearchParams<{ userId?: string }>();
  return (
    <EntryForm
      title={t`Bank deposit`}
      schema={depositFieldsSchema}
      initialValues={{ userId, amount: '', note: '' }}
      buildRequest={(input) => ({ name: 'cash.recordDeposit', input })}
    >
      <TextField name="note" label={t`Bank or reference (optional)`} kind="text" />
    </EntryForm>
  );
}

export function RepaymentScreen(): ReactNode {
  const { t } = useLingui();
  const { userId = '' } = useLocalSearchParams<{ userId?: string }>();
  return (
    <EntryForm
      title={t`Repaid shortage`}
      schema={repaymentFieldsSchema}
      initialValues={{ userId, amount: '', method: 'cash', note: '' }}
      buildRequest={(input) => ({ name: 'cash.recordRepayment', input })}
    >
      <MethodField methods={ENTRY_METHODS} />
      <TextField name="note" label={t`Note (optional)`} kind="text" />
    </EntryForm>
  );
}

/** `amount` is signed, and is the correction that would settle the receipt. */
export type CorrectionParams = Partial<
  Record<'userId' | 'amount' | 'receiptId' | 'receiptNumber', string>
> & { paidAt?: ReceiptAccount['paidAt'] };

export function CorrectionScreen(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const {
    userId = '',
    amount,
    receiptId,
    receiptNumber,
    paidAt,
  } = useLocalSearchParams<CorrectionParams>();
  const receipt =
    receiptId && receiptNumber && paidAt ? { receiptId, receiptNumber, paidAt } : undefined;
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
      initialValues={{ userId, ...suggestion, method: 'cash', reason: '' }}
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
      <MethodField methods={receipt ? ENTRY_METHODS : PAYMENT_METHODS} />
      <TextField name="reason" label={t`Reason`} kind="paragraph" />
    </EntryForm>
  );
}
