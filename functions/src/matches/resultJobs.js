import { areOpponents } from '../../domain/matches/lineup.js';
import { formatSubmittedSets } from '../../domain/matches/sets.js';
import {
  AUTO_VALIDATION_DELAY_MS,
  getAutoValidationTime,
} from '../../domain/matches/stateMachine.js';
import { dueResultRemindersQuery, submittedResultsQuery } from '../../domain/queries/matches.js';
import { processEachDocument } from '../shared/documents.js';
import { changeMatch, notifyPlayers } from './changeMatch.js';
import { validateMatch } from './validateMatch.js';

const SCHEDULE = 'every 5 minutes';

// Each job checks its condition again in the transaction, because a vote can follow the query.

function isAutoValidationDue(match, currentTime) {
  return match.state === 'pending_validation' && getAutoValidationTime(match) <= currentTime;
}

export const autoValidateResults = {
  schedule: SCHEDULE,
  handler(context) {
    const { db, currentTime } = context;
    const parameters = {
      state: 'pending_validation',
      latestTime: currentTime - AUTO_VALIDATION_DELAY_MS,
    };
    return processEachDocument(db, submittedResultsQuery, parameters, ({ id }) =>
      changeMatch(context, id, (transaction, match) =>
        isAutoValidationDue(match, currentTime) ? validateMatch(transaction, context, match) : null,
      ),
    );
  },
};

export const remindOfResults = {
  schedule: SCHEDULE,
  handler(context) {
    const { db, currentTime } = context;
    return processEachDocument(db, dueResultRemindersQuery, { currentTime }, ({ id }) =>
      changeMatch(context, id, (transaction, match) => {
        if (match.remindAt === null || match.remindAt > currentTime) {
          return null;
        }
        if (!isAutoValidationDue(match, currentTime)) {
          notifyPlayers(transaction, context, match, {
            type: 'resultReminder',
            userIds: match.playerIds.filter((userId) =>
              areOpponents(match, userId, match.submittedBy),
            ),
            values: { score: formatSubmittedSets(match) },
          });
        }
        return { ...match, remindAt: null };
      }),
    );
  },
};
