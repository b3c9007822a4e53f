import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchViewerCount } from '../api/liveSessions';
import { liveKeys } from './liveKeys';

export function useViewerCount(matchId) {
  const { firebase } = useAccount();
  const { data: counter } = useQuery(
    createLiveQueryOptions({
      queryKey: liveKeys.viewerCount(matchId),
      watch: watchViewerCount(firebase, matchId),
      meta: { isTransient: true },
    }),
  );
  return counter?.viewerCount ?? 0;
}
