import { isValidId } from '@rebond/functions/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { createUserQueryOptions } from '../../players/hooks/usePlayers';

/** The `users` document of `userId`, read again each time it opens; null for a malformed id. */
export function useProfileQuery(userId) {
  const { firebase } = useAccount();
  const currentPlayer = useCurrentPlayer();
  const isOwnId = userId === currentPlayer.id;
  const hasValidId = isValidId(userId);
  const query = useQuery({
    ...createUserQueryOptions(firebase, userId),
    enabled: hasValidId && !isOwnId,
    refetchOnMount: 'always',
  });

  if (isOwnId) {
    return { data: currentPlayer };
  }
  return hasValidId ? query : { data: null };
}
