import type { Language } from '../users/user';

const THOUSANDS_SEPARATORS: Record<Language, string> = { id: '.', en: ',' };

export function groupThousands(digits: string, language: Language): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, THOUSANDS_SEPARATORS[language]);
}

/**
 * Formats whole rupiah as `Rp 27.000` in Indonesian and `Rp 27,000` in English. The result is ASCII
 * and the same on every engine, unlike that of `Intl.NumberFormat`.
 */
export function formatRupiah(amount: number, language: Language): string {
  const digits = groupThousands(String(Math.abs(amount)), language);
  return `${amount < 0 ? '-' : ''}Rp ${digits}`;
}
