// The queue lists score entries in the order of their creation. An entry with a `failureReason`
// was refused: it waits for the player, and is the only entry of its match.
import { scoreEntrySchema } from '@rebond/functions/domain/matches/schemas';
import { array, string } from 'yup';

export const SCORE_QUEUE = {
  name: 'scoreQueue',
  defaultValue: [],
  schema: array(
    scoreEntrySchema.shape({
      // A refused entry still shows after its match has become unreadable.
      venueText: string().required(),
      teamA: array(string().defined()).required(),
      teamB: array(string().defined()).required(),
      failureReason: string().nullable().defined(),
    }),
  ).required(),
};

export function getLatestEntry(queue, matchId) {
  return queue.filter((entry) => entry.matchId === matchId).pop() ?? null;
}

export function getNextEntryToSend(queue) {
  return queue.find((entry) => !entry.failureReason) ?? null;
}

/** Returns the `sets` that a new entry starts from, and the `baseVersion` that it must carry. */
export function getBaseScore(queue, match) {
  const entry = getLatestEntry(queue, match.id);
  if (!entry) {
    return { sets: match.sets, baseVersion: match.scoreVersion };
  }
  return { sets: entry.sets, baseVersion: entry.baseVersion + (entry.failureReason ? 0 : 1) };
}

export function removeMatchEntries(queue, matchId) {
  return queue.filter((entry) => entry.matchId !== matchId);
}

export function removeEntry(queue, { operationId }) {
  return queue.filter((entry) => entry.operationId !== operationId);
}

/** An entry that follows a refused one takes over its base version, so it overwrites nothing. */
export function addEntry(queue, entry) {
  const previousEntry = getLatestEntry(queue, entry.matchId);
  if (!previousEntry?.failureReason) {
    return [...queue, entry];
  }
  const { baseVersion } = previousEntry;
  return [...removeEntry(queue, previousEntry), { ...entry, baseVersion }];
}

/** Later entries of the match build on `refusedEntry`, so the latest one fails in its place. */
export function markEntryRefused(queue, refusedEntry, failureReason) {
  const { matchId, operationId, baseVersion } = refusedEntry;
  if (!queue.some((entry) => entry.operationId === operationId)) {
    return queue;
  }
  const failedEntry = { ...getLatestEntry(queue, matchId), baseVersion, failureReason };
  return [...removeMatchEntries(queue, matchId), failedEntry];
}
