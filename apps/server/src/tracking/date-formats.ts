import { IANA_TIME_ZONES, type TimeZone } from '@courier/domain/time/branch-time';

export interface DateFormats {
  date: Intl.DateTimeFormat;
  timesByZone: Record<TimeZone, Intl.DateTimeFormat>;
}

/** Creating a format takes far longer than using one, so all pages share these. */
export function createDateFormats(locale: string): DateFormats {
  const timeFormats = Object.entries(IANA_TIME_ZONES).map(([name, timeZone]) => [
    name,
    new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone }),
  ]);
  return {
    date: new Intl.DateTimeFormat(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
    timesByZone: Object.fromEntries(timeFormats) as DateFormats['timesByZone'],
  };
}
