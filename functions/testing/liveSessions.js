import { livePaths } from '../domain/live/session.js';
import { buildLiveSession } from './buildLiveSession.js';
import { sharedContext, writeDocument } from './emulator.js';

/** Writes the result of `buildLiveSession` and makes `match` public. Nobody is notified. */
export async function createLiveSession(match, fields, context = sharedContext) {
  const session = buildLiveSession(match, { currentTime: context.currentTime, ...fields });
  await writeDocument(livePaths.session(match.id), session, context);
  await writeDocument(`matches/${match.id}`, { isPublic: true, wasBroadcast: true }, context);
  return session;
}
