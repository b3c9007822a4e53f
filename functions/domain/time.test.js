import { getCalendarDate, getMonth } from './time.js';

test('starts a month at midnight in Paris', () => {
  expect(getMonth(Date.parse('2027-01-31T23:00:00Z'))).toBe('2027-02');
});

test('reads the date in the given time zone', () => {
  expect(getCalendarDate(Date.parse('2027-04-03T01:00:00Z'), 'America/Martinique')).toBe(
    '2027-04-02',
  );
});
