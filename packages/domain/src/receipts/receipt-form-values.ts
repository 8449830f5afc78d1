import * as z from 'zod';
import type { Service } from '../tariffs/tariff';
import type { Receipt, ShippingPayment } from './receipt';
import {
  overrideSchema,
  receiptFieldsSchema,
  type Quote,
  type ReceiptFields,
} from './receipt-fields';

export type Override = NonNullable<Quote['override']>;

type TypedField = Exclude<keyof ReceiptFields, 'insured' | 'service' | 'shippingPayment'>;

/** The receipt form as the user has typed it, valid or not. */
export interface ReceiptFormValues extends Record<TypedField, string> {
  insured: boolean;
  service: Service;
  shippingPayment: ShippingPayment;
  override: { isEnabled: boolean; shippingCost: string; reason: string };
}

export const receiptFormSchema = receiptFieldsSchema.extend({
  override: z
    .discriminatedUnion('isEnabled', [
      z.object({ isEnabled: z.literal(false) }),
      overrideSchema.extend({ isEnabled: z.literal(true) }),
    ])
    .transform((override): Override | undefined =>
      override.isEnabled
        ? { shippingCost: override.shippingCost, reason: override.reason }
        : undefined,
    ),
});

export const EMPTY_FORM_VALUES: ReceiptFormValues = {
  senderName: '',
  senderPhone: '',
  senderAddress: '',
  recipientName: '',
  recipientPhone: '',
  recipientAddress: '',
  destinationCity: '',
  recipientPostal: '',
  description: '',
  pieces: '1',
  weightKg: '',
  lengthCm: '',
  widthCm: '',
  heightCm: '',
  declaredValue: '',
  insured: false,
  service: 'regular',
  shippingPayment: 'cash',
  codAmount: '',
  override: { isEnabled: false, shippingCost: '', reason: '' },
};

export function getOverride({ shippingCost, overrideReason }: Receipt): Override | undefined {
  return overrideReason === null ? undefined : { shippingCost, reason: overrideReason };
}

function formatOptionalAmount(amount: number): string {
  return amount === 0 ? '' : String(amount);
}

export function toFormValues(fields: ReceiptFields, override?: Override): ReceiptFormValues {
  return {
    senderName: fields.senderName,
    senderPhone: fields.senderPhone,
    senderAddress: fields.senderAddress,
    recipientName: fields.recipientName,
    recipientPhone: fields.recipientPhone,
    recipientAddress: fields.recipientAddress,
    destinationCity: fields.destinationCity,
    recipientPostal: fields.recipientPostal,
    description: fields.description,
    pieces: String(fields.pieces),
    weightKg: String(fields.weightKg),
    lengthCm: String(fields.lengthCm),
    widthCm: String(fields.widthCm),
    heightCm: String(fields.heightCm),
    declaredValue: formatOptionalAmount(fields.declaredValue),
    insured: fields.insured,
    service: fields.service,
    shippingPayment: fields.shippingPayment,
    codAmount: formatOptionalAmount(fields.codAmount),
    override: override
      ? { isEnabled: true, shippingCost: String(override.shippingCost), reason: override.reason }
      : EMPTY_FORM_VALUES.override,
  };
}

export type Sender = Pick<Receipt, 'senderName' | 'senderPhone' | 'senderAddress'>;

export function createSenderFormValues({
  senderName,
  senderPhone,
  senderAddress,
}: Sender): ReceiptFormValues {
  return { ...EMPTY_FORM_VALUES, senderName, senderPhone, senderAddress };
}
