import { livePaths } from '../../domain/live/session.js';
import { hostedSessionsQuery } from '../../domain/queries/live.js';
import { iteratePages } from '../shared/documents.js';

/** Removes the sessions that `userId` hosts, which ends them, and their presence. Repeatable. */
export async function releaseLiveSessions({ db }, userId) {
  for await (const sessions of iteratePages(db, hostedSessionsQuery, { hostId: userId })) {
    const batch = db.batch();
    for (const { id } of sessions) {
      batch.delete(db.doc(livePaths.session(id))).delete(db.doc(livePaths.viewerCount(id)));
    }
    await batch.commit();
  }
  await db.doc(livePaths.presence(userId)).delete();
}
