import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useRelations } from '../../players/hooks/useRelations';
import { fetchOpenMatches } from '../api/matches';
import { matchKeys } from './matchKeys';

/** The future open matches of the player's region and level that they can join. */
export function useOpenMatches() {
  const { firebase } = useAccount();
  const player = useCurrentPlayer();
  const { hiddenUserIds } = useRelations();
  const currentTime = useCurrentTime();
  const { query, items } = usePagedQuery({
    queryKey: matchKeys.open(player),
    fetchPage: (cursor) => fetchOpenMatches(firebase, player, cursor),
  });

  const isExcluded = (userId) => userId === player.id || hiddenUserIds.includes(userId);
  const matches = items.filter(
    ({ scheduledAt, playerIds }) => scheduledAt >= currentTime && !playerIds.some(isExcluded),
  );
  return { query, matches };
}
