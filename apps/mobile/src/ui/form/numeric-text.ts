// A form holds an amount as plain digits, and its field shows them with thousands separators.
import { groupThousands } from '@courier/domain/money/format-rupiah';
import type { Language } from '@courier/domain/users/user';

const PLAIN_DIGITS_PATTERN = /^\d+$/;
const DECIMAL_SEPARATORS: Record<Language, string> = { id: ',', en: '.' };

export function formatAmountText(value: string, language: Language): string {
  return PLAIN_DIGITS_PATTERN.test(value) ? groupThousands(value, language) : value;
}

/**
 * Removes from `editedText` the separators that `formatAmountText` added to `previousValue`. They
 * would otherwise change the amount: `125.000` without its last digit parses as 125. Text with a
 * separator of the user's own is returned unchanged.
 */
export function unformatAmountText(
  editedText: string,
  previousValue: string,
  language: Language,
): string {
  if (!PLAIN_DIGITS_PATTERN.test(previousValue)) return editedText;
  const addedSeparators = groupThousands(previousValue, language).replace(/\d/g, '');
  const hasOnlyAddedSeparators = addedSeparators.startsWith(editedText.replace(/\d/g, ''));
  return hasOnlyAddedSeparators ? editedText.replace(/\D/g, '') : editedText;
}

export function formatDecimalText(value: string, language: Language): string {
  return value.replace('.', DECIMAL_SEPARATORS[language]);
}
