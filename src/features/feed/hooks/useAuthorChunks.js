import { createAuthorChunks } from '@rebond/functions/domain/feed/timeline';
import { useMemo } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useRelations } from '../../players/hooks/useRelations';

/** The authors shown on Home, or null until the player's relations are loaded. */
export function useAuthorChunks() {
  const { userId } = useAccount();
  const { isLoaded, followedUserIds, followedClubIds, hiddenUserIds } = useRelations();
  return useMemo(
    () =>
      isLoaded
        ? createAuthorChunks(userId, { followedUserIds, followedClubIds, hiddenUserIds })
        : null,
    [isLoaded, userId, followedUserIds, followedClubIds, hiddenUserIds],
  );
}
