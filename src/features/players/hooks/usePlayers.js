import { MINUTE_MS } from '@rebond/functions/domain/time';
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { fetchUser } from '../api/players';
import { playerKeys } from './playerKeys';
import { useCurrentPlayer } from './useCurrentPlayer';

export function createUserQueryOptions(firebase, userId) {
  return {
    queryKey: playerKeys.detail(userId),
    queryFn: () => fetchUser(firebase, userId),
    staleTime: 5 * MINUTE_MS,
    meta: { dependsOnResults: true },
  };
}

function toPlayer(id, user) {
  if (user === undefined) {
    return { id, isLoading: true };
  }
  return user === null || user.deletedAt ? { id, isDeleted: true } : user;
}

/**
 * Returns the players of `userIds` in the same order: a `users` document, `{ id, isLoading }`,
 * `{ id, isDeleted }`, or null for an empty id.
 */
export function usePlayers(userIds) {
  const { firebase } = useAccount();
  const currentPlayer = useCurrentPlayer();
  const otherIds = [...new Set(userIds)].filter((id) => id && id !== currentPlayer.id);
  const queries = useQueries({
    queries: otherIds.map((id) => createUserQueryOptions(firebase, id)),
  });

  return userIds.map((id) => {
    if (!id) {
      return null;
    }
    return id === currentPlayer.id
      ? currentPlayer
      : toPlayer(id, queries[otherIds.indexOf(id)].data);
  });
}

export function usePlayer(userId) {
  return usePlayers([userId])[0];
}
