import type { ZodError } from 'zod';

const FIELD_ERROR_CODES = [
  'invalid',
  'required',
  'name_length',
  'phone_format',
  'email_format',
  'password_length',
  'password_wrong',
  'email_taken',
  'address_too_short',
  'address_too_long',
  'text_too_long',
  'city_unknown',
  'postal_format',
  'weight_format',
  'weight_range',
  'dimension_range',
  'pieces_range',
  'amount_format',
  'amount_range',
  'price_range',
  'date_range',
  'exceeds_cash_in_hand',
  'exceeds_amount_owed',
  'rate_too_low',
  'eta_range',
  'too_many_photos',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** The first error of each invalid field, keyed by its dotted path. */
export type FieldErrors = Record<string, FieldErrorCode>;

/** Builds zod parameters that report `code` as the issue message. */
export function withCode(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

export function getFieldErrors(error: ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??=
      FIELD_ERROR_CODES.find((code) => code === issue.message) ?? 'invalid';
  }
  return fieldErrors;
}
