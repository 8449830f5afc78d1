import { addDays, getLocalDate, type TimeZone } from '../time/branch-time';
import type { Receipt } from './receipt';

/** Returns the date by which the tariff expects delivery, or null when it has no estimate. */
export function getExpectedDate(
  { createdAt, etaDays }: Pick<Receipt, 'createdAt' | 'etaDays'>,
  timeZone: TimeZone,
): string | null {
  return etaDays ? addDays(getLocalDate(createdAt, timeZone), etaDays) : null;
}
