import { usePlayers } from '../../players/hooks/usePlayers';
import { useRelations } from '../../players/hooks/useRelations';

/** Like `usePlayers`, with null for a deleted, suspended or blocked player. */
export function useVisiblePlayers(userIds) {
  const { hiddenUserIds } = useRelations();
  return usePlayers(userIds).map((player) =>
    !player || player.isDeleted || player.suspendedAt || hiddenUserIds.includes(player.id)
      ? null
      : player,
  );
}

/** Adds its `player` to each `pairStatistics` document, and leaves out those that have none. */
export function useVisiblePairs(pairs) {
  const players = useVisiblePlayers(pairs.map(({ otherUserId }) => otherUserId));
  return pairs
    .map((pair, index) => ({ ...pair, player: players[index] }))
    .filter(({ player }) => player);
}
