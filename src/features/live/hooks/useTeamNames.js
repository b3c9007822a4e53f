import { useTeamName } from '../../matches/hooks/useTeamName';
import { usePlayers } from '../../players/hooks/usePlayers';

/** Returns `{ A: 'Camille / Léo', B: 'Hugo / Inès' }`. */
export function useTeamNames({ teamA, teamB }) {
  const getTeamName = useTeamName();
  return { A: getTeamName(usePlayers(teamA)), B: getTeamName(usePlayers(teamB)) };
}
