import { formatRupiah } from '@courier/domain/money/format-rupiah';
import {
  addDays,
  getLocalDate,
  IANA_TIME_ZONES,
  type TimeZone,
} from '@courier/domain/time/branch-time';
import { LOCALES, type Language } from '@courier/domain/users/user';

const NO_BREAK_SPACE = '\u00a0';

/** A `date` is a calendar date (`YYYY-MM-DD`). A `timestamp` is shown in the branch's time zone. */
export interface Formatters {
  /** The current calendar date in the branch's time zone. */
  today: string;
  /** `Rp 27,000` */
  formatMoney: (rupiah: number) => string;
  /** `1,250.5` */
  formatNumber: (value: number) => string;
  /** `2.3 kg` */
  formatWeight: (weightKg: number) => string;
  /** `09:52` */
  formatTime: (timestamp: string) => string;
  /** `Today 09:52`, `6 Jan 21:10` */
  formatDateTime: (timestamp: string) => string;
  /** `09:52` today, `Yesterday 21:10` otherwise. */
  formatRecentTime: (timestamp: string) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, `6 Jan`, or `30 Dec 2025` in another year. */
  formatDate: (date: string) => string;
  /** `6 Jan`, never a relative name. */
  formatShortDate: (date: string) => string;
  /** `Thursday 7 January` */
  formatLongDate: (date: string) => string;
  /** `January 2027` */
  formatMonth: (date: string) => string;
  /** `Thu` */
  formatWeekday: (date: string) => string;
}

interface FormatterSettings {
  language: Language;
  timeZone: TimeZone;
  today: string;
  dayNames: { yesterday: string; today: string; tomorrow: string };
}

export function createFormatters({
  language,
  timeZone,
  today,
  dayNames,
}: FormatterSettings): Formatters {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale);
  const relativeNames = new Map([
    [addDays(today, -1), dayNames.yesterday],
    [today, dayNames.today],
    [addDays(today, 1), dayNames.tomorrow],
  ]);

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    // A calendar date parses as midnight UTC.
    const dateFormat = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
    return (isoText) => dateFormat.format(new Date(isoText));
  }

  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatWithYear = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatTime = createDateFormatter({
    timeZone: IANA_TIME_ZONES[timeZone],
    hour: '2-digit',
    minute: '2-digit',
  });
  const formatShortDate = (date: string): string =>
    date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatWithYear(date);
  const formatDate = (date: string): string => relativeNames.get(date) ?? formatShortDate(date);
  const formatDateTime = (timestamp: string): string =>
    `${formatDate(getLocalDate(timestamp, timeZone))} ${formatTime(timestamp)}`;

  return {
    today,
    formatMoney: (rupiah) => formatRupiah(rupiah, language).replace(' ', NO_BREAK_SPACE),
    formatNumber: (value) => numberFormat.format(value),
    formatWeight: (weightKg) => `${numberFormat.format(weightKg)}${NO_BREAK_SPACE}kg`,
    formatTime,
    formatDateTime,
    formatRecentTime: (timestamp) =>
      getLocalDate(timestamp, timeZone) === today
        ? formatTime(timestamp)
        : formatDateTime(timestamp),
    formatDate,
    formatShortDate,
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
  };
}
