import { calculateLiveScore } from '../liveScore.js';
import { getSlots } from '../matches/lineup.js';
import { areSetsEqual } from '../matches/sets.js';
import { isActionAllowed } from '../matches/stateMachine.js';
import { getMatchWinner } from '../score.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const HOST_TIMEOUT_MS = 2 * MINUTE_MS;
export const PRESENCE_INTERVAL_MS = 30 * SECOND_MS;
export const PRESENCE_TIMEOUT_MS = 75 * SECOND_MS;

export const livePaths = {
  session: (matchId) => `liveSessions/${matchId}`,
  viewerCount: (matchId) => `liveSessions/${matchId}/counters/viewers`,
  presence: (userId) => `liveViewers/${userId}`,
  announcement: (matchId, hostId) => `liveAnnouncements/${matchId}_${hostId}`,
};

function startsWithSets(sets, firstSets) {
  return areSetsEqual(sets.slice(0, firstSets.length), firstSets);
}

export function getSessionScore(session) {
  return calculateLiveScore(session.pointLog, session);
}

/** The stored fields that derive from the point log. */
export function getScoreFields(session) {
  const { games, currentSet, setScores } = getSessionScore(session);
  return { scoreA: games.a, scoreB: games.b, currentSet, setScores };
}

/** True while `userId` plays in `match` and it has no result. A deleted match is null. */
export function canHostMatch(match, userId) {
  return match !== null && isActionAllowed(match, userId, 'saveScore');
}

export function canStartSession(match, userId) {
  return canHostMatch(match, userId) && !getMatchWinner(match.sets);
}

export function isHostSilent(session, currentTime) {
  return currentTime - session.heartbeatAt >= HOST_TIMEOUT_MS;
}

/** Returns the completed sets of `session` when they add to or differ from the match's, or null. */
export function getProposedSets(session, match, userId) {
  const { setScores } = getSessionScore(session);
  const isProposed =
    canHostMatch(match, userId) &&
    hasSameLineup(session, match) &&
    !startsWithSets(match.sets, setScores);
  return isProposed ? setScores : null;
}

function hasSameLineup(session, match) {
  return getSlots(session).join() === getSlots(match).join();
}

/**
 * Returns the teams and score that a new broadcast of `match` starts from: the points of
 * `previousSession` while they agree with the match, and otherwise the sets entered on the match.
 */
export function getStartingScore({ match, previousSession, firstServer }) {
  const { teamA, teamB, venueText, goldenPoint } = match;
  const isContinued =
    Boolean(previousSession?.pointLog) &&
    hasSameLineup(previousSession, match) &&
    previousSession.goldenPoint === goldenPoint &&
    startsWithSets(getSessionScore(previousSession).setScores, match.sets);
  const source = isContinued
    ? previousSession
    : { pointLog: '', initialSets: match.sets, firstServer };
  return {
    teamA,
    teamB,
    venueText,
    goldenPoint,
    pointLog: source.pointLog,
    initialSets: source.initialSets,
    firstServer: source.firstServer,
  };
}

/** Only the phone that holds `broadcastId` can write the session, with increasing revisions. */
export function createSessionDocument(options) {
  const { match, hostId, broadcastId, currentTime } = options;
  const startingScore = getStartingScore(options);
  return {
    ...startingScore,
    ...getScoreFields(startingScore),
    matchId: match.id,
    hostId,
    broadcastId,
    channelName: `${match.id}_${broadcastId}`,
    revision: 0,
    hasVideo: false,
    state: 'live',
    startedAt: currentTime,
    heartbeatAt: currentTime,
    endedAt: null,
    endReason: null,
  };
}
