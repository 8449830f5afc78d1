import type {
  AmbiguousCityRule,
  SeveralPricesRule,
  UnknownCityRule,
} from '@courier/domain/tariffs/import-questions';
import type { ColumnRole, RowProblemCode } from '@courier/domain/tariffs/parsed-tariff-file';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const COLUMN_LABELS: Record<ColumnRole, MessageDescriptor> = {
  city: msg`Destination city`,
  service: msg`Service`,
  price: msg`Price per kg`,
  minCharge: msg`Minimum charge`,
  eta: msg`Delivery time`,
  expressPrice: msg`Express price per kg`,
  expressMinCharge: msg`Express minimum charge`,
  expressEta: msg`Express delivery time`,
  minWeight: msg`Minimum weight`,
  cityType: msg`Kota or Kabupaten`,
  province: msg`Province`,
  origin: msg`Origin`,
};

export const PROBLEM_MESSAGES: Record<RowProblemCode, MessageDescriptor> = {
  city_missing: msg`This row has no city.`,
  service_unknown: msg`The service must be Regular or Express.`,
  price_missing: msg`This row has no price.`,
  amount_range: msg`This is a range. A tariff needs one amount.`,
  amount_format: msg`Write the amount in whole rupiah, such as 9,000.`,
  amount_scaled: msg`This column is in thousands or millions. Write whole rupiah.`,
  amount_too_low: msg`This is under Rp 100, so the thousands may be missing.`,
  amount_too_high: msg`This is over Rp 10 billion.`,
  weight_format: msg`Write the minimum weight in kg, such as 10.`,
  eta_format: msg`Write the delivery time in days, such as 2 or 2-4.`,
  date_cell: msg`The spreadsheet turned this into a date. Format the cell as text.`,
  extra_cells: msg`This row has more cells than the header. Look for a stray comma.`,
};

export type Rule = AmbiguousCityRule | UnknownCityRule | SeveralPricesRule;

export const RULE_LABELS: Record<Rule, MessageDescriptor> = {
  kota: msg`All Kota`,
  kabupaten: msg`All Kabupaten`,
  both: msg`Both`,
  suggestion: msg`Use suggestions`,
  highest: msg`Highest`,
  'most-common': msg`Most common`,
  lowest: msg`Lowest`,
  skip: msg`Skip all`,
};

export const REVIEW_TITLES = {
  ambiguousCities: msg`Kota or Kabupaten?`,
  unknownCities: msg`Unknown cities`,
  severalPrices: msg`Several prices for a city`,
  new: msg`New tariffs`,
  changed: msg`Changed tariffs`,
  unchanged: msg`Unchanged tariffs`,
  problems: msg`Problems`,
};

export type ReviewList = keyof typeof REVIEW_TITLES;
