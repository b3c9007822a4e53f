import { ACTIVE_STATES, UNSCORED_STATES } from '../../domain/matches/stateMachine.js';
import { anonymizePlayer, handOverMatch, removePlayer } from '../../domain/matches/transitions.js';
import { matchesByInviteQuery, playerMatchesByStateQuery } from '../../domain/queries/matches.js';
import { iteratePages } from '../shared/documents.js';
import { notifyPlayers, runMatchTransaction, writeMatch } from './changeMatch.js';

/** Returns the match without `userId`, and the notification that its other players get, if any. */
function planRelease(match, userId) {
  if (!match.playerIds.includes(userId)) {
    const invites = match.invites.filter((invite) => invite.userId !== userId);
    return { nextMatch: { ...match, invites } };
  }
  if (UNSCORED_STATES.includes(match.state)) {
    if (match.creatorId !== userId) {
      const notification = { type: 'matchLeft', userIds: [match.creatorId] };
      return { nextMatch: removePlayer(match, userId), notification };
    }
    const successorId = match.invites.find(({ status }) => status === 'accepted')?.userId;
    if (successorId) {
      const notification = { type: 'matchHandedOver', userIds: [successorId] };
      return { nextMatch: handOverMatch(match, successorId), notification };
    }
  }
  const nextMatch = anonymizePlayer(match, userId);
  const userIds = match.state === 'cancelled' ? [] : nextMatch.playerIds;
  return { nextMatch, notification: { type: 'matchCancelled', userIds } };
}

function releaseMatch(context, matchId, userId) {
  return runMatchTransaction(context, matchId, (transaction, match) => {
    if (!match || match.state === 'validated') {
      return;
    }
    const { nextMatch, notification } = planRelease(match, userId);
    if (nextMatch.playerIds.length === 0) {
      transaction.delete(context.db.doc(`matches/${matchId}`));
      return;
    }
    writeMatch(transaction, context, nextMatch);
    if (notification) {
      // Without a caller, the notification names no actor.
      notifyPlayers(transaction, { ...context, callerId: null }, match, notification);
    }
  });
}

/**
 * Removes a deleted account from every match that is not validated. Each match is one transaction,
 * so after a failure a second call resumes with the matches that remain.
 */
export async function releasePlayerMatches(context, userId) {
  const searches = [
    [playerMatchesByStateQuery, { userId, states: [...ACTIVE_STATES, 'cancelled'] }],
    [matchesByInviteQuery, { invite: { userId, status: 'declined' } }],
  ];
  for (const [definition, parameters] of searches) {
    for await (const matches of iteratePages(context.db, definition, parameters)) {
      for (const { id } of matches) {
        await releaseMatch(context, id, userId);
      }
    }
  }
}
