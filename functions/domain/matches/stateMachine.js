import { AppError } from '../AppError.js';
import { HOUR_MS } from '../time.js';
import { areOpponents, getInviteStatus, getTeam } from './lineup.js';

export const REMINDER_DELAY_MS = 48 * HOUR_MS;
export const AUTO_VALIDATION_DELAY_MS = 72 * HOUR_MS;

export const UNSCORED_STATES = ['draft', 'invited', 'ready'];
const SCORED_STATES = ['in_progress', 'pending_validation', 'disputed'];
export const ACTIVE_STATES = [...UNSCORED_STATES, ...SCORED_STATES];

export function getAutoValidationTime(match) {
  return match.submittedAt + AUTO_VALIDATION_DELAY_MS;
}

export function getVote(match, userId) {
  return match.validations.find((validation) => validation.userId === userId) ?? null;
}

const isPlayer = (match, userId) => getTeam(match, userId) !== null;
const isCreator = (match, userId) => match.creatorId === userId;
const isInvitee = (match, userId) => getInviteStatus(match, userId) === 'pending';
const isSubmitter = (match, userId) => match.submittedBy === userId;

const canJoin = (match, userId) => match.openSlot && !isPlayer(match, userId);
const canLeave = (match, userId) =>
  !isCreator(match, userId) && getInviteStatus(match, userId) === 'accepted';
const canVote = (match, userId) =>
  isPlayer(match, userId) && !isSubmitter(match, userId) && !getVote(match, userId);

const canAgreeToCancel = (match, userId) =>
  areOpponents(match, userId, match.cancellationRequestedBy);

/** Once a score exists, cancelling takes a request from one team and the agreement of the other. */
const SCORED_CANCELLATION_GUARDS = {
  requestCancellation: (match, userId) => isPlayer(match, userId) && !match.cancellationRequestedBy,
  dismissCancellation: (match, userId) =>
    match.cancellationRequestedBy === userId || canAgreeToCancel(match, userId),
  cancel: canAgreeToCancel,
};

/** By state, then by action: the guard `(match, userId) => boolean` of that action. */
const GUARDS = {
  draft: { edit: isCreator, delete: isCreator },
  invited: {
    accept: isInvitee,
    decline: isInvitee,
    join: canJoin,
    leave: canLeave,
    edit: isCreator,
    cancel: isCreator,
    delete: isCreator,
  },
  ready: {
    saveScore: isPlayer,
    submitResult: isPlayer,
    leave: canLeave,
    edit: isCreator,
    cancel: isCreator,
  },
  in_progress: { saveScore: isPlayer, submitResult: isPlayer, ...SCORED_CANCELLATION_GUARDS },
  pending_validation: { vote: canVote, ...SCORED_CANCELLATION_GUARDS },
  disputed: { submitResult: isSubmitter, ...SCORED_CANCELLATION_GUARDS },
  validated: {},
  cancelled: {},
};

/** The server runs these actions and no others, and the app shows a control for each. */
export function getAllowedActions(match, userId) {
  return Object.entries(GUARDS[match.state])
    .filter(([, guard]) => guard(match, userId))
    .map(([action]) => action);
}

export function isActionAllowed(match, userId, action) {
  return getAllowedActions(match, userId).includes(action);
}

export function assertActionAllowed(match, userId, action) {
  if (!isActionAllowed(match, userId, action)) {
    throw new AppError(
      isPlayer(match, userId) ? 'matchActionUnavailable' : 'forbidden',
      `Action not allowed: action=${action}, state=${match.state}, userId=${userId}`,
    );
  }
}

/** Returns the question that the match waits for `userId` to answer, or null. */
export function getPendingQuestion(match, userId) {
  const actions = getAllowedActions(match, userId);
  if (actions.includes('accept')) {
    return 'invitation';
  }
  if (actions.includes('vote') && areOpponents(match, userId, match.submittedBy)) {
    return 'result';
  }
  if (match.state === 'disputed' && actions.includes('submitResult')) {
    return 'dispute';
  }
  return actions.includes('cancel') && match.cancellationRequestedBy ? 'cancellation' : null;
}
