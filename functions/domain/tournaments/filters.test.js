import { buildTournament } from '../../testing/buildTournament.js';
import { MAX_DISJUNCTION_COUNT } from '../queryDefinition.js';
import { CATEGORIES, GENDERS } from './constants.js';
import {
  applyFilters,
  getDateRange,
  getQueryParameters,
  NO_FILTERS,
  removeElapsedPeriod,
  suggestFilterToRemove,
} from './filters.js';

const WEDNESDAY = '2027-03-03';
const SUNDAY = '2027-03-07';
const FRIDAY_TO_SATURDAY = buildTournament({ startDate: '2027-03-05', endDate: '2027-03-06' });

const isListed = (tournament, filters, today) =>
  applyFilters([tournament], { ...NO_FILTERS, ...filters }, today).length === 1;

test('a tournament is listed on its second day', () => {
  expect(isListed(FRIDAY_TO_SATURDAY, {}, '2027-03-06')).toBe(true);
});

test('a tournament is hidden once its end date has elapsed', () => {
  expect(isListed(FRIDAY_TO_SATURDAY, {}, SUNDAY)).toBe(false);
});

test('the past period lists an elapsed tournament', () => {
  expect(isListed(FRIDAY_TO_SATURDAY, { period: 'past' }, SUNDAY)).toBe(true);
});

test('a date range matches a tournament that only overlaps it', () => {
  expect(isListed(FRIDAY_TO_SATURDAY, { period: 'thisWeekend' }, WEDNESDAY)).toBe(true);
});

test.each([
  ['thisWeekend', WEDNESDAY, '2027-03-06', SUNDAY],
  ['thisWeekend', SUNDAY, SUNDAY, SUNDAY],
  ['nextWeekend', SUNDAY, '2027-03-13', '2027-03-14'],
  ['next7Days', WEDNESDAY, WEDNESDAY, '2027-03-09'],
])('%s on %s runs from %s to %s', (period, today, fromDate, toDate) => {
  expect(getDateRange({ period }, today)).toEqual({ fromDate, toDate });
});

test('remembered dates are dropped once they have elapsed', () => {
  const customRange = { fromDate: WEDNESDAY, toDate: WEDNESDAY };
  const filters = { ...NO_FILTERS, period: 'custom', customRange };
  expect(removeElapsedPeriod(filters, SUNDAY).period).toBeNull();
});

test.each([
  [CATEGORIES, GENDERS],
  [CATEGORIES.slice(1), GENDERS],
  [CATEGORIES.slice(1), GENDERS.slice(1)],
])('the widest selections stay within the disjunction limit', (categories, genders) => {
  const parameters = getQueryParameters({ ...NO_FILTERS, categories, genders }, SUNDAY);
  const disjunctionCount = (parameters.categories?.length ?? 1) * (parameters.genders?.length ?? 1);
  expect(disjunctionCount).toBeLessThanOrEqual(MAX_DISJUNCTION_COUNT);
});

test('the suggested filter is one whose removal gives results', () => {
  const filters = { ...NO_FILTERS, region: 'Corse', type: 'padel' };
  expect(suggestFilterToRemove([FRIDAY_TO_SATURDAY], filters, WEDNESDAY)).toEqual({
    name: 'region',
    resultCount: 1,
  });
});

test('no filter is suggested when removing one is not enough', () => {
  const filters = { ...NO_FILTERS, region: 'Corse', type: 'tennis' };
  expect(suggestFilterToRemove([FRIDAY_TO_SATURDAY], filters, WEDNESDAY)).toBeNull();
});
