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

const THREE_DIGITS = Array.from({ length: 1000 }, (_value, index) =>
  String(index).padStart(3, '0'),
);
const TWO_DIGITS = THREE_DIGITS.slice(0, 60).map((digits) => digits.slice(1));
const MAX_CACHED_DATE_COUNT = 1000;
const datesByDayIndex = new Map<number, string>();

/** A half-open interval of UTC timestamps: `start <= timestamp < end`. */
export interface TimeRange {
  start: string;
  end: string;
}

function formatUtcDate(dayIndex: number): string {
  let date = datesByDayIndex.get(dayIndex);
  if (date === undefined) {
    const timestamp = new Date(dayIndex * DAY_MS).toISOString();
    date = timestamp.slice(0, timestamp.indexOf('T'));
    if (datesByDayIndex.size === MAX_CACHED_DATE_COUNT) datesByDayIndex.clear();
    datesByDayIndex.set(dayIndex, date);
  }
  return date;
}

/** Equals `new Date(epochMs).toISOString()`, which is too slow to call for every event that is read. */
export function toTimestamp(epochMs: number): string {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const timeMs = epochMs - dayIndex * DAY_MS;
  const hours = TWO_DIGITS[Math.floor(timeMs / HOUR_MS)];
  const minutes = TWO_DIGITS[Math.floor(timeMs / 60_000) % 60];
  const seconds = TWO_DIGITS[Math.floor(timeMs / 1000) % 60];
  const milliseconds = THREE_DIGITS[Math.floor(timeMs) % 1000];
  return `${formatUtcDate(dayIndex)}T${hours}:${minutes}:${seconds}.${milliseconds}Z`;
}

/** Returns the calendar date (`YYYY-MM-DD`) of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: string, timeZone: TimeZone): string {
  return toTimestamp(Date.parse(timestamp) + UTC_OFFSET_MS[timeZone]).slice(0, 10);
}

export function getDayRange(date: string, timeZone: TimeZone): TimeRange {
  const startMs = Date.parse(date) - UTC_OFFSET_MS[timeZone];
  return { start: toTimestamp(startMs), end: toTimestamp(startMs + DAY_MS) };
}

/** Returns the first time at which the day of `epochMs` has ended in one of the time zones. */
export function getEarliestDayEndMs(epochMs: number): number {
  const remainingMs = TIME_ZONES.map((zone) => DAY_MS - ((epochMs + UTC_OFFSET_MS[zone]) % DAY_MS));
  return epochMs + Math.min(...remainingMs);
}

export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}
