import { useMemo } from 'react';
import { useTeamName } from '../../matches/hooks/useTeamName';
import { usePlayers } from '../../players/hooks/usePlayers';

/** Returns `{ A: 'Camille / Léo', B: 'Hugo / Inès' }`. */
export function useTeamNames({ teamA, teamB }) {
  const getTeamName = useTeamName();
  const nameA = getTeamName(usePlayers(teamA));
  const nameB = getTeamName(usePlayers(teamB));
  return useMemo(() => ({ A: nameA, B: nameB }), [nameA, nameB]);
}
