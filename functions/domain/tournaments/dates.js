// A calendar date is a `YYYY-MM-DD` string, the same on every phone.
import { getRegion } from '../regions.js';
import { DAY_MS, getCalendarDate, getInstant } from '../time.js';
import { DEFAULT_START_TIME } from './constants.js';

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function isCalendarDate(text) {
  return (
    /^20\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addCalendarDays(text, 0) === text
  );
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date) {
  return addCalendarDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function getRegionDate(regionName, time) {
  return getCalendarDate(time, getRegion(regionName).timeZone);
}

/** Returns the instant at which the tournament starts in its region's time zone. */
export function getStartInstant({ startDate, startTime, region }) {
  return getInstant(startDate, startTime ?? DEFAULT_START_TIME, getRegion(region).timeZone);
}

export function isPastTournament({ endDate, region }, currentTime) {
  return endDate < getRegionDate(region, currentTime);
}
