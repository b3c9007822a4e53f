import { clubSearchQuery } from '@rebond/functions/domain/queries/clubs';
import { fetchDocument, fetchDocuments } from '../../../api/firestore';
import { searchByName } from '../../../api/searchByName';

export function fetchClub(firebase, clubId) {
  return fetchDocument(firebase, `clubs/${clubId}`);
}

/** An empty `queryText` lists the clubs of `region`. */
export function searchClubs(firebase, { queryText, region }) {
  const parameters = { isArchived: false, region };
  return queryText === ''
    ? fetchDocuments(firebase, clubSearchQuery, parameters)
    : searchByName(firebase, clubSearchQuery, { ...parameters, queryText, nameField: 'name' });
}
