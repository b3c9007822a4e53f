import { getStartInstant, getWeekStartDate, isCalendarDate, isPastTournament } from './dates.js';

test.each([
  ['winter time in Paris', 'Bretagne', '2027-03-27', '19:00', '2027-03-27T18:00Z'],
  ['summer time in Paris', 'Bretagne', '2027-03-28', '19:00', '2027-03-28T17:00Z'],
  ['the time of Martinique', 'Martinique', '2027-04-02', '21:00', '2027-04-03T01:00Z'],
  ['09:00 when no time is given', 'La Réunion', '2027-04-02', null, '2027-04-02T05:00Z'],
])('the start instant uses %s', (_description, region, startDate, startTime, expectedTime) => {
  expect(getStartInstant({ region, startDate, startTime })).toBe(Date.parse(expectedTime));
});

test.each([
  ['Martinique', false],
  ['Bretagne', true],
])('on Saturday at 03:00 in Paris, a Friday tournament in %s is past: %s', (region, isPast) => {
  const currentTime = Date.parse('2027-04-03T01:00Z');
  expect(isPastTournament({ region, endDate: '2027-04-02' }, currentTime)).toBe(isPast);
});

test.each(['2027-01-04', '2027-01-07', '2027-01-10'])('the week of %s starts on Monday', (date) => {
  expect(getWeekStartDate(date)).toBe('2027-01-04');
});

test.each(['2027-02-30', '2027-13-01', '05/03/2027', '0027-03-05', ''])(
  '"%s" is no date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
