export const DAY_MS = 86_400_000;
export const HOUR_MS = 3_600_000;

export const TIME_ZONES = ['WIB', 'WITA', 'WIT'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

// Indonesia has no daylight saving time, so each zone is a fixed offset.
const UTC_OFFSET_MS: Record<TimeZone, number> = {
  WIB: 7 * HOUR_MS,
  WITA: 8 * HOUR_MS,
  WIT: 9 * HOUR_MS,
};

export const IANA_TIME_ZONES: Record<TimeZone, string> = {
  WIB: 'Asia/Jakarta',
  WITA: 'Asia/Makassar',
  WIT: 'Asia/Jayapura',
};

/** A half-open interval of UTC timestamps: `start <= timestamp < end`. */
export interface TimeRange {
  start: string;
  end: string;
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns the calendar date (`YYYY-MM-DD`) of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: string, timeZone: TimeZone): string {
  return toTimestamp(Date.parse(timestamp) + UTC_OFFSET_MS[timeZone]).slice(0, 10);
}

export function getDayRange(date: string, timeZone: TimeZone): TimeRange {
  const startMs = Date.parse(date) - UTC_OFFSET_MS[timeZone];
  return { start: toTimestamp(startMs), end: toTimestamp(startMs + DAY_MS) };
}

export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}
