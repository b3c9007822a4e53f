import { getDistanceOrigin, hasLocation } from '@rebond/functions/domain/geo';
import { isActivePlayer } from '@rebond/functions/domain/profile';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useRelations } from '../../players/hooks/useRelations';
import { fetchPartnersPage } from '../api/partners';
import { profileKeys } from './profileKeys';

/** Other players of the region who match `filters`: `{ minLevel, maxLevel, side }`. */
export function usePartners(filters) {
  const { firebase, userId } = useAccount();
  const currentPlayer = useCurrentPlayer();
  const { hiddenUserIds } = useRelations();
  const search = {
    ...filters,
    region: currentPlayer.region,
    origin: hasLocation(currentPlayer) ? getDistanceOrigin(currentPlayer) : null,
  };
  const { query, items } = usePagedQuery({
    queryKey: profileKeys.partners(search),
    fetchPage: (cursor) => fetchPartnersPage(firebase, search, cursor),
  });

  // A player who moves between two pages is in both.
  const uniquePlayers = new Map(items.map((player) => [player.id, player]));
  const players = [...uniquePlayers.values()].filter(
    (player) =>
      isActivePlayer(player) && player.id !== userId && !hiddenUserIds.includes(player.id),
  );
  return { query, players };
}
