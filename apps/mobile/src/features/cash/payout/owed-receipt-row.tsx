import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters-context';
import { useFormField } from '../../../ui/form/use-form-field';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { AmountRow } from '../amount-row';

export function isCodCollected({ paidAtDoor, codAmount }: Receipt): boolean {
  return paidAtDoor >= codAmount;
}

/** A checkbox that includes `receipt` in the form's `receiptIds`. */
export function OwedReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { value: selectedIds, setValue } = useFormField<string[]>('receiptIds');
  const isSelected = selectedIds.includes(receipt.id);
  const collected = formatMoney(receipt.paidAtDoor);

  function toggleSelection(): void {
    setValue(
      isSelected ? selectedIds.filter((id) => id !== receipt.id) : [...selectedIds, receipt.id],
    );
  }

  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={toggleSelection}>
      <AmountRow
        icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        title={receipt.number}
        amount={receipt.codAmount}
        detail={receipt.recipientName}
      >
        {!isCodCollected(receipt) && (
          <Text variant="detail" tone="problem">{t`Only ${collected} was collected`}</Text>
        )}
      </AmountRow>
    </Touchable>
  );
}
