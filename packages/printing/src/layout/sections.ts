import { IANA_TIME_ZONES, type TimeZone } from '@courier/domain/time/branch-time';
import { LOCALES, type Language } from '@courier/domain/users/user';
import { createBanner, createSpace, createText, type Block } from './blocks';

const SIGNATURE_LINE = '_'.repeat(28);

export interface DocumentOptions {
  language: Language;
  /** True when the document was printed before. */
  isCopy: boolean;
}

/** Formats `timestamp` as `8 Jan 2027, 19:24 WIB`. */
export function formatPrintedTime(
  timestamp: string,
  timeZone: TimeZone,
  language: Language,
): string {
  const localTime = new Date(timestamp).toLocaleString(LOCALES[language], {
    timeZone: IANA_TIME_ZONES[timeZone],
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${localTime} ${timeZone}`;
}

/** The mark is the same word in both languages. */
export function layOutCopyMark(isCopy: boolean): Block[] {
  return isCopy ? [createBanner('COPY', 2)] : [];
}

export function layOutTitle(title: string, ...subtitles: string[]): Block[] {
  return [
    createText(title, { scale: 2, isBold: true, align: 'center' }),
    ...subtitles.map((subtitle) => createText(subtitle, { align: 'center' })),
  ];
}

/** A Code128 with its value beneath it. */
export function layOutBarcode(value: string): Block[] {
  return [{ kind: 'barcode', value }, createText(value, { scale: 2, align: 'center' })];
}

/** A caption, room to sign and a line, with the signer's name beneath it when it is known. */
export function layOutSignatureLine(caption: string, signerName?: string): Block[] {
  return [
    createSpace(),
    createText(caption, { isBold: true }),
    createSpace(2),
    createText(SIGNATURE_LINE),
    ...(signerName ? [createText(signerName)] : []),
  ];
}
