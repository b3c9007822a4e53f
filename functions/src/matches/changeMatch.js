import { AppError } from '../../domain/AppError.js';
import { paths } from '../../domain/links.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { getDocument } from '../shared/documents.js';
import { notify } from '../shared/notify.js';

/** Runs `callback(transaction, match)` in a transaction. `match` is null when it does not exist. */
export function runMatchTransaction({ db }, matchId, callback) {
  return db.runTransaction(async (transaction) =>
    callback(transaction, await getDocument(transaction, db.doc(`matches/${matchId}`))),
  );
}

export function writeMatch(transaction, { db }, { id, ...match }) {
  transaction.set(db.doc(`matches/${id}`), encodeTimes({ ...match, revision: match.revision + 1 }));
}

/** Stores the match that `getNextMatch(transaction, match)` resolves, or nothing for null. */
export function changeMatch(context, matchId, getNextMatch) {
  return runMatchTransaction(context, matchId, async (transaction, match) => {
    if (!match) {
      throw new AppError('notFound', `Match not found: matchId=${matchId}`);
    }
    const nextMatch = await getNextMatch(transaction, match);
    if (nextMatch) {
      writeMatch(transaction, context, nextMatch);
    }
  });
}

/** The actor is the caller, if any. By default each revision of the match is one event. */
export function notifyPlayers(transaction, context, match, notification) {
  const { userIds, type, values, eventId = match.revision } = notification;
  for (const userId of userIds) {
    notify(transaction, context, {
      userId,
      type,
      eventKey: `${type}_${match.id}_${eventId}`,
      path: paths.match(match.id),
      actorId: context.callerId,
      values: { venueText: match.venueText, ...values },
    });
  }
}
