import { INITIAL_POINTS } from '../elo.js';
import { getMonth } from '../time.js';
import { getLatestMonthRecord } from './milestones.js';
import { listChartMonths, shiftMonth } from './months.js';

/**
 * Returns a player's `{ month, points, record }` at the end of each of the last 12 months, from
 * their first one. `record` counts the matches validated in the month, and is null when unknown.
 * When there is room, an `isStart` entry with the initial points comes before the first month.
 */
export function buildProgress({ user, statistics, snapshots, currentMonth }) {
  const chartMonths = listChartMonths(currentMonth);
  const joinMonth = getMonth(user.createdAt);
  const months = chartMonths.filter((month) => month >= joinMonth || month === currentMonth);
  const latestMonth = statistics.latestMonth?.month ?? '';

  // Walking back from today gives the points of a month whose snapshot has not run yet.
  const progress = [];
  let points = user.points;
  for (const month of months.reverse()) {
    const snapshot = snapshots.find((candidate) => candidate.month === month);
    const record =
      snapshot ?? (month >= latestMonth ? getLatestMonthRecord(statistics, month) : null);
    points = snapshot?.points ?? points;
    progress.unshift({ month, points, record });
    points -= record?.delta ?? 0;
  }

  const start = { month: shiftMonth(progress[0].month, -1), points: INITIAL_POINTS, isStart: true };
  return progress.length < chartMonths.length ? [start, ...progress] : progress;
}

const MIN_AXIS_RANGE = 40;
const AXIS_MARGIN_RATIO = 0.15;

/** Returns the `{ minimum, range }` of an axis that centers `values`, even when they are equal. */
export function calculateAxis(values) {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const range = Math.ceil(Math.max(highest - lowest, MIN_AXIS_RANGE) * (1 + 2 * AXIS_MARGIN_RATIO));
  return { minimum: Math.floor((lowest + highest - range) / 2), range };
}
