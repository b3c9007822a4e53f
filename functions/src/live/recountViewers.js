import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { livePaths, PRESENCE_TIMEOUT_MS } from '../../domain/live/session.js';
import { presentViewersQuery } from '../../domain/queries/live.js';
import { idSchema } from '../../domain/schemas.js';
import { buildQuery, getDocuments } from '../shared/documents.js';

/**
 * The host's phone calls this at a fixed interval, so the counter changes at a bounded rate
 * however many viewers join.
 */
export const recountViewers = {
  schema: object({ matchId: idSchema.required() }),
  async handler({ db, callerId, currentTime }, { matchId }) {
    const counterReference = db.doc(livePaths.viewerCount(matchId));
    const sessionReference = db.doc(livePaths.session(matchId));
    const [session, counter] = await getDocuments(db, [sessionReference, counterReference]);
    if (session?.hostId !== callerId) {
      throw new AppError('forbidden', `Not the host: matchId=${matchId}, callerId=${callerId}`);
    }

    const parameters = { matchId, cutoffTime: currentTime - PRESENCE_TIMEOUT_MS };
    const snapshot = await buildQuery(db, presentViewersQuery, parameters).count().get();
    const viewerCount = snapshot.data().count;
    if (viewerCount !== counter?.viewerCount) {
      await counterReference.set({ viewerCount }, { merge: true });
    }
  },
};
