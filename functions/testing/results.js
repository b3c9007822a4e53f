import { writeDocuments } from '../../dev/demoData/writeDocuments.mjs';
import { encodeTimes } from '../domain/timeFields.js';
import { applyMatchResult } from '../src/results/applyMatchResult.js';
import { createId, sharedContext } from './emulator.js';
import { buildFinishedMatch, calculateResultDocuments, listDocuments } from './resultDocuments.js';

/** The first two of the four `players` are team A, unless `fields` names the teams. */
function addDefaults(players, fields, currentTime) {
  const playerIds = players.map(({ id }) => id);
  return {
    id: createId('match'),
    teamA: playerIds.slice(0, 2),
    teamB: playerIds.slice(2, 4),
    scheduledAt: currentTime,
    ...fields,
  };
}

/**
 * Writes many validated matches at once, with everything that derives from them except the
 * notifications. `players` have no result yet, and `matchFields` has one object of `matches`
 * fields per match, in the order of validation. Returns the matches.
 */
export async function createValidatedMatches(players, matchFields, context = sharedContext) {
  const matches = matchFields.map((fields) => addDefaults(players, fields, context.currentTime));
  const documents = calculateResultDocuments(players, matches);
  await writeDocuments(context.db, documents);
  return listDocuments(documents, 'matches');
}

/** Validates one new match in a transaction, as the server does, and returns it. */
export function validateNewMatch(players, fields = {}, context = sharedContext) {
  const { db, currentTime } = context;
  const match = buildFinishedMatch({
    ...addDefaults(players, fields, currentTime),
    validatedAt: currentTime,
  });
  return db.runTransaction(async (transaction) => {
    const pointsResult = await applyMatchResult(transaction, context, match);
    const { id, ...matchFields } = { ...match, pointsResult };
    transaction.set(db.doc(`matches/${id}`), encodeTimes(matchFields));
    return { id, ...matchFields };
  });
}
