import { clubSearchQuery, nearbyClubsQuery } from '@rebond/functions/domain/queries/clubs';
import { isValidId } from '@rebond/functions/domain/schemas';
import { callCommand } from '../../../api/callCommand';
import { fetchNearestPage } from '../../../api/fetchNearestPage';
import { fetchDocument, fetchDocuments, updateDocument } from '../../../api/firestore';
import { searchByName } from '../../../api/searchByName';

/** Resolves null for a missing club, and for the malformed id of a link. */
export async function fetchClub(firebase, clubId) {
  return isValidId(clubId) ? fetchDocument(firebase, `clubs/${clubId}`) : null;
}

/** An empty `queryText` lists the clubs of `region`. */
export function searchClubs(firebase, { queryText, region }) {
  const parameters = { isArchived: false, region };
  return queryText === ''
    ? fetchDocuments(firebase, clubSearchQuery, parameters)
    : searchByName(firebase, clubSearchQuery, { ...parameters, queryText, nameField: 'name' });
}

export function fetchNearbyClubsPage(firebase, origin, cursor) {
  return fetchNearestPage(firebase, nearbyClubsQuery, { isArchived: false }, { origin, cursor });
}

export function updateClub(firebase, clubId, changes) {
  return updateDocument(firebase, `clubs/${clubId}`, changes);
}

export function callClubCommand(firebase, command, input = {}) {
  return callCommand(firebase, 'clubs', command, input);
}
