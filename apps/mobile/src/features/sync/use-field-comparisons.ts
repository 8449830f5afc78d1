import type { EditConflict } from '@courier/client/outbox/edit-conflicts';
import type { PickupFields } from '@courier/domain/pickups/pickup-fields';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { ReceiptFields } from '@courier/domain/receipts/receipt-fields';
import { getOverride } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/formatters-context';
import { SERVICE_LABELS, SHIPPING_PAYMENT_LABELS } from '../../i18n/labels';
import { formatWindow } from '../pickups/format-window';

export interface FieldComparison {
  label: string;
  currentValue: string;
  localValue: string;
}

/** The label and the formatted value of each field. A new field without an entry is a type error. */
type FieldTexts<Name extends string> = Record<Name, [label: string, value: string]>;

function compareFields<Name extends string>(
  current: FieldTexts<Name>,
  local: FieldTexts<Name>,
): FieldComparison[] {
  return (Object.keys(current) as Name[]).map((name) => {
    const [label, currentValue] = current[name];
    const [, localValue] = local[name];
    return { label, currentValue, localValue };
  });
}

export function useFieldComparisons(conflict: EditConflict): FieldComparison[] {
  const { t } = useLingui();
  const { formatDate, formatMoney, formatNumber, formatWeight } = useFormatters();

  function formatReceipt({
    fields,
    quote: { override },
  }: QuotedReceipt): FieldTexts<keyof ReceiptFields | 'override'> {
    return {
      senderName: [t`Sender name`, fields.senderName],
      senderPhone: [t`Sender phone`, fields.senderPhone],
      senderAddress: [t`Sender address`, fields.senderAddress],
      recipientName: [t`Recipient name`, fields.recipientName],
      recipientPhone: [t`Recipient phone`, fields.recipientPhone],
      recipientAddress: [t`Recipient address`, fields.recipientAddress],
      destinationCity: [t`Destination city`, fields.destinationCity],
      recipientPostal: [t`Postal code`, fields.recipientPostal],
      description: [t`Contents`, fields.description],
      pieces: [t`Pieces`, formatNumber(fields.pieces)],
      weightKg: [t`Actual weight`, formatWeight(fields.weightKg)],
      lengthCm: [t`Length (cm)`, formatNumber(fields.lengthCm)],
      widthCm: [t`Width (cm)`, formatNumber(fields.widthCm)],
      heightCm: [t`Height (cm)`, formatNumber(fields.heightCm)],
      declaredValue: [t`Declared value`, formatMoney(fields.declaredValue)],
      insured: [t`Insurance`, fields.insured ? t`Yes` : t`No`],
      service: [t`Service`, t(SERVICE_LABELS[fields.service])],
      shippingPayment: [t`Payment`, t(SHIPPING_PAYMENT_LABELS[fields.shippingPayment])],
      codAmount: [t`COD amount`, formatMoney(fields.codAmount)],
      override: [
        t`Manual shipping cost`,
        override ? `${formatMoney(override.shippingCost)} · ${override.reason}` : '',
      ],
    };
  }

  function formatPickup(fields: PickupFields): FieldTexts<keyof PickupFields> {
    return {
      senderName: [t`Sender name`, fields.senderName],
      senderPhone: [t`Sender phone`, fields.senderPhone],
      senderAddress: [t`Sender address`, fields.senderAddress],
      estPieces: [t`Pieces`, formatNumber(fields.estPieces)],
      estWeightKg: [t`Weight (kg)`, formatNumber(fields.estWeightKg)],
      date: [t`Date`, formatDate(fields.date)],
      window: [t`Time window`, formatWindow(fields.window)],
      notes: [t`Notes`, fields.notes],
    };
  }

  if (conflict.type === 'pickup') {
    return compareFields(formatPickup(conflict.current), formatPickup(conflict.local));
  }
  const current = { fields: conflict.current, quote: { override: getOverride(conflict.current) } };
  return compareFields(formatReceipt(current), formatReceipt(conflict.local));
}
