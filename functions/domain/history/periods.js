import { getMonthStart } from '../ranking/months.js';

export const RECENT_MONTH_COUNTS = [1, 3, 12];

/** `period` is `{ monthCount }`, which ends with `currentMonth`, or `{ year }`. */
export function getPeriodBounds({ monthCount, year }, currentMonth) {
  return year
    ? { startTime: getMonthStart(`${year}-01`), endTime: getMonthStart(`${year + 1}-01`) }
    : { startTime: getMonthStart(currentMonth, 1 - monthCount) };
}

/** Returns the years from that of `currentMonth` back to that of `firstMonth`. */
export function listYears(firstMonth, currentMonth) {
  const [firstYear, currentYear] = [firstMonth, currentMonth].map((month) =>
    Number(month.slice(0, 4)),
  );
  return Array.from({ length: currentYear - firstYear + 1 }, (_item, index) => currentYear - index);
}
