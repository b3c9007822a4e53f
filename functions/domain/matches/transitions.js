// Each function returns the next match document. The caller checks the action first.
import { AppError } from '../AppError.js';
import { findInvalidSetIndex, getMatchWinner } from '../score.js';
import { DELETED_PLAYER_ID, getInviteStatus, getSlots, splitIntoTeams } from './lineup.js';
import { REMINDER_DELAY_MS } from './stateMachine.js';

const STORED_OPERATION_COUNT = 20;

const NO_RESULT = {
  sets: [],
  winner: null,
  submittedBy: null,
  submittedAt: null,
  remindAt: null,
  validations: [],
  cancellationRequestedBy: null,
};

/** Applies `changes` and recomputes the fields that queries and rules read. */
function applyChanges(match, changes) {
  const nextMatch = { ...match, ...changes };
  const { state, openSlotIndexes, wasBroadcast } = nextMatch;
  const openSlot = openSlotIndexes.length > 0;
  return {
    ...nextMatch,
    playerIds: getSlots(nextMatch).filter((id) => id && id !== DELETED_PLAYER_ID),
    openSlot,
    // Only a disputed match holds a dispute reason, which is for its players alone.
    isPublic: state !== 'disputed' && (state === 'validated' || openSlot || wasBroadcast),
  };
}

function getLineupState(invites, openSlotIndexes) {
  if (invites.filter(({ status }) => status === 'accepted').length === 3) {
    return 'ready';
  }
  return invites.length > 0 || openSlotIndexes.length > 0 ? 'invited' : 'draft';
}

function removeInvite(match, userId) {
  return match.invites.filter((invite) => invite.userId !== userId);
}

/** Players who stay keep their answer, and the others in `slots` are invited. */
export function editMatch(match, { slots, ...details }) {
  const invites = slots
    .filter((userId) => userId && userId !== match.creatorId)
    .map((userId) => ({
      userId,
      status: getInviteStatus(match, userId) === 'accepted' ? 'accepted' : 'pending',
    }));
  const state = getLineupState(invites, details.openSlotIndexes);
  return applyChanges(match, { ...details, ...splitIntoTeams(slots), invites, state });
}

/** `details` follows `matchDetailsSchema`, and `creator` is a `users` document with its id. */
export function createMatchDocument({ creator, details, currentTime }) {
  const emptyMatch = {
    ...NO_RESULT,
    creatorId: creator.id,
    region: creator.region,
    level: creator.level,
    invites: [],
    scoreVersion: 0,
    submissionVersion: 0,
    operationIds: [],
    revision: 0,
    validatedAt: null,
    pointsResult: null,
    wasBroadcast: false,
    createdAt: currentTime,
  };
  return editMatch(emptyMatch, details);
}

export function acceptInvitation(match, userId) {
  const invites = [...removeInvite(match, userId), { userId, status: 'accepted' }];
  return applyChanges(match, { invites, state: getLineupState(invites, match.openSlotIndexes) });
}

export function joinMatch(match, userId, slotIndex) {
  const slots = getSlots(match).map((id, index) => (index === slotIndex ? userId : id));
  const openSlotIndexes = match.openSlotIndexes.filter((index) => index !== slotIndex);
  return acceptInvitation({ ...match, ...splitIntoTeams(slots), openSlotIndexes }, userId);
}

/** Empties the slot of `userId` and drops their invitation. */
export function removePlayer(match, userId) {
  const slots = getSlots(match).map((id) => (id === userId ? '' : id));
  return applyChanges(match, {
    ...splitIntoTeams(slots),
    invites: removeInvite(match, userId),
    state: 'invited',
  });
}

export function declineInvitation(match, userId) {
  const nextMatch = removePlayer(match, userId);
  return { ...nextMatch, invites: [...nextMatch.invites, { userId, status: 'declined' }] };
}

export function cancelMatch(match) {
  return applyChanges(match, { ...NO_RESULT, state: 'cancelled', openSlotIndexes: [] });
}

export function assertValidSets(sets) {
  const invalidSet = sets[findInvalidSetIndex(sets)];
  if (invalidSet) {
    const { a, b } = invalidSet;
    throw new AppError('invalidSetScore', `Invalid set score: a=${a}, b=${b}`);
  }
}

/** A new score clears earlier votes and any cancellation request, which were about the old one. */
export function saveScore(match, { sets, operationId }) {
  return applyChanges(match, {
    ...NO_RESULT,
    state: 'in_progress',
    sets,
    scoreVersion: match.scoreVersion + 1,
    operationIds: [...match.operationIds, operationId].slice(-STORED_OPERATION_COUNT),
  });
}

/** A match played before its planned date takes `currentTime`, so no result is in the future. */
export function submitResult(match, { sets, operationId, userId, currentTime }) {
  const winner = getMatchWinner(sets);
  if (!winner) {
    throw new AppError('unfinishedMatch', `No team has won two sets: setCount=${sets.length}`);
  }
  return applyChanges(saveScore(match, { sets, operationId }), {
    state: 'pending_validation',
    scheduledAt: Math.min(match.scheduledAt, currentTime),
    winner,
    submittedBy: userId,
    submittedAt: currentTime,
    remindAt: currentTime + REMINDER_DELAY_MS,
    submissionVersion: match.submissionVersion + 1,
  });
}

/** `validation` is `{ userId, vote, reason, at }`. */
export function recordVote(match, validation) {
  return applyChanges(match, {
    validations: [...match.validations, validation],
    ...(validation.vote === 'dispute' && { state: 'disputed', remindAt: null }),
  });
}

export function markValidated(match, { pointsResult, currentTime }) {
  return applyChanges(match, {
    state: 'validated',
    validatedAt: currentTime,
    pointsResult,
    remindAt: null,
    cancellationRequestedBy: null,
  });
}

/** Cancels the match and replaces `userId` with a placeholder that names no account. */
export function anonymizePlayer(match, userId) {
  const replaceId = (id) => (id === userId ? DELETED_PLAYER_ID : id);
  return cancelMatch({
    ...match,
    ...splitIntoTeams(getSlots(match).map(replaceId)),
    creatorId: replaceId(match.creatorId),
    invites: removeInvite(match, userId),
  });
}

/** Makes `successorId`, who has accepted, the creator, and frees the previous creator's slot. */
export function handOverMatch(match, successorId) {
  return {
    ...removePlayer(match, match.creatorId),
    creatorId: successorId,
    invites: removeInvite(match, successorId),
  };
}
