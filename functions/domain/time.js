import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { PARIS_TIME_ZONE } from './regions.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the `YYYY-MM-DD` date of `time` in `timeZone`. */
export function getCalendarDate(time, timeZone = PARIS_TIME_ZONE) {
  return lightFormat(new TZDate(time, timeZone), 'yyyy-MM-dd');
}

/** Returns the `YYYY-MM` month of `time` in Paris, the calendar of rankings and statistics. */
export function getMonth(time) {
  return getCalendarDate(time).slice(0, 7);
}
