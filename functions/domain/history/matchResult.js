import { createPlayerEntries, getStatistics } from './aggregates.js';
import { createMatchRecord, createPointsChange } from './playerResult.js';

/** Returns the four match records of a match that has a `pointsResult`. */
export function createMatchRecords(match) {
  return [...match.teamA, ...match.teamB].map((userId) => createMatchRecord(match, userId));
}

/** Returns the `users` fields of a player after `change`. Suspension keeps a player unranked. */
export function addToUser(user, change) {
  return {
    points: change.pointsAfter,
    matchCount: user.matchCount + 1,
    winCount: user.winCount + Number(change.isWin),
    isRanked: !user.suspendedAt,
  };
}

/**
 * Returns what validating `match`, which has a `pointsResult`, writes for each player:
 * `{ change, userFields, entries }`. `documents` maps paths to the players' `users` documents and
 * to their aggregates.
 */
export function createValidationWrites(documents, match, currentTime) {
  const records = createMatchRecords(match);
  // Requests commit in any order, and a player's changes must never go back in time.
  const at = Math.max(
    currentTime,
    ...records.map(({ userId }) => getStatistics(documents, userId).lastValidatedAt ?? 0),
  );

  return records.map((record) => {
    const user = documents.get(`users/${record.userId}`);
    const change = createPointsChange(match, record.userId, { sequence: user.matchCount + 1, at });
    return {
      change,
      userFields: addToUser(user, change),
      entries: createPlayerEntries(documents, record, change),
    };
  });
}
