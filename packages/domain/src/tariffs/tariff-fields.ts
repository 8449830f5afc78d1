import * as z from 'zod';
import { withCode } from '../validation/field-errors';
import { amountField, cityField, createIntegerField, withFallback } from '../validation/fields';
import { SERVICES } from './tariff';

/** A lower price is a mistyped one, such as 9 for 9.000. */
export const MIN_PRICE_PER_KG = 100;

export const MAX_ETA_DAYS = 90;

export const tariffFieldsSchema = z.object({
  destinationCity: cityField,
  service: z.enum(SERVICES, withCode('required')),
  pricePerKg: amountField.refine((price) => price >= MIN_PRICE_PER_KG, withCode('rate_too_low')),
  minCharge: withFallback(amountField, 0),
  /** 0 when the route has no estimate. */
  etaDays: withFallback(createIntegerField(0, MAX_ETA_DAYS, 'eta_range'), 0),
});

export type TariffFields = z.output<typeof tariffFieldsSchema>;

export function hasSameTerms(left: TariffFields, right: TariffFields): boolean {
  return (
    left.pricePerKg === right.pricePerKg &&
    left.minCharge === right.minCharge &&
    left.etaDays === right.etaDays
  );
}
