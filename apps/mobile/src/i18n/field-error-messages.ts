import type { FieldErrorCode } from '@courier/domain/validation/field-errors';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const FIELD_ERROR_MESSAGES: Record<FieldErrorCode, MessageDescriptor> = {
  invalid: msg`Check this value`,
  required: msg`Required`,
  name_length: msg`Enter a name of 2 to 60 characters`,
  phone_format: msg`Use a mobile number of 10 to 14 digits that starts with 08 or +628`,
  email_format: msg`Enter a full email address`,
  password_length: msg`Use 8 to 128 characters`,
  password_wrong: msg`This is not your current password`,
  email_taken: msg`Another user already has this email`,
  address_too_short: msg`Enter the full address, at least 10 characters`,
  address_too_long: msg`Use at most 300 characters`,
  text_too_long: msg`Use at most 500 characters`,
  city_unknown: msg`Choose a city from the list`,
  postal_format: msg`Use 5 digits`,
  weight_format: msg`Enter a weight such as 2.3`,
  weight_range: msg`Use 0.1 to 150 kg`,
  dimension_range: msg`Use a whole number, 1 to 300 cm`,
  pieces_range: msg`Use 1 to 50 pieces`,
  amount_format: msg`Enter whole rupiah, such as 150,000`,
  amount_range: msg`Use Rp 0 to Rp 10 billion`,
  exceeds_cash_in_hand: msg`That is more than the cash in hand`,
  exceeds_amount_owed: msg`That is more than is owed`,
  date_range: msg`Choose a day within a year after the first day`,
  price_range: msg`Use Rp 1 to Rp 10 billion`,
  rate_too_low: msg`Enter the full price, such as 9,000`,
  eta_range: msg`Enter a whole number of days, up to 90`,
  too_many_photos: msg`Use at most 3 photos`,
};
