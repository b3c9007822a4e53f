import { AppError } from '../../domain/AppError.js';
import { getOtherPlayerIds, getSlots } from '../../domain/matches/lineup.js';
import {
  matchDetailsSchema,
  matchReferenceSchema,
  MAX_SCHEDULE_OFFSET_MS,
  slotsSchema,
} from '../../domain/matches/schemas.js';
import { assertActionAllowed } from '../../domain/matches/stateMachine.js';
import { createMatchDocument, editMatch } from '../../domain/matches/transitions.js';
import { isActivePlayer } from '../../domain/profile.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument, getDocuments } from '../shared/documents.js';
import { assertNotBlocked } from './assertNotBlocked.js';
import { changeMatch, notifyPlayers, runMatchTransaction, writeMatch } from './changeMatch.js';

const inputSchema = matchReferenceSchema.shape({
  details: matchDetailsSchema.required().noUnknown(),
});

function assertValidDetails({ callerId, currentTime }, { slots, scheduledAt }, creatorSlotIndex) {
  if (slots[creatorSlotIndex] !== callerId) {
    throw new AppError('invalidInput', `The creator must hold slotIndex=${creatorSlotIndex}`);
  }
  if (Math.abs(scheduledAt - currentTime) > MAX_SCHEDULE_OFFSET_MS) {
    throw new AppError('matchDateOutOfRange', `Date out of range: scheduledAt=${scheduledAt}`);
  }
}

async function assertInvitable(transaction, context, userIds) {
  const references = userIds.map((userId) => context.db.doc(`users/${userId}`));
  const users = await getDocuments(transaction, references);
  if (!users.every(isActivePlayer)) {
    throw new AppError('playerUnavailable', `Inactive invitee: userIds=${userIds}`);
  }
  await assertNotBlocked(transaction, context, userIds);
}

/** Returns `details` with the club's own name as the venue, when it names a club. */
async function resolveVenue(transaction, { db }, details) {
  if (!details.clubId) {
    return details;
  }
  const club = await getDocument(transaction, db.doc(`clubs/${details.clubId}`));
  if (!club) {
    throw new AppError('notFound', `Club not found: clubId=${details.clubId}`);
  }
  return { ...details, venueText: club.name };
}

export const createMatch = {
  schema: inputSchema,
  handler(context, { matchId, details }) {
    const { caller, callerId, currentTime } = context;
    assertValidDetails(context, details, 0);

    return runMatchTransaction(context, matchId, async (transaction, existingMatch) => {
      if (existingMatch?.creatorId === callerId) {
        return;
      }
      if (existingMatch) {
        throw new AppError('forbidden', `Match id in use: matchId=${matchId}`);
      }
      const match = {
        id: matchId,
        ...createMatchDocument({
          creator: caller,
          details: await resolveVenue(transaction, context, details),
          currentTime,
        }),
      };
      const inviteeIds = getOtherPlayerIds(match, callerId);
      await assertInvitable(transaction, context, inviteeIds);
      await consumeDailyLimits(transaction, context, {
        matches: 1,
        invitations: inviteeIds.length,
      });

      writeMatch(transaction, context, match);
      notifyPlayers(transaction, context, match, { type: 'matchInvitation', userIds: inviteeIds });
    });
  },
};

const areSlotsEqual = (slots, otherSlots) => slots.every((id, index) => id === otherSlots[index]);

/** True when the players who stay need to hear of the change: time, venue, format or teams. */
function isSignificantEdit(match, nextMatch, keptIds) {
  const hasChangedTeam = (id) => match.teamA.includes(id) !== nextMatch.teamA.includes(id);
  return (
    ['scheduledAt', 'venueText', 'goldenPoint'].some((name) => match[name] !== nextMatch[name]) ||
    keptIds.some(hasChangedTeam)
  );
}

/** `baseSlots` are the slots that the editor showed, so that a player who just joined is kept. */
export const updateMatch = {
  schema: inputSchema.shape({ baseSlots: slotsSchema }),
  handler(context, { matchId, details, baseSlots }) {
    const { callerId } = context;

    return changeMatch(context, matchId, async (transaction, match) => {
      assertActionAllowed(match, callerId, 'edit');
      const slots = getSlots(match);
      assertValidDetails(context, details, slots.indexOf(callerId));
      if (!areSlotsEqual(slots, baseSlots) && !areSlotsEqual(slots, details.slots)) {
        throw new AppError('lineupChanged', `Slots changed since baseSlots: matchId=${matchId}`);
      }

      const nextMatch = editMatch(match, await resolveVenue(transaction, context, details));
      const previousIds = getOtherPlayerIds(match, callerId);
      const nextIds = getOtherPlayerIds(nextMatch, callerId);
      const keptIds = nextIds.filter((id) => previousIds.includes(id));
      const recipientsByType = {
        matchInvitation: nextIds.filter((id) => !keptIds.includes(id)),
        matchInvitationWithdrawn: previousIds.filter((id) => !keptIds.includes(id)),
        matchEdited: isSignificantEdit(match, nextMatch, keptIds) ? keptIds : [],
      };
      const { matchInvitation: inviteeIds, matchEdited: informedIds } = recipientsByType;
      await assertInvitable(transaction, context, inviteeIds);
      // An edit notifies too, so it counts against the same limit.
      await consumeDailyLimits(transaction, context, {
        invitations: inviteeIds.length + informedIds.length,
      });

      for (const [type, userIds] of Object.entries(recipientsByType)) {
        notifyPlayers(transaction, context, nextMatch, { type, userIds });
      }
      return nextMatch;
    });
  },
};
