import { addDays, getDayRange, getLocalDate, HOUR_MS, type TimeZone } from '../time/branch-time';
import { PICKUP_WINDOWS, type Pickup, type PickupWindow } from './pickup';

const END_HOURS: Record<PickupWindow, number> = { '08-12': 12, '12-16': 16, '16-20': 20 };

/** Returns the earliest window that has at least one hour left at `now`. */
export function getNextWindow(now: string, timeZone: TimeZone): Pick<Pickup, 'date' | 'window'> {
  const date = getLocalDate(now, timeZone);
  const localHour = (Date.parse(now) - Date.parse(getDayRange(date, timeZone).start)) / HOUR_MS;
  const window = PICKUP_WINDOWS.find((candidate) => END_HOURS[candidate] - localHour >= 1);
  return window ? { date, window } : { date: addDays(date, 1), window: '08-12' };
}
