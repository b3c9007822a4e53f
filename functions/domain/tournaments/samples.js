import { addCalendarDays, countDaysBetween } from './dates.js';
import { createTournamentDocument } from './tournamentSchema.js';

/** The seed file's tournaments start in the `SEED_WEEK_COUNT` weeks from this Monday. */
export const SEED_START_DATE = '2027-01-04';
export const SEED_WEEK_COUNT = 26;

const CYCLE_DAY_COUNT = SEED_WEEK_COUNT * 7;

/**
 * The seed's calendar starts on `firstWeekDate` and repeats every `SEED_WEEK_COUNT` weeks. Returns
 * the first occurrence of `row` that has not ended before `currentWeekDate`. Both are Mondays. The id
 * holds the start date, so a sample never moves.
 */
export function createSample(row, { firstWeekDate, currentWeekDate }) {
  const firstShift = countDaysBetween(SEED_START_DATE, firstWeekDate);
  const elapsedDayCount = countDaysBetween(row.endDate, currentWeekDate) - firstShift;
  const cycleCount = Math.max(0, Math.ceil(elapsedDayCount / CYCLE_DAY_COUNT));
  const shift = firstShift + cycleCount * CYCLE_DAY_COUNT;
  const startDate = addCalendarDays(row.startDate, shift);
  return createTournamentDocument({
    ...row,
    id: `sample-${row.externalRef}-${startDate}`,
    startDate,
    endDate: addCalendarDays(row.endDate, shift),
    isSample: true,
  });
}
