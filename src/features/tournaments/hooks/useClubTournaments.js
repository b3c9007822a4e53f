import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { fetchClubTournamentPage } from '../api/tournaments';
import { tournamentKeys } from './tournamentKeys';
import { useToday } from './useToday';

/** The club's tournaments that have not ended. */
export function useClubTournaments(clubId) {
  const { firebase } = useAccount();
  const fromDate = useToday(useClubQuery(clubId).data?.region);
  return usePagedQuery({
    queryKey: tournamentKeys.club(clubId),
    fetchPage: (cursor) => fetchClubTournamentPage(firebase, { clubId, fromDate }, cursor),
  });
}
