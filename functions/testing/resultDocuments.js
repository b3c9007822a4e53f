import { createValidationWrites } from '../domain/history/matchResult.js';
import { calculatePointsResult } from '../domain/ranking/pointsResult.js';
import { buildMatch, WINNING_SETS } from './buildMatch.js';

export const LOSING_SETS = WINNING_SETS.map(({ a, b }) => ({ a: b, b: a }));

/**
 * Returns a validated `matches` document that awaits its `pointsResult`. `fields` needs `id`,
 * `teamA`, `teamB` and `scheduledAt`. Team A wins unless `sets` is given.
 */
export function buildFinishedMatch(fields) {
  const { teamA, teamB, scheduledAt, validatedAt = scheduledAt } = fields;
  return buildMatch({
    players: [...teamA, ...teamB].map((id) => ({ id, region: 'Bretagne', level: 4 })),
    state: 'validated',
    currentTime: validatedAt,
    createdAt: scheduledAt,
    ...fields,
    pointsResult: null,
  });
}

/**
 * Validates `matches` (see `buildFinishedMatch`) in order and in memory, with the server's domain
 * code. `players` have no result yet. Returns a Map from each path to the fields to merge into it.
 */
export function calculateResultDocuments(players, matches) {
  const documents = new Map(
    players.map(({ id, points }) => [`users/${id}`, { points, matchCount: 0, winCount: 0 }]),
  );
  const getPoints = (userId) => documents.get(`users/${userId}`).points;

  for (const finishedMatch of matches.map(buildFinishedMatch)) {
    const pointsResult = calculatePointsResult(finishedMatch, getPoints);
    const match = { ...finishedMatch, pointsResult };
    documents.set(`matches/${match.id}`, match);
    for (const writes of createValidationWrites(documents, match, match.validatedAt)) {
      documents.set(`users/${writes.change.userId}`, writes.userFields);
      writes.entries.forEach(([path, fields]) => documents.set(path, fields));
    }
  }
  return documents;
}

/** Returns the documents of one collection, with their ids, in the order of their first write. */
export function listDocuments(documents, collectionName) {
  return [...documents]
    .filter(([path]) => path.startsWith(`${collectionName}/`))
    .map(([path, fields]) => ({ ...fields, id: path.split('/')[1] }));
}
