import { isValidId } from '@rebond/functions/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchMatch } from '../api/matches';
import { matchKeys } from './matchKeys';

/**
 * Follows one match. `data` is null when `matchId` is missing or malformed, and when the match is
 * deleted or private: the rules refuse both.
 */
export function useMatchQuery(matchId) {
  const { firebase } = useAccount();
  const hasValidId = isValidId(matchId);
  const query = useQuery(
    createLiveQueryOptions({
      queryKey: matchKeys.detail(matchId),
      watch: watchMatch(firebase, matchId),
      enabled: hasValidId,
    }),
  );
  const isRefused = query.error && getErrorReason(query.error) === 'forbidden';
  return hasValidId && !isRefused ? query : { ...query, data: null, error: null };
}
