import { countRecord } from '../history/totals.js';
import { getMonthStart } from './months.js';

/** Returns a function of `(user, changes)` that gives the `rankingSnapshots` entry of `month`. */
export function createSnapshotBuilder(month) {
  const startTime = getMonthStart(month);
  const endTime = getMonthStart(month, 1);

  // `changes` holds at least those of `user` since `startTime`, in the order of validation.
  return function buildSnapshot(user, changes) {
    const monthChanges = changes.filter(({ at }) => at >= startTime && at < endTime);
    const nextChange = changes.find(({ at }) => at >= endTime);
    const points = nextChange
      ? nextChange.pointsAfter - nextChange.delta
      : (monthChanges.at(-1)?.pointsAfter ?? user.points);
    return [
      `rankingSnapshots/${user.id}_${month}`,
      { userId: user.id, month, points, ...countRecord(monthChanges) },
    ];
  };
}

/** The document that holds `lastMonth`, the latest month whose snapshots are final. */
export const SNAPSHOT_PROGRESS_PATH = 'jobs/rankingSnapshots';
