import { getScoreFields, livePaths } from '@rebond/functions/domain/live/session';
import { liveSessionsByHostsQuery } from '@rebond/functions/domain/queries/live';
import { serverTimestamp } from 'firebase/firestore';
import { serverTimestamp as liteServerTimestamp } from 'firebase/firestore/lite';
import { callCommand } from '../../../api/callCommand';
import {
  deleteDocument,
  setDocument,
  updateDocument,
  watchDocument,
  watchDocuments,
} from '../../../api/firestore';
import { commitUpdate } from '../../../api/firestoreLite';

export function watchSession(firebase, matchId) {
  return watchDocument(firebase, livePaths.session(matchId));
}

export function watchLiveSessions(firebase, hostIds) {
  return watchDocuments(firebase, liveSessionsByHostsQuery, { state: 'live', hostIds });
}

export function watchViewerCount(firebase, matchId) {
  return watchDocument(firebase, livePaths.viewerCount(matchId));
}

export function startSession(firebase, input) {
  return callCommand(firebase, 'live', 'startLiveSession', input);
}

export function recountViewers(firebase, matchId) {
  return callCommand(firebase, 'live', 'recountViewers', { matchId });
}

/** Sends the whole point log, so one write covers every point that was tapped offline. */
export function saveBroadcast(firebase, broadcast) {
  const { matchId, broadcastId, revision, pointLog, status } = broadcast;
  const ending = { state: 'ended', endReason: 'host', endedAt: liteServerTimestamp() };
  return commitUpdate(firebase, livePaths.session(matchId), {
    broadcastId,
    revision,
    pointLog,
    ...getScoreFields(broadcast),
    ...(status === 'ending' && ending),
  });
}

export function sendHeartbeat(firebase, { matchId, broadcastId, hasVideo }) {
  return updateDocument(firebase, livePaths.session(matchId), {
    broadcastId,
    hasVideo,
    heartbeatAt: serverTimestamp(),
    state: 'live',
    endReason: null,
    endedAt: null,
  });
}

export function savePresence(firebase, userId, matchId) {
  return setDocument(firebase, livePaths.presence(userId), { matchId, seenAt: serverTimestamp() });
}

export function deletePresence(firebase, userId) {
  return deleteDocument(firebase, livePaths.presence(userId));
}
