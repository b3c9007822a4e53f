import { AppError } from '../../domain/AppError.js';
import { listAggregatePaths, needsStreakRecount } from '../../domain/history/aggregates.js';
import { createMatchRecords, createValidationWrites } from '../../domain/history/matchResult.js';
import { resultPaths } from '../../domain/history/resultPaths.js';
import { paths } from '../../domain/links.js';
import { monthStatisticsQuery } from '../../domain/queries/history.js';
import { calculatePointsResult } from '../../domain/ranking/pointsResult.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { buildQuery, getDocuments, readSnapshot } from '../shared/documents.js';
import { notify } from '../shared/notify.js';

/** Returns the `[path, document]` entries of `documentPaths`. */
async function readEntries(transaction, db, documentPaths) {
  const references = documentPaths.map((path) => db.doc(path));
  const documents = await getDocuments(transaction, references);
  return documentPaths.map((path, index) => [path, documents[index]]);
}

async function readUsers(transaction, db, { id, teamA, teamB }) {
  const userPaths = [...teamA, ...teamB].map((userId) => `users/${userId}`);
  const entries = await readEntries(transaction, db, userPaths);
  const [deletedPath] = entries.find(([, user]) => !user || user.deletedAt) ?? [];
  if (deletedPath) {
    throw new AppError('playerUnavailable', `Deleted player: matchId=${id}, path=${deletedPath}`);
  }
  return new Map(entries);
}

async function readAggregates(transaction, db, records) {
  const aggregates = new Map(
    await readEntries(transaction, db, records.flatMap(listAggregatePaths)),
  );
  for (const { userId } of records.filter((record) => needsStreakRecount(aggregates, record))) {
    const { docs } = await transaction.get(buildQuery(db, monthStatisticsQuery, { userId }));
    docs.map(readSnapshot).forEach((month) => aggregates.set(resultPaths.month(month), month));
  }
  return aggregates;
}

/**
 * Moves the points of a finished `match`, updates its players' history and statistics, and
 * notifies them. Returns the `pointsResult` that the caller stores in the match. It reads and then
 * writes, so call it after the transaction's other reads, and only for a match not yet validated.
 */
export async function applyMatchResult(transaction, context, match) {
  const { db, currentTime } = context;
  const users = await readUsers(transaction, db, match);
  const pointsResult = calculatePointsResult(match, (id) => users.get(`users/${id}`).points);
  const scoredMatch = { ...match, pointsResult };
  const aggregates = await readAggregates(transaction, db, createMatchRecords(scoredMatch));
  const documents = new Map([...users, ...aggregates]);

  for (const writes of createValidationWrites(documents, scoredMatch, currentTime)) {
    const { userId, isWin, delta, pointsAfter } = writes.change;
    transaction.update(db.doc(`users/${userId}`), writes.userFields);
    writes.entries.forEach(([path, fields]) => transaction.set(db.doc(path), encodeTimes(fields)));
    notify(transaction, context, {
      userId,
      eventKey: `validated_${match.id}`,
      type: 'matchValidated',
      path: paths.match(match.id),
      values: { isWin, delta, pointsAfter },
    });
  }
  return pointsResult;
}
