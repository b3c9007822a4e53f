import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchViewerCount } from '../api/liveSessions';
import { liveKeys } from './liveKeys';

/** Follows `{ viewerCount, broadcastId }`. `select` receives null without a session. */
export function useCounterQuery(matchId, select) {
  const { firebase } = useAccount();
  return useQuery(
    createLiveQueryOptions({
      queryKey: liveKeys.viewerCount(matchId),
      watch: watchViewerCount(firebase, matchId),
      select,
      meta: { isTransient: true },
    }),
  );
}
