import { useManagedClubs } from '../../clubs/hooks/useManagedClubs';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

/**
 * A query whose `data` lists the names that the player may publish under, as `{ value, label, club }`
 * options. `value` is a club's id, or null for the organizer's own name.
 */
export function usePublishers() {
  const { isOrganizer, displayName } = useCurrentPlayer();
  const query = useManagedClubs();
  const publishers = query.data && [
    ...(isOrganizer ? [{ value: null, label: displayName }] : []),
    ...query.data.map((club) => ({ value: club.id, label: club.name, club })),
  ];
  return { ...query, data: publishers };
}
