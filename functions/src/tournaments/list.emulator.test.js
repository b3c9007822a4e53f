import fc from 'fast-check';
import { tournamentListQuery } from '../../domain/queries/tournaments.js';
import { getCursor } from '../../domain/queryDefinition.js';
import {
  CATEGORIES,
  GENDERS,
  TOURNAMENT_LEVELS,
  TOURNAMENT_TYPES,
} from '../../domain/tournaments/constants.js';
import { addCalendarDays } from '../../domain/tournaments/dates.js';
import {
  applyFilters,
  getQueryParameters,
  NO_FILTERS,
  PERIODS,
} from '../../domain/tournaments/filters.js';
import { sortBySoonest } from '../../domain/tournaments/ordering.js';
import { createIsolatedContext } from '../../testing/emulator.js';
import { createTournaments, readCatalogEntries } from '../../testing/tournaments.js';
import { buildQuery, readSnapshot } from '../shared/documents.js';

const TODAY = '2027-01-13';
const PAGE_SIZE = 20;
const REGIONS = ['Bretagne', 'Corse'];

async function fetchListedIds({ db }, parameters) {
  const ids = [];
  let cursor;
  do {
    const query = buildQuery(db, tournamentListQuery, parameters, cursor).limit(PAGE_SIZE);
    const page = (await query.get()).docs.map(readSnapshot);
    ids.push(...page.map(({ id }) => id));
    cursor = page.length === PAGE_SIZE ? getCursor(tournamentListQuery, page.at(-1)) : undefined;
  } while (cursor);
  return ids;
}

test('paging shows each of many same-day tournaments once', async () => {
  const context = createIsolatedContext();
  const tournaments = await createTournaments(
    Array.from({ length: 65 }, (_item, index) => ({ startTime: index % 2 ? '19:00' : null })),
    context,
  );
  const listedIds = await fetchListedIds(context, getQueryParameters(NO_FILTERS, TODAY));
  expect(listedIds.sort()).toEqual(tournaments.map(({ id }) => id).sort());
});

test('the server and the catalog list the same tournaments in the same order', async () => {
  const context = createIsolatedContext();
  const chooseFrom = (values) => fc.constantFrom(...values);
  const chooseOrSkip = (values) => fc.option(chooseFrom(values), { freq: 2 });
  const overrides = fc.record({
    region: chooseFrom(REGIONS),
    type: chooseFrom(TOURNAMENT_TYPES),
    level: chooseFrom(TOURNAMENT_LEVELS),
    category: chooseFrom(CATEGORIES),
    gender: chooseFrom(GENDERS),
    startTime: chooseOrSkip(['09:00', '19:00']),
    startDate: fc.integer({ min: -5, max: 15 }).map((offset) => addCalendarDays(TODAY, offset)),
  });
  await createTournaments(fc.sample(overrides, { numRuns: 120, seed: 1 }), context);
  const catalog = sortBySoonest(await readCatalogEntries(context));

  const anyFilters = fc.record({
    region: chooseOrSkip(REGIONS),
    type: chooseOrSkip(TOURNAMENT_TYPES),
    level: chooseOrSkip(TOURNAMENT_LEVELS),
    period: chooseOrSkip(PERIODS),
    categories: fc.subarray(CATEGORIES),
    genders: fc.subarray(GENDERS),
    customRange: fc.constant({ fromDate: '2027-01-15', toDate: '2027-01-20' }),
  });
  const property = fc.asyncProperty(anyFilters, async (filters) => {
    const expectedIds = applyFilters(catalog, filters, TODAY).map(({ id }) => id);
    expect(await fetchListedIds(context, getQueryParameters(filters, TODAY))).toEqual(expectedIds);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
