import { PARIS_TIME_ZONE } from './regions.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Time zone libraries read offsets from Intl, whose zone support is unreliable in Hermes.
// The tests compare these rules with Node's time zone database.
const STANDARD_OFFSET_HOURS = {
  [PARIS_TIME_ZONE]: 1,
  'America/Cayenne': -3,
  'America/Guadeloupe': -4,
  'America/Martinique': -4,
  'Indian/Mayotte': 3,
  'Indian/Reunion': 4,
};
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** European clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeTime(year, monthIndex) {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getUtcOffsetMs(time, timeZone) {
  const year = new Date(time).getUTCFullYear();
  const isSummerTime =
    timeZone === PARIS_TIME_ZONE &&
    time >= getClockChangeTime(year, MARCH_INDEX) &&
    time < getClockChangeTime(year, OCTOBER_INDEX);
  return (STANDARD_OFFSET_HOURS[timeZone] + (isSummerTime ? 1 : 0)) * HOUR_MS;
}

/** Returns the `YYYY-MM-DD` date of `time` in `timeZone`. */
export function getCalendarDate(time, timeZone = PARIS_TIME_ZONE) {
  return new Date(time + getUtcOffsetMs(time, timeZone)).toISOString().slice(0, 10);
}

/** Returns the time at which clocks in `timeZone` read `clockTime` (`HH:mm`) on `date`. */
export function getInstant(date, clockTime, timeZone = PARIS_TIME_ZONE) {
  const timeAsUtc = Date.parse(`${date}T${clockTime}:00Z`);
  // The offset of the previous hour resolves a skipped or repeated hour as JavaScript's Date does.
  const previousHour = timeAsUtc - (STANDARD_OFFSET_HOURS[timeZone] + 1) * HOUR_MS;
  return timeAsUtc - getUtcOffsetMs(previousHour, timeZone);
}

/** Returns the `YYYY-MM` month of `time` in Paris, the calendar of rankings and statistics. */
export function getMonth(time) {
  return getCalendarDate(time).slice(0, 7);
}
