import { AppError } from '../../domain/AppError.js';
import { getInviteStatus, getOtherPlayerIds, getTeam } from '../../domain/matches/lineup.js';
import { matchReferenceSchema, slotIndexSchema } from '../../domain/matches/schemas.js';
import { assertActionAllowed } from '../../domain/matches/stateMachine.js';
import * as transitions from '../../domain/matches/transitions.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { assertNotBlocked } from './assertNotBlocked.js';
import { changeMatch, notifyPlayers } from './changeMatch.js';

function notifyOfNewPlayer(transaction, context, match) {
  const notification =
    match.state === 'ready'
      ? { type: 'matchReady', userIds: getOtherPlayerIds(match, context.callerId) }
      : { type: 'matchJoined', userIds: [match.creatorId] };
  notifyPlayers(transaction, context, match, notification);
}

export const acceptInvitation = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, async (transaction, match) => {
      const { callerId } = context;
      if (getInviteStatus(match, callerId) === 'accepted') {
        return null;
      }
      assertActionAllowed(match, callerId, 'accept');
      await assertNotBlocked(transaction, context, [match.creatorId]);
      const nextMatch = transitions.acceptInvitation(match, callerId);
      notifyOfNewPlayer(transaction, context, nextMatch);
      return nextMatch;
    }),
};

export const declineInvitation = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, (transaction, match) => {
      const { callerId } = context;
      if (getInviteStatus(match, callerId) === 'declined') {
        return null;
      }
      assertActionAllowed(match, callerId, 'decline');
      const userIds = [match.creatorId];
      notifyPlayers(transaction, context, match, { type: 'matchDeclined', userIds });
      return transitions.declineInvitation(match, callerId);
    }),
};

export const joinMatch = {
  schema: matchReferenceSchema.shape({ slotIndex: slotIndexSchema }),
  handler: (context, { matchId, slotIndex }) =>
    changeMatch(context, matchId, async (transaction, match) => {
      const { callerId } = context;
      if (getInviteStatus(match, callerId) === 'accepted') {
        return null;
      }
      if (!getTeam(match, callerId) && !match.openSlotIndexes.includes(slotIndex)) {
        throw new AppError('slotTaken', `Slot is not open: slotIndex=${slotIndex}`);
      }
      assertActionAllowed(match, callerId, 'join');
      await assertNotBlocked(transaction, context, match.playerIds);
      await consumeDailyLimits(transaction, context, { matches: 1 });
      const nextMatch = transitions.joinMatch(match, callerId, slotIndex);
      notifyOfNewPlayer(transaction, context, nextMatch);
      return nextMatch;
    }),
};

export const leaveMatch = {
  schema: matchReferenceSchema,
  handler: (context, { matchId }) =>
    changeMatch(context, matchId, (transaction, match) => {
      assertActionAllowed(match, context.callerId, 'leave');
      notifyPlayers(transaction, context, match, { type: 'matchLeft', userIds: [match.creatorId] });
      return transitions.removePlayer(match, context.callerId);
    }),
};
