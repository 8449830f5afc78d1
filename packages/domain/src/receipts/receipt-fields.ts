import * as z from 'zod';
import { MAX_ETA_DAYS } from '../tariffs/tariff-fields';
import { SERVICES } from '../tariffs/tariff';
import { withCode } from '../validation/field-errors';
import {
  addressField,
  amountField,
  cityField,
  dimensionField,
  idField,
  nameField,
  phoneField,
  piecesField,
  postalField,
  requiredTextField,
  weightField,
  withFallback,
} from '../validation/fields';
import { SHIPPING_PAYMENTS } from './receipt';

/** The fields that a user enters on a receipt. */
export const receiptFieldsSchema = z.object({
  senderName: nameField,
  senderPhone: phoneField,
  senderAddress: addressField,
  recipientName: nameField,
  recipientPhone: phoneField,
  recipientAddress: addressField,
  destinationCity: cityField,
  recipientPostal: withFallback(postalField, ''),
  description: requiredTextField,
  pieces: piecesField,
  weightKg: weightField,
  lengthCm: dimensionField,
  widthCm: dimensionField,
  heightCm: dimensionField,
  declaredValue: withFallback(amountField, 0),
  insured: z.boolean().default(false),
  service: z.enum(SERVICES, withCode('required')),
  shippingPayment: z.enum(SHIPPING_PAYMENTS).default('cash'),
  codAmount: withFallback(amountField, 0),
});

export const overrideSchema = z.object({ shippingCost: amountField, reason: requiredTextField });

/** How the caller priced the receipt. Each amount that is present must equal the computed one. */
export const quoteSchema = z.object({
  /** Defaults to the route's current tariff version. */
  tariffId: idField.optional(),
  override: overrideSchema.optional(),
  chargeableKg: z.number().optional(),
  shippingCost: z.number().optional(),
  insuranceCost: z.number().optional(),
  totalCost: z.number().optional(),
  /** Used only when a restore has lost the tariff version. */
  etaDays: z.int().min(0).max(MAX_ETA_DAYS).optional(),
  /** The cost that `override` replaces. It counts only when a restore lost the tariff version. */
  computedShippingCost: amountField.optional(),
});

export type ReceiptFields = z.output<typeof receiptFieldsSchema>;
export type Quote = z.output<typeof quoteSchema>;
