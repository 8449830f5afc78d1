/** Removes separators and invisible format characters, and rewrites `+628…` and `628…` to `08…`. */
export function normalizePhone(text: string): string {
  return text.replace(/[\s.()\p{Pd}\p{Cf}]/gu, '').replace(/^\+?620?8/, '08');
}

/** Parses a decimal with a comma or a period as its separator. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const decimal = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : NaN;
}

/**
 * Parses whole rupiah such as `1.500.000`, `1,500,000`, `Rp 1500000` and `Rp9.000,00`.
 * Returns NaN when a separator does not delimit thousands, as in `4,5`.
 */
export function parseRupiah(text: string): number {
  const amount = text
    .replace(/\s/g, '')
    .replace(/^(Rp\.?|IDR)/i, '')
    .replace(/[.,](-|00?)$/, '');
  const isWellFormed = /^\d+$/.test(amount) || /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.test(amount);
  return isWellFormed ? Number(amount.replace(/[.,]/g, '')) : NaN;
}

/**
 * Trims `text` and replaces control characters other than line feeds with spaces. PostgreSQL
 * cannot store NUL or an unpaired surrogate, so those must not reach a record.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
}
