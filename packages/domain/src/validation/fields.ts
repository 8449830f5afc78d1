// Field schemas shared by forms, commands and endpoints. Each accepts typed text as well as the
// stored value, and parsing its own output again changes nothing.
import * as z from 'zod';
import { isCityName } from '../cities/cities';
import { withCode, type FieldErrorCode } from './field-errors';
import { LIMITS } from './limits';
import { normalizePhone, normalizeText, parseDecimal, parseRupiah } from './typed-input';

type NumericField = z.ZodType<number, number | string>;

function createNumericField(
  parseText: (text: string) => number,
  schema: z.ZodNumber,
): NumericField {
  return z
    .union([z.number(), z.string().trim().min(1, withCode('required'))], withCode('required'))
    .transform((value) => (typeof value === 'string' ? parseText(value) : value))
    .pipe(schema);
}

export function createIntegerField(min: number, max: number, code: FieldErrorCode): NumericField {
  const error = withCode(code);
  return createNumericField(
    parseDecimal,
    z.number(error).int(error).min(min, error).max(max, error),
  );
}

type FallbackField<Output, Input, Fallback> = z.ZodPipe<
  z.ZodOptional<z.ZodType<Output | null, Input | string | null>>,
  z.ZodTransform<NonNullable<Output> | Fallback, Output | null | undefined>
>;

/** Makes `field` optional: an absent, null or blank value parses to `fallback`. */
export function withFallback<Output, Input, Fallback>(
  field: z.ZodType<Output, Input>,
  fallback: Fallback,
): FallbackField<Output, Input, Fallback> {
  const replaceBlank = (value: Input | string | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z
    .preprocess(replaceBlank, field.nullable())
    .optional()
    .transform((value) => value ?? fallback);
}

// PostgreSQL returns UUIDs in lower case, so record ids are compared in that form.
export const idField = z.guid().toLowerCase();

const MAX_TIME_MS = Date.parse('2999-12-31T23:59:59.999Z');

/**
 * Normalizes to UTC with milliseconds, so that timestamps compare correctly as strings. A time past
 * `MAX_TIME_MS` is clamped, because a step is stamped after the latest event and must stay valid.
 */
export const timestampField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(Math.min(Date.parse(text), MAX_TIME_MS)).toISOString())
  .pipe(z.string().regex(/^[12]\d{3}-/));

export const dateField = z.iso.date(withCode('required')).regex(/^[12]/);

const textField = z.string(withCode('required')).overwrite(normalizeText);

const freeTextField = textField.max(LIMITS.freeTextLength, withCode('text_too_long'));

export const requiredTextField = freeTextField.min(1, withCode('required'));

export const optionalTextField = withFallback(freeTextField, '');

export const nameField = textField
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(2, withCode('name_length'))
  .max(60, withCode('name_length'));

export const phoneField = textField
  .overwrite(normalizePhone)
  .regex(/^08\d{8,12}$/, withCode('phone_format'));

export const emailField = textField
  .toLowerCase()
  .max(254, withCode('email_format'))
  .regex(z.regexes.html5Email, withCode('email_format'));

export const addressField = textField
  .min(10, withCode('address_too_short'))
  .max(LIMITS.addressLength, withCode('address_too_long'));

export const cityField = textField
  .min(1, withCode('required'))
  .refine(isCityName, withCode('city_unknown'));

export const postalField = textField.regex(/^(\d{5})?$/, withCode('postal_format'));

export const weightField = createNumericField(
  parseDecimal,
  z
    .number(withCode('weight_format'))
    .min(0.1, withCode('weight_range'))
    .max(150, withCode('weight_range'))
    .overwrite((weightKg) => Math.round(weightKg * 1000) / 1000),
);

export const dimensionField = createIntegerField(1, 300, 'dimension_range');

export const piecesField = createIntegerField(1, LIMITS.piecesPerReceipt, 'pieces_range');

function createAmountField(min: number, rangeCode: FieldErrorCode): NumericField {
  return createNumericField(
    parseRupiah,
    z
      .number(withCode('amount_format'))
      .min(min, withCode(rangeCode))
      .max(LIMITS.amountRupiah, withCode(rangeCode))
      .int(withCode('amount_format')),
  );
}

export const amountField = createAmountField(0, 'amount_range');

export const positiveAmountField = createAmountField(1, 'price_range');
