import { resultPaths } from '@rebond/functions/domain/history/resultPaths';
import {
  matchPointsChangesQuery,
  playerSnapshotsQuery,
  pointsHistoryQuery,
} from '@rebond/functions/domain/queries/ranking';
import { fetchDocument, fetchDocuments, fetchPage } from '../../../api/firestore';

export function fetchSnapshots(firebase, { userId, firstMonth }) {
  return fetchDocuments(firebase, playerSnapshotsQuery, { userId, firstMonth });
}

export function fetchPointsHistory(firebase, userId, cursor) {
  return fetchPage(firebase, pointsHistoryQuery, { userId }, { cursor });
}

export function fetchPointsChange(firebase, { matchId, userId }) {
  return fetchDocument(firebase, resultPaths.pointsChange({ matchId, userId }));
}

/** Returns the changes of all the players of the match that is number `sequence` for `userId`. */
export async function fetchValidationChanges(firebase, { userId, sequence }) {
  const parameters = { userId, lastSequence: sequence };
  const [change] = await fetchDocuments(firebase, pointsHistoryQuery, parameters, { pageSize: 1 });
  return change
    ? fetchDocuments(firebase, matchPointsChangesQuery, { matchId: change.matchId })
    : [];
}
