import { isDeepStrictEqual } from 'node:util';
import { splitIntoChunks } from '../../domain/collections.js';
import {
  allUsersQuery,
  auditedMatchesQuery,
  auditedMonthsQuery,
  auditedPairsQuery,
  auditedPointsChangesQuery,
  auditedRecordsQuery,
  auditedStatisticsQuery,
  auditedVenuesQuery,
} from '../../domain/queries/ranking.js';
import { MAX_DISJUNCTION_COUNT } from '../../domain/queryDefinition.js';
import { recountPlayer } from '../../domain/ranking/recount.js';
import { buildQuery, getDocuments, iteratePages, readSnapshot } from '../shared/documents.js';

const RESULT_QUERIES = [
  auditedPointsChangesQuery,
  auditedRecordsQuery,
  auditedStatisticsQuery,
  auditedMonthsQuery,
  auditedVenuesQuery,
  auditedPairsQuery,
];

/** Reads at one point in time, so that a validation in progress causes no difference. */
function readPlayers(db, userIds) {
  async function readDocuments(transaction) {
    const runQuery = (definition, parameters) =>
      transaction.get(buildQuery(db, definition, { userIds, ...parameters }));
    const userReferences = userIds.map((userId) => db.doc(`users/${userId}`));
    const users = await getDocuments(transaction, userReferences);
    const [matchSnapshot, ...resultSnapshots] = await Promise.all([
      runQuery(auditedMatchesQuery, { state: 'validated' }),
      ...RESULT_QUERIES.map((definition) => runQuery(definition)),
    ]);
    const resultEntries = resultSnapshots
      .flatMap(({ docs }) => docs)
      .map((snapshot) => [snapshot.ref.path, readSnapshot(snapshot)]);
    return { users, matches: matchSnapshot.docs.map(readSnapshot), resultEntries };
  }
  return db.runTransaction(readDocuments, { readOnly: true });
}

function compareDocument(path, expected, actual) {
  if (!expected || !actual) {
    return [{ path, field: 'exists', expected: Boolean(expected), actual: Boolean(actual) }];
  }
  return Object.keys(expected)
    .filter((field) => !isDeepStrictEqual(expected[field], actual[field]))
    .map((field) => ({ path, field, expected: expected[field], actual: actual[field] }));
}

function auditPlayer(user, { matches, resultEntries }) {
  const storedDocuments = new Map([
    [`users/${user.id}`, user],
    ...resultEntries.filter(([, document]) => document.userId === user.id),
  ]);
  const ownMatches = matches.filter(({ playerIds }) => playerIds.includes(user.id));
  const expectedDocuments = recountPlayer(user, ownMatches, storedDocuments);

  return [...new Set([...expectedDocuments.keys(), ...storedDocuments.keys()])]
    .flatMap((path) =>
      compareDocument(path, expectedDocuments.get(path), storedDocuments.get(path)),
    )
    .map((difference) => ({ userId: user.id, ...difference }));
}

/**
 * Compares every player's points, history and statistics with a recount of their validated
 * matches, and writes nothing. Returns `{ userId, path, field, expected, actual }` differences.
 */
export async function auditRanking({ db }) {
  const differences = [];
  for await (const page of iteratePages(db, allUsersQuery)) {
    const pageUserIds = page.map(({ id }) => id);
    for (const userIds of splitIntoChunks(pageUserIds, MAX_DISJUNCTION_COUNT)) {
      const { users, ...results } = await readPlayers(db, userIds);
      const existingUsers = users.filter((user) => user && !user.deletedAt);
      differences.push(...existingUsers.flatMap((user) => auditPlayer(user, results)));
    }
  }
  return differences;
}
