import type { Language } from '../users/user';

const THOUSANDS_SEPARATORS: Record<Language, string> = { id: '.', en: ',' };

/**
 * Formats whole rupiah as `Rp 27.000` in Indonesian and `Rp 27,000` in English. The result is ASCII
 * and the same on every engine, unlike that of `Intl.NumberFormat`.
 */
export function formatRupiah(amount: number, language: Language): string {
  const digits = String(Math.abs(amount)).replace(
    /\B(?=(\d{3})+$)/g,
    THOUSANDS_SEPARATORS[language],
  );
  return `${amount < 0 ? '-' : ''}Rp ${digits}`;
}
