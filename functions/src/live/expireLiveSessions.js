import {
  HOST_TIMEOUT_MS,
  isHostSilent,
  livePaths,
  PRESENCE_TIMEOUT_MS,
} from '../../domain/live/session.js';
import { expiredViewersQuery, silentSessionsQuery } from '../../domain/queries/live.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { getDocument, iteratePages, processEachDocument } from '../shared/documents.js';

function endSilentSession({ db, currentTime }, matchId) {
  const reference = db.doc(livePaths.session(matchId));
  return db.runTransaction(async (transaction) => {
    // A heartbeat may have arrived since the query.
    const session = await getDocument(transaction, reference);
    if (session?.state === 'live' && isHostSilent(session, currentTime)) {
      const changes = { state: 'ended', endReason: 'timeout', endedAt: currentTime };
      transaction.update(reference, encodeTimes(changes));
    }
  });
}

async function deleteExpiredPresence({ db, currentTime }) {
  const cutoffTime = currentTime - PRESENCE_TIMEOUT_MS;
  for await (const viewers of iteratePages(db, expiredViewersQuery, { cutoffTime })) {
    const batch = db.batch();
    viewers.forEach(({ id }) => batch.delete(db.doc(livePaths.presence(id))));
    await batch.commit();
  }
}

export const expireLiveSessions = {
  schedule: 'every 1 minutes',
  async handler(context) {
    const parameters = { state: 'live', cutoffTime: context.currentTime - HOST_TIMEOUT_MS };
    await processEachDocument(context.db, silentSessionsQuery, parameters, ({ id }) =>
      endSilentSession(context, id),
    );
    await deleteExpiredPresence(context);
  },
};
