import { useTranslation } from 'react-i18next';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { useRelations } from '../../players/hooks/useRelations';

/** "12 points behind Théo" for the signed-in player's `standing`, or null without one. */
export function useGapText(standing) {
  const { t } = useTranslation();
  const { points } = useCurrentPlayer();
  const { hiddenUserIds } = useRelations();
  const getPlayerName = usePlayerName();

  if (!standing) {
    return null;
  }
  const { nextPlayer } = standing;
  if (!nextPlayer) {
    return t('ranking.board.leading');
  }
  const count = nextPlayer.points - points;
  // The board is refetched just after the player's own points change.
  if (count <= 0) {
    return null;
  }
  return hiddenUserIds.includes(nextPlayer.id)
    ? t('ranking.board.behindNextRank', { count })
    : t('ranking.board.behind', { count, name: getPlayerName(nextPlayer, 'first') });
}
