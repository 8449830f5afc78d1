// Builds conditions on the `receiptSearch` trigram index from typed text.
import { extractScannedCodes } from '@courier/domain/numbers/label-code';
import { normalizePhone } from '@courier/domain/validation/typed-input';

/** A trigram index matches no shorter term. */
const MIN_INDEXED_LENGTH = 3;
const INDEXED_DIGIT_COUNT = 5;

/** A run of digits with the separators of a phone or a receipt number, or a run of letters. */
const TERM_PATTERN = /\d[\d\s.()\p{Pd}\p{Cf}]*|[\p{L}\p{M}]+/gu;

/** Splits `text` into lower-case words and digit runs. A scanned label yields its number alone. */
export function splitSearchTerms(text: string): string[] {
  const [scannedCode] = extractScannedCodes(text);
  if (scannedCode) return [scannedCode.text.toLowerCase()];
  const terms = text.normalize('NFC').toLowerCase().match(TERM_PATTERN) ?? [];
  return terms.map((term) => (/^\d/.test(term) ? term.replace(/\D/g, '') : term));
}

/** Digits that start with 628 are either a phone with its country code or the middle of a number. */
export function listSpellings(term: string): string[] {
  return [...new Set([term, normalizePhone(term)])];
}

/** Most numbers and phones share their first characters, whose index entries are too many to read. */
export function getIndexedSuffix(term: string): string {
  if (/\d$/.test(term)) return term.slice(-INDEXED_DIGIT_COUNT);
  return /^wb[a-z]{3}$/.test(term) ? term.slice(-MIN_INDEXED_LENGTH) : term;
}

/** True when a match of `matchAllTerms` does not prove that the text contains `term`. */
export function needsTextCheck(term: string): boolean {
  return term.length < MIN_INDEXED_LENGTH || getIndexedSuffix(term) !== term;
}

/** Returns an FTS5 expression that matches any of `phrases`, which must contain no double quote. */
export function matchAnyPhrase(phrases: string[]): string {
  return `(${[...new Set(phrases)].map((phrase) => `"${phrase}"`).join(' OR ')})`;
}

/** Returns an FTS5 expression for the indexable `terms`, or undefined when there is none. */
export function matchAllTerms(terms: string[]): string | undefined {
  const indexedTerms = terms.filter((term) => term.length >= MIN_INDEXED_LENGTH);
  if (indexedTerms.length === 0) return undefined;
  return indexedTerms
    .map((term) => matchAnyPhrase(listSpellings(term).map(getIndexedSuffix)))
    .join(' AND ');
}
