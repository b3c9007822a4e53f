import { useManagedClubs } from '../../clubs/hooks/useManagedClubs';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

/** True for an organizer and for the manager of a club. */
export function useCanPublishTournaments() {
  const { isOrganizer } = useCurrentPlayer();
  const { data: managedClubs = [] } = useManagedClubs();
  return isOrganizer || managedClubs.length > 0;
}
