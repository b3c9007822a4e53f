import { ACTIVE_STATES } from '@rebond/functions/domain/matches/stateMachine';
import {
  openMatchesQuery,
  playerMatchesByStateQuery,
} from '@rebond/functions/domain/queries/matches';
import { callCommand } from '../../../api/callCommand';
import { fetchPage, watchDocument, watchDocuments } from '../../../api/firestore';

const OPEN_MATCH_LEVEL_OFFSETS = [-0.5, 0, 0.5];

export function watchMatch(firebase, matchId) {
  return watchDocument(firebase, `matches/${matchId}`);
}

export function watchActiveMatches(firebase, userId, pageSize) {
  const parameters = { userId, states: ACTIVE_STATES };
  return watchDocuments(firebase, playerMatchesByStateQuery, parameters, { pageSize });
}

export function fetchOpenMatches(firebase, { region, level }, cursor) {
  const parameters = {
    isPublic: true,
    state: 'invited',
    openSlot: true,
    region,
    levels: OPEN_MATCH_LEVEL_OFFSETS.map((offset) => level + offset),
    earliestTime: Date.now(),
  };
  return fetchPage(firebase, openMatchesQuery, parameters, { cursor });
}

export function callMatchCommand(firebase, command, input) {
  return callCommand(firebase, 'matches', command, input);
}

export function sendScoreEntry(firebase, { matchId, operationId, baseVersion, sets, isFinal }) {
  const input = { matchId, operationId, baseVersion, sets, isFinal };
  return callMatchCommand(firebase, 'enterScore', input);
}
