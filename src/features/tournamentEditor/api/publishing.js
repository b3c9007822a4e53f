import {
  pastPublishedQuery,
  upcomingPublishedQuery,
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

export function fetchPublishedPage(firebase, { period, ...parameters }, cursor) {
  const definition = period === 'past' ? pastPublishedQuery : upcomingPublishedQuery;
  return fetchPage(firebase, definition, parameters, { cursor });
}
