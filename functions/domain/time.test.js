import { REGIONS } from './regions.js';
import { DAY_MS, getCalendarDate, getInstant, getMonth, HOUR_MS } from './time.js';

const TIME_ZONES = [...new Set(REGIONS.map((region) => region.timeZone))];

test.each(TIME_ZONES)('agrees with the time zone database for %s from 2020 to 2040', (timeZone) => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const mismatches = [];
  // 22:30 UTC falls on either side of midnight in Paris, depending on the season.
  for (let time = Date.UTC(2020, 0) + 22.5 * HOUR_MS; time < Date.UTC(2041, 0); time += DAY_MS) {
    const [date, clockTime] = format.format(time).split(' ');
    if (
      getCalendarDate(time, timeZone) !== date ||
      getInstant(date, clockTime, timeZone) !== time
    ) {
      mismatches.push(date);
    }
  }
  expect(mismatches).toEqual([]);
});

test.each([
  ['2027-03-28', '01:59', '2027-03-28T00:59:00Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00:00Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00Z'],
])('resolves %s %s in Paris, at a clock change, to %s', (date, clockTime, expectedInstant) => {
  expect(getInstant(date, clockTime)).toBe(Date.parse(expectedInstant));
});

test('starts a month at midnight in Paris', () => {
  expect(getMonth(Date.parse('2027-01-31T23:00:00Z'))).toBe('2027-02');
});
