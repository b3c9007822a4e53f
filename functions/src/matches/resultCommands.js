import { number } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { areOpponents, getOtherPlayerIds, getTeam } from '../../domain/matches/lineup.js';
import {
  disputeSchema,
  matchReferenceSchema,
  scoreEntrySchema,
} from '../../domain/matches/schemas.js';
import { areSetsEqual, formatSubmittedSets } from '../../domain/matches/sets.js';
import { assertActionAllowed, getVote } from '../../domain/matches/stateMachine.js';
import {
  assertValidSets,
  recordVote,
  saveScore,
  submitResult,
} from '../../domain/matches/transitions.js';
import { changeMatch, notifyPlayers } from './changeMatch.js';
import { validateMatch } from './validateMatch.js';

/** True for a replay, and for an entry that says what another player has entered meanwhile. */
function isAlreadyApplied(match, { operationId, sets, isFinal }) {
  const isSubmitted = ['pending_validation', 'validated'].includes(match.state);
  const isRedundant = areSetsEqual(match.sets, sets) && (isSubmitted || !isFinal);
  return match.operationIds.includes(operationId) || isRedundant;
}

function notifyOfResult(transaction, context, match, type) {
  notifyPlayers(transaction, context, match, {
    type,
    userIds: getOtherPlayerIds(match, context.callerId),
    values: { score: formatSubmittedSets(match) },
  });
}

/** Saves `sets`, and with `isFinal` submits them as the result. */
export const enterScore = {
  schema: scoreEntrySchema,
  handler(context, entry) {
    const { callerId, currentTime } = context;
    const { matchId, baseVersion, sets, isFinal } = entry;
    assertValidSets(sets);

    return changeMatch(context, matchId, (transaction, match) => {
      if (getTeam(match, callerId) && isAlreadyApplied(match, entry)) {
        return null;
      }
      assertActionAllowed(match, callerId, isFinal ? 'submitResult' : 'saveScore');
      if (baseVersion !== match.scoreVersion && !areSetsEqual(match.sets, sets)) {
        throw new AppError(
          'scoreConflict',
          `Score changed: baseVersion=${baseVersion}, scoreVersion=${match.scoreVersion}`,
        );
      }
      if (!isFinal) {
        return saveScore(match, entry);
      }
      const nextMatch = submitResult(match, { ...entry, userId: callerId, currentTime });
      notifyOfResult(transaction, context, nextMatch, 'resultSubmitted');
      return nextMatch;
    });
  },
};

const voteSchema = matchReferenceSchema.shape({
  submissionVersion: number().required().integer(),
});

function castVote(context, { matchId, submissionVersion, reason = null }, vote) {
  const { callerId, currentTime } = context;

  return changeMatch(context, matchId, (transaction, match) => {
    if (getTeam(match, callerId)) {
      if (submissionVersion !== match.submissionVersion) {
        throw new AppError(
          'staleSubmission',
          `Vote on submissionVersion=${submissionVersion}, expected ${match.submissionVersion}`,
        );
      }
      const isLateConfirmation = vote === 'confirm' && match.state === 'validated';
      if (isLateConfirmation || getVote(match, callerId)?.vote === vote) {
        return null;
      }
    }
    assertActionAllowed(match, callerId, 'vote');

    const nextMatch = recordVote(match, { userId: callerId, vote, reason, at: currentTime });
    if (vote === 'dispute') {
      notifyOfResult(transaction, context, nextMatch, 'resultDisputed');
      return nextMatch;
    }
    return areOpponents(match, callerId, match.submittedBy)
      ? validateMatch(transaction, context, nextMatch)
      : nextMatch;
  });
}

export const confirmResult = {
  schema: voteSchema,
  handler: (context, input) => castVote(context, input, 'confirm'),
};

export const disputeResult = {
  schema: voteSchema.concat(disputeSchema),
  handler: (context, input) => castVote(context, input, 'dispute'),
};
