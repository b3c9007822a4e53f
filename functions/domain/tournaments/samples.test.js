import { readSeedRows } from '../../src/tournaments/samples.js';
import { addCalendarDays } from './dates.js';
import { createSample } from './samples.js';

const FIRST_WEEK_DATE = '2028-05-15';
const FRIDAY_ROW = { externalRef: 'S1', startDate: '2027-01-08', endDate: '2027-01-09' };

function createSampleInWeek(row, weekIndex) {
  const currentWeekDate = addCalendarDays(FIRST_WEEK_DATE, 7 * weekIndex);
  return createSample(row, { firstWeekDate: FIRST_WEEK_DATE, currentWeekDate });
}

test('a sample shifts by whole weeks into the first week', () => {
  expect(createSampleInWeek(FRIDAY_ROW, 0)).toMatchObject({
    startDate: '2028-05-19',
    endDate: '2028-05-20',
  });
});

test('an elapsed sample returns 26 weeks later under a new id', () => {
  expect(createSampleInWeek(FRIDAY_ROW, 1)).toMatchObject({
    id: 'sample-S1-2028-11-17',
    startDate: '2028-11-17',
  });
});

test('a sample in progress does not move', () => {
  const championship = { ...FRIDAY_ROW, endDate: '2027-01-11' };
  expect(createSampleInWeek(championship, 1)).toEqual(createSampleInWeek(championship, 0));
});

test.each([0, 30])('over 6,000 samples are still to come after week %i', async (weekIndex) => {
  const nextWeekDate = addCalendarDays(FIRST_WEEK_DATE, 7 * (weekIndex + 1));
  const samples = (await readSeedRows()).map((row) => createSampleInWeek(row, weekIndex));
  expect(samples.filter(({ startDate }) => startDate >= nextWeekDate).length).toBeGreaterThan(6000);
});
