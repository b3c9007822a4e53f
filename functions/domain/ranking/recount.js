import { INITIAL_POINTS } from '../elo.js';
import { createPlayerEntries } from '../history/aggregates.js';
import { addToUser } from '../history/matchResult.js';
import { createMatchRecord, createPointsChange } from '../history/playerResult.js';
import { resultPaths } from '../history/resultPaths.js';
import { getMatchWinner } from '../score.js';
import { calculatePointsResult } from './pointsResult.js';

/** Recomputes the result of `match` with `points` for `userId`, and the others' stored points. */
function recalculateMatch(match, userId, points) {
  function getPoints(playerId) {
    const change = match.pointsResult.changes.find((entry) => entry.userId === playerId);
    return playerId === userId ? points : change.pointsAfter - change.delta;
  }
  const finishedMatch = { ...match, winner: getMatchWinner(match.sets) };
  return { ...finishedMatch, pointsResult: calculatePointsResult(finishedMatch, getPoints) };
}

/**
 * Replays the validated `matches` of `user` from 1000 points, and returns the documents that they
 * should have produced, as a Map by path. `storedDocuments` only supplies the order and the time
 * of each validation.
 */
export function recountPlayer(user, matches, storedDocuments) {
  const userId = user.id;
  const validations = matches
    .map((match) => {
      const change = storedDocuments.get(resultPaths.pointsChange({ matchId: match.id, userId }));
      return { match, at: change?.at ?? match.validatedAt, sequence: change?.sequence ?? 0 };
    })
    .sort((left, right) => left.at - right.at || left.sequence - right.sequence);

  const documents = new Map();
  let userFields = { points: INITIAL_POINTS, matchCount: 0, winCount: 0, isRanked: false };
  for (const { match: storedMatch, at } of validations) {
    const match = recalculateMatch(storedMatch, userId, userFields.points);
    const change = createPointsChange(match, userId, { sequence: userFields.matchCount + 1, at });
    const entries = createPlayerEntries(documents, createMatchRecord(match, userId), change);
    entries.forEach(([path, fields]) => documents.set(path, fields));
    userFields = addToUser({ ...user, ...userFields }, change);
  }
  return documents.set(`users/${userId}`, userFields);
}
