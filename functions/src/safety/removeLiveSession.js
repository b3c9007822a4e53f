import { livePaths } from '../../domain/live/session.js';

export async function removeLiveSession({ db }, { id }) {
  await db.recursiveDelete(db.doc(livePaths.session(id)));
}
