import { object, string } from 'yup';
import { AppError } from '../../domain/AppError.js';
import {
  canStartSession,
  createSessionDocument,
  isHostSilent,
  livePaths,
} from '../../domain/live/session.js';
import { assertActionAllowed } from '../../domain/matches/stateMachine.js';
import { idSchema } from '../../domain/schemas.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { runMatchTransaction, writeMatch } from '../matches/changeMatch.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument } from '../shared/documents.js';

function assertCanStart({ callerId, currentTime }, match, previousSession) {
  assertActionAllowed(match, callerId, 'saveScore');
  if (!canStartSession(match, callerId)) {
    throw new AppError('matchAlreadyWon', `The entered sets have a winner: matchId=${match.id}`);
  }
  const hasOtherHost =
    previousSession?.state === 'live' &&
    previousSession.hostId !== callerId &&
    !isHostSilent(previousSession, currentTime);
  if (hasOtherHost) {
    throw new AppError('alreadyLive', `The match has another host: matchId=${match.id}`);
  }
}

/** Returns the session. A new `broadcastId` replaces the previous one, and with it its phone. */
export const startLiveSession = {
  schema: object({
    matchId: idSchema.required(),
    broadcastId: idSchema.required(),
    firstServer: string().required().oneOf(['A', 'B']),
  }),
  handler(context, { matchId, broadcastId, firstServer }) {
    const { db, callerId: hostId, currentTime } = context;
    const reference = db.doc(livePaths.session(matchId));

    return runMatchTransaction(context, matchId, async (transaction, match) => {
      if (!match) {
        throw new AppError('notFound', `Match not found: matchId=${matchId}`);
      }
      const previousSession = await getDocument(transaction, reference);
      const isSameHost = previousSession?.hostId === hostId;
      if (isSameHost && previousSession.broadcastId === broadcastId) {
        return previousSession;
      }
      assertCanStart(context, match, previousSession);
      await consumeDailyLimits(transaction, context, { liveSessions: 1 });

      const session = createSessionDocument({
        match,
        previousSession,
        hostId,
        broadcastId,
        firstServer,
        currentTime,
      });
      transaction.set(reference, encodeTimes(session));
      // A previous host's phone follows this document, which unlike the session ignores points.
      transaction.set(db.doc(livePaths.viewerCount(matchId)), { broadcastId }, { merge: true });
      if (!match.wasBroadcast) {
        writeMatch(transaction, context, { ...match, wasBroadcast: true, isPublic: true });
      }
      if (!isSameHost) {
        transaction.set(db.doc(livePaths.announcement(matchId, hostId)), { matchId, hostId });
      }
      return { ...session, id: matchId };
    });
  },
};
