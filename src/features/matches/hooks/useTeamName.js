import { useTranslation } from 'react-i18next';
import { usePlayerName } from '../../players/hooks/usePlayerName';

/** Returns `getTeamName(players)`: "Camille / Léo". An empty slot is null in `players`. */
export function useTeamName() {
  const { t } = useTranslation();
  const getPlayerName = usePlayerName();

  return function getTeamName(players) {
    if (players.every((player) => player === null)) {
      return t('matches.slots.emptyTeam');
    }
    return players
      .map((player) => (player ? getPlayerName(player, 'first') : t('matches.slots.empty')))
      .join(' / ');
  };
}
