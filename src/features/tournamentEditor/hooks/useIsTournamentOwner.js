import { isTournamentOwner } from '@rebond/functions/domain/tournamentEditor/publishing';
import { useManagedClubs } from '../../clubs/hooks/useManagedClubs';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

export function useIsTournamentOwner(tournament) {
  const player = useCurrentPlayer();
  const { data: managedClubs = [] } = useManagedClubs();
  return Boolean(tournament) && isTournamentOwner(player, tournament, managedClubs);
}
