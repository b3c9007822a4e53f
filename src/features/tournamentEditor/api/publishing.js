import {
  publishedByClubQuery,
  publishedByOrganizerQuery,
} from '@rebond/functions/domain/queries/tournamentEditor';
import { callCommand } from '../../../api/callCommand';
import { fetchPage } from '../../../api/firestore';

export function createTournament(firebase, input) {
  return callCommand(firebase, 'tournamentEditor', 'createTournament', input);
}

export function updateTournament(firebase, input) {
  return callCommand(firebase, 'tournamentEditor', 'updateTournament', input);
}

export function cancelTournament(firebase, tournamentId) {
  return callCommand(firebase, 'tournamentEditor', 'cancelTournament', { tournamentId });
}

/** Pages the tournaments of `clubId` or, when it is null, of `organizerId`. */
export function fetchPublishedPage(firebase, { clubId, organizerId }, cursor) {
  const definition = clubId ? publishedByClubQuery : publishedByOrganizerQuery;
  return fetchPage(firebase, definition, { clubId, organizerId }, { cursor });
}
