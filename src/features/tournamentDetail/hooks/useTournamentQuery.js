import { isValidId } from '@rebond/functions/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useCatalog } from '../../tournaments/hooks/useCatalog';
import { watchTournament } from '../api/tournament';

export const getTournamentKey = (tournamentId) => ['tournament', tournamentId];

/** Follows one tournament. `data` is null when it is removed or `tournamentId` is malformed. */
export function useTournamentDocumentQuery(tournamentId) {
  const { firebase } = useAccount();
  const hasValidId = isValidId(tournamentId);
  const query = useQuery(
    createLiveQueryOptions({
      queryKey: getTournamentKey(tournamentId),
      watch: watchTournament(firebase, tournamentId),
      enabled: hasValidId,
    }),
  );
  return hasValidId ? query : { ...query, data: null };
}

/**
 * Until the document is known, offline for example, `data` is the tournament's catalog entry, which
 * has no registration fields and no `organizerId`.
 */
export function useTournamentQuery(tournamentId) {
  const query = useTournamentDocumentQuery(tournamentId);
  const { data: catalogEntries } = useCatalog();
  return query.data === undefined
    ? { ...query, data: catalogEntries?.find((entry) => entry.id === tournamentId) }
    : query;
}
