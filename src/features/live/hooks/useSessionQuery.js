import { isValidId } from '@rebond/functions/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchSession } from '../api/liveSessions';
import { liveKeys } from './liveKeys';

/**
 * Follows the session of a match. `data` is null without one, or without a valid `matchId`.
 * `queryOptions` are those of `useQuery`, such as `select` and `subscribed`.
 */
export function useSessionQuery(matchId, queryOptions) {
  const { firebase } = useAccount();
  const hasValidId = isValidId(matchId);
  const query = useQuery(
    createLiveQueryOptions({
      queryKey: liveKeys.session(matchId),
      watch: watchSession(firebase, matchId),
      enabled: hasValidId,
      meta: { isTransient: true },
      ...queryOptions,
    }),
  );
  return hasValidId ? query : { data: null };
}
