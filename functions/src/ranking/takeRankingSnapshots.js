import { splitIntoChunks } from '../../domain/collections.js';
import { allUsersQuery, recentPointsChangesQuery } from '../../domain/queries/ranking.js';
import { MAX_DISJUNCTION_COUNT } from '../../domain/queryDefinition.js';
import { getMonthStart, listMonths, shiftMonth } from '../../domain/ranking/months.js';
import { createSnapshotBuilder, SNAPSHOT_PROGRESS_PATH } from '../../domain/ranking/snapshot.js';
import { getMonth, MINUTE_MS } from '../../domain/time.js';
import { buildQuery, getDocument, iteratePages, readSnapshot } from '../shared/documents.js';

// A validation that started before midnight can commit until its function times out.
const MAX_VALIDATION_DURATION_MS = 10 * MINUTE_MS;

/** Returns the points changes of `users` since `startTime`, in the order of validation. */
async function getChangesSince(db, users, startTime) {
  const snapshots = await Promise.all(
    splitIntoChunks(users, MAX_DISJUNCTION_COUNT).map((chunk) => {
      const userIds = chunk.map(({ id }) => id);
      return buildQuery(db, recentPointsChangesQuery, { userIds, startTime }).get();
    }),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map(readSnapshot))
    .sort((left, right) => left.sequence - right.sequence);
}

async function writeMonthSnapshots(db, month) {
  const buildSnapshot = createSnapshotBuilder(month);
  const endTime = getMonthStart(month, 1);

  for await (const page of iteratePages(db, allUsersQuery)) {
    const users = page.filter((user) => !user.deletedAt && user.createdAt < endTime);
    // The changes are read after the users, so they include any that moved the points just read.
    const changes = await getChangesSince(db, users, getMonthStart(month));
    const batch = db.batch();
    for (const user of users) {
      const ownChanges = changes.filter(({ userId }) => userId === user.id);
      const [path, snapshot] = buildSnapshot(user, ownChanges);
      batch.set(db.doc(path), snapshot);
    }
    await batch.commit();
  }
}

/**
 * Records every player's points at the end of each month that has ended since the last run.
 * The run at midnight on the 1st writes them, the next one makes them final, and the runs of the
 * other days cost one read unless they have a missed month to catch up.
 */
export const takeRankingSnapshots = {
  schedule: '0 0,1 * * *',
  async handler({ db, currentTime }) {
    const progressReference = db.doc(SNAPSHOT_PROGRESS_PATH);
    const progress = await getDocument(db, progressReference);
    const endedMonth = shiftMonth(getMonth(currentTime), -1);
    const firstMonth = progress ? shiftMonth(progress.lastMonth, 1) : endedMonth;

    for (const month of listMonths(firstMonth, endedMonth)) {
      await writeMonthSnapshots(db, month);
      if (currentTime >= getMonthStart(month, 1) + MAX_VALIDATION_DURATION_MS) {
        await progressReference.set({ lastMonth: month });
      }
    }
  },
};
