import { correctionFieldsSchema } from '@courier/domain/cash/correct-cash';
import { ENTRY_METHODS, PAYMENT_METHODS } from '@courier/domain/cash/ledger-entry';
import type { ReceiptAccount } from '@courier/domain/cash/settlement';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../ui/form/choice-field';
import { TextField } from '../../../ui/form/text-field';
import { MethodField } from '../method-field';
import { EntryForm } from './entry-form';

/** `amount` is signed, and is the correction that would settle the receipt. */
export type CorrectionParams = Partial<
  Record<'userId' | 'amount' | 'method' | 'receiptId' | 'receiptNumber' | 'isDisputed', string>
> & { paidAt?: ReceiptAccount['paidAt'] };

export function CorrectionScreen(): ReactNode {
  const { t } = useLingui();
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
        amount: String(Math.abs(signedAmount)),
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
