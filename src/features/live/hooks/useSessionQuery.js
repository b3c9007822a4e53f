import { isValidId } from '@rebond/functions/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchSession } from '../api/liveSessions';
import { liveKeys } from './liveKeys';

/**
 * Follows the session of a match. `data` is null without one, or without a valid `matchId`.
 * With `select`, the caller renders only when `select(session)` changes.
 */
export function useSessionQuery(matchId, select) {
  const { firebase } = useAccount();
  const hasValidId = isValidId(matchId);
  const query = useQuery(
    createLiveQueryOptions({
      queryKey: liveKeys.session(matchId),
      watch: watchSession(firebase, matchId),
      enabled: hasValidId,
      select,
      meta: { isTransient: true },
    }),
  );
  return hasValidId ? query : { data: null };
}
