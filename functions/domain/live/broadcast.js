// A broadcast is the host's copy of a session, stored on the phone. Its `status` is 'live',
// 'ending' (the server has yet to record the end) or 'interrupted' (the server refuses its writes).
import { areSetsEqual } from '../matches/sets.js';
import { HOUR_MS } from '../time.js';
import { getSessionScore } from './session.js';

/** The rules refuse a longer log. A long three-set match has about 300 points. */
export const MAX_POINT_COUNT = 1000;
const MAX_BROADCAST_DURATION_MS = 12 * HOUR_MS;

function setPointLog(broadcast, pointLog) {
  return { ...broadcast, pointLog, revision: broadcast.revision + 1 };
}

/** Keeps the points of `previousBroadcast` when they only add to those of `session`. */
export function restoreUnsentPoints(session, previousBroadcast) {
  const hasUnsentPoints =
    previousBroadcast?.pointLog.length > session.pointLog.length &&
    previousBroadcast.pointLog.startsWith(session.pointLog) &&
    areSetsEqual(previousBroadcast.initialSets, session.initialSets);
  return hasUnsentPoints ? { ...session, pointLog: previousBroadcast.pointLog } : session;
}

export function createBroadcast(session, previousBroadcast) {
  const { pointLog } = restoreUnsentPoints(session, previousBroadcast);
  return { ...setPointLog(session, pointLog), status: 'live' };
}

export function canAddPoint(broadcast) {
  return broadcast.pointLog.length < MAX_POINT_COUNT && !getSessionScore(broadcast).winner;
}

export function addPoint(broadcast, team) {
  return canAddPoint(broadcast) ? setPointLog(broadcast, broadcast.pointLog + team) : broadcast;
}

export function undoPoint(broadcast) {
  return broadcast.pointLog ? setPointLog(broadcast, broadcast.pointLog.slice(0, -1)) : broadcast;
}

export function endBroadcast(broadcast) {
  return { ...broadcast, status: 'ending' };
}

export function interruptBroadcast(broadcast) {
  return broadcast.status === 'live' ? { ...broadcast, status: 'interrupted' } : broadcast;
}

export function isBroadcastExpired(broadcast, currentTime) {
  return currentTime - broadcast.startedAt > MAX_BROADCAST_DURATION_MS;
}
