import { array, object, string } from 'yup';
import { tournamentListQuery } from '../queries/tournaments.js';
import { getConditions } from '../queryDefinition.js';
import { REGION_NAMES } from '../regions.js';
import { createPredicate } from './conditions.js';
import {
  CATEGORIES,
  GENDERS,
  PAST_DAY_COUNT,
  TOURNAMENT_LEVELS,
  TOURNAMENT_TYPES,
} from './constants.js';
import { addCalendarDays, getWeekStartDate, isCalendarDate } from './dates.js';

const getLaterDate = (left, right) => (left > right ? left : right);

function getWeekend(today, weekCount) {
  const saturday = addCalendarDays(getWeekStartDate(today), 7 * weekCount + 5);
  return { fromDate: getLaterDate(saturday, today), toDate: addCalendarDays(saturday, 1) };
}

function getDayRange(today, firstDayOffset, lastDayOffset) {
  return {
    fromDate: addCalendarDays(today, firstDayOffset),
    toDate: addCalendarDays(today, lastDayOffset),
  };
}

const RANGES_BY_PERIOD = {
  today: (today) => getDayRange(today, 0, 0),
  thisWeekend: (today) => getWeekend(today, 0),
  nextWeekend: (today) => getWeekend(today, 1),
  next7Days: (today) => getDayRange(today, 0, 6),
  next30Days: (today) => getDayRange(today, 0, 29),
  past: (today) => getDayRange(today, -PAST_DAY_COUNT, -1),
  custom: (today, { fromDate, toDate }) => ({ fromDate: getLaterDate(fromDate, today), toDate }),
};

export const PERIODS = Object.keys(RANGES_BY_PERIOD);

export const NO_FILTERS = {
  region: null,
  type: null,
  level: null,
  period: null,
  categories: [],
  genders: [],
  customRange: null,
};

/** `customRange` is part of the `period` filter. */
export const FILTER_NAMES = ['region', 'period', 'type', 'level', 'categories', 'genders'];

const createChoiceSchema = (values) => string().oneOf(values).nullable().defined();
const dateSchema = string().required().test(isCalendarDate);

export const filtersSchema = object({
  region: createChoiceSchema(REGION_NAMES),
  type: createChoiceSchema(TOURNAMENT_TYPES),
  level: createChoiceSchema(TOURNAMENT_LEVELS),
  period: createChoiceSchema(PERIODS),
  categories: array(string().oneOf(CATEGORIES)).required(),
  genders: array(string().oneOf(GENDERS)).required(),
  customRange: object({ fromDate: dateSchema, toDate: dateSchema })
    .nullable()
    .when('period', { is: 'custom', then: (schema) => schema.required() }),
});

export function getActiveFilterNames(filters) {
  return FILTER_NAMES.filter((name) => filters[name]?.length > 0);
}

export function removeFilter(filters, name) {
  return { ...filters, [name]: NO_FILTERS[name] };
}

export function removeElapsedPeriod(filters, today) {
  const hasElapsed = filters.period === 'custom' && filters.customRange.toDate < today;
  return hasElapsed ? removeFilter(filters, 'period') : filters;
}

export function getDateRange({ period, customRange }, today) {
  return period ? RANGES_BY_PERIOD[period](today, customRange) : { fromDate: today, toDate: null };
}

/**
 * Selecting every value is the same as selecting none, which leaves at most 11 categories times
 * 2 genders, within Firestore's 30 disjunctions.
 */
function getPartialSelection(selectedValues, allValues) {
  const values = allValues.filter((value) => selectedValues.includes(value));
  return values.length > 0 && values.length < allValues.length ? values : null;
}

/** Returns the parameters of `tournamentListQuery`. */
export function getQueryParameters(filters, today) {
  return {
    ...getDateRange(filters, today),
    region: filters.region,
    type: filters.type,
    level: filters.level,
    categories: getPartialSelection(filters.categories, CATEGORIES),
    genders: getPartialSelection(filters.genders, GENDERS),
  };
}

/** The list query, widened to the tournaments that start before the range and end in or after it. */
const OVERLAP_DEFINITION = { ...tournamentListQuery, filters: { fromDate: ['endDate', '>='] } };

/** Returns the catalog entries that pass `filters`, matching the date range by overlap. */
export function applyFilters(entries, filters, today) {
  const conditions = getConditions(OVERLAP_DEFINITION, getQueryParameters(filters, today));
  return entries.filter(createPredicate(conditions));
}

/**
 * For filters that leave nothing, returns `{ name, resultCount }` of the narrowest one whose removal
 * gives results, or null when no single one does.
 */
export function suggestFilterToRemove(entries, filters, today) {
  const suggestions = getActiveFilterNames(filters).map((name) => ({
    name,
    resultCount: applyFilters(entries, removeFilter(filters, name), today).length,
  }));
  return suggestions.reverse().find(({ resultCount }) => resultCount > 0) ?? null;
}
