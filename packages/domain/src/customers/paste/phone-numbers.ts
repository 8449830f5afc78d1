import { phoneField } from '../../validation/fields';

const PREFIX = String.raw`(?:\(?\+?62\)?[ -]?0?|\(?0)\(?8`;
/** After ten digits, a further group has at most four, so that a postal code is not taken for one. */
const PHONE_PATTERN = new RegExp(
  String.raw`(?<![\d/])${PREFIX}(?:\d{8,12}|(?:\)? ?[.-]? ?\d){8}\d*(?:[ .-]\d{1,4})?)(?!\d)`,
  'g',
);

export function parsePhone(text: string): string | undefined {
  return phoneField.safeParse(text).data;
}

/** Returns the mobile numbers in `text` in their stored form, and the texts around them. */
export function splitAtPhones(text: string): { phones: string[]; remainders: string[] } {
  const phones = (text.match(PHONE_PATTERN) ?? []).flatMap((match) => parsePhone(match) ?? []);
  return { phones, remainders: text.split(PHONE_PATTERN) };
}
