import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';

export const DATE_ORDERS = ['day-first', 'month-first'];

const MIDNIGHT = String.raw`(?:[ T]0?0:00(?::00(?:\.0+)?)?Z?)?`;
const YEAR_FIRST_DATE = new RegExp(String.raw`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)${MIDNIGHT}$`);
const YEAR_LAST_DATE = new RegExp(String.raw`^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)${MIDNIGHT}$`);
const MONTH_COUNT = 12;

function formatDate(year, month, day) {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads "5 mars 2027" and "5 Mar 2027". */
function parseDateWithMonthName(text) {
  const date = [fr, enGB].map((locale) => parse(text, 'd MMMM yyyy', 0, { locale })).find(isValid);
  return date ? lightFormat(date, 'yyyy-MM-dd') : text;
}

/** Returns `text` as `YYYY-MM-DD`, or unchanged when it is in no known format. */
export function parseDate(text, dateOrder) {
  const yearFirstMatch = YEAR_FIRST_DATE.exec(text);
  if (yearFirstMatch) {
    return formatDate(...yearFirstMatch.slice(1));
  }
  const yearLastMatch = YEAR_LAST_DATE.exec(text);
  if (!yearLastMatch) {
    return parseDateWithMonthName(text);
  }
  const [, first, , second, year] = yearLastMatch;
  return dateOrder === 'day-first'
    ? formatDate(year, second, first)
    : formatDate(year, first, second);
}

/**
 * Returns 'day-first' when the file shows it: by a day above 12, or by the semicolons of a French
 * spreadsheet. Throws when a date such as 05/03/2027 could be read both ways.
 */
export function inferDateOrder({ rows, delimiter }) {
  const dates = rows
    .flatMap(({ line, cells }) => [cells.startDate, cells.endDate].map((text) => ({ line, text })))
    .map((date) => ({ ...date, match: YEAR_LAST_DATE.exec(date.text) }))
    .filter(({ match }) => match);
  const hasDayFirstDate = dates.some(({ match }) => Number(match[1]) > MONTH_COUNT);
  const hasMonthFirstDate = dates.some(({ match }) => Number(match[3]) > MONTH_COUNT);
  if (dates.length === 0 || hasDayFirstDate || (delimiter === ';' && !hasMonthFirstDate)) {
    return 'day-first';
  }
  const [{ line, text }] = dates;
  throw new Error(
    `Ambiguous date order: line=${line}, value="${text}". Write dates as YYYY-MM-DD, or pass ` +
      `--date-order ${DATE_ORDERS.join(' or ')}.`,
  );
}
