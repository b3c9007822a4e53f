import { areOpponents, getOtherPlayerIds } from '../../domain/matches/lineup.js';
import { matchReferenceSchema } from '../../domain/matches/schemas.js';
import { assertActionAllowed } from '../../domain/matches/stateMachine.js';
import * as transitions from '../../domain/matches/transitions.js';
import { changeMatch, notifyPlayers, runMatchTransaction } from './changeMatch.js';

function notifyOfCancellation(transaction, context, match) {
  const userIds = getOtherPlayerIds(match, context.callerId);
  notifyPlayers(transaction, context, match, { type: 'matchCancelled', userIds });
}

export const cancelMatch = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, (transaction, match) => {
      if (match.state === 'cancelled' && match.playerIds.includes(context.callerId)) {
        return null;
      }
      assertActionAllowed(match, context.callerId, 'cancel');
      notifyOfCancellation(transaction, context, match);
      return transitions.cancelMatch(match);
    }),
};

export const deleteMatch = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    runMatchTransaction(context, matchId, (transaction, match) => {
      if (match) {
        assertActionAllowed(match, context.callerId, 'delete');
        notifyOfCancellation(transaction, context, match);
        transaction.delete(context.db.doc(`matches/${matchId}`));
      }
    }),
};

export const requestCancellation = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, (transaction, match) => {
      const { callerId } = context;
      if (match.cancellationRequestedBy === callerId) {
        return null;
      }
      assertActionAllowed(match, callerId, 'requestCancellation');
      notifyPlayers(transaction, context, match, {
        type: 'cancellationRequested',
        userIds: match.playerIds.filter((userId) => areOpponents(match, userId, callerId)),
        // Asking again about the same score does not push a second time.
        eventId: `score${match.scoreVersion}`,
      });
      return { ...match, cancellationRequestedBy: callerId };
    }),
};

/** The requester withdraws the request, or an opponent refuses it. */
export const dismissCancellation = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, (transaction, match) => {
      assertActionAllowed(match, context.callerId, 'dismissCancellation');
      const userIds = [match.cancellationRequestedBy].filter((id) => id !== context.callerId);
      notifyPlayers(transaction, context, match, { type: 'cancellationRefused', userIds });
      return { ...match, cancellationRequestedBy: null };
    }),
};
