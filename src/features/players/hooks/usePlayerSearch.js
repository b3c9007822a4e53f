import { isActivePlayer } from '@rebond/functions/domain/profile';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { searchUsers } from '../api/players';
import { playerKeys } from './playerKeys';
import { useCurrentPlayer } from './useCurrentPlayer';
import { useRelations } from './useRelations';

/** Finds other players by name, without the blocked ones. */
export function usePlayerSearch(typedText) {
  const { firebase } = useAccount();
  const { id: userId, region } = useCurrentPlayer();
  const { hiddenUserIds } = useRelations();
  const queryText = useDebouncedValue(typedText.trim());

  const query = useQuery({
    queryKey: playerKeys.search(queryText),
    queryFn: () => searchUsers(firebase, { queryText, region }),
    enabled: queryText !== '',
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  const players = (query.data ?? []).filter(
    (player) =>
      isActivePlayer(player) && player.id !== userId && !hiddenUserIds.includes(player.id),
  );
  return { query, players };
}
