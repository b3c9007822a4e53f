import { getInstant } from '../time.js';

/** Returns the `YYYY-MM` month that is `offset` months after `month`. */
export function shiftMonth(month, offset) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + offset)).toISOString().slice(0, 7);
}

/** Returns the time at which the month that is `offset` after `month` starts in Paris. */
export function getMonthStart(month, offset = 0) {
  return getInstant(`${shiftMonth(month, offset)}-01`, '00:00');
}

/** Returns the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth, lastMonth) {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

const CHART_MONTH_COUNT = 12;

/** Returns the months of a chart that ends with `currentMonth`. */
export function listChartMonths(currentMonth) {
  return listMonths(shiftMonth(currentMonth, 1 - CHART_MONTH_COUNT), currentMonth);
}
