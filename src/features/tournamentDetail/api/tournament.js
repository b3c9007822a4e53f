import { fetchDocument, watchDocument } from '../../../api/firestore';

export function fetchTournament(firebase, tournamentId) {
  return fetchDocument(firebase, `tournaments/${tournamentId}`);
}

export function watchTournament(firebase, tournamentId) {
  return watchDocument(firebase, `tournaments/${tournamentId}`);
}
