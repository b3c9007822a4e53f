import { TZDate } from '@date-fns/tz';
import { PARIS_TIME_ZONE } from '../regions.js';
import { getMonth } from '../time.js';

/** Returns the time at which the `YYYY-MM` month that is `offset` after `month` starts in Paris. */
export function getMonthStart(month, offset = 0) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new TZDate(year, monthNumber - 1 + offset, 1, PARIS_TIME_ZONE).getTime();
}

export function shiftMonth(month, offset) {
  return getMonth(getMonthStart(month, offset));
}

/** Returns the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth, lastMonth) {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

export const CHART_MONTH_COUNT = 12;

/** Returns the months of a chart that ends with `currentMonth`. */
export function listChartMonths(currentMonth) {
  return listMonths(shiftMonth(currentMonth, 1 - CHART_MONTH_COUNT), currentMonth);
}
