import { listChartMonths } from '@rebond/functions/domain/ranking/months';
import { buildProgress } from '@rebond/functions/domain/ranking/progress';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentMonth } from '../../history/hooks/useCurrentMonth';
import { useStatisticsQuery } from '../../history/hooks/useStatistics';
import { fetchPointsChange, fetchPointsHistory, fetchSnapshots } from '../api/points';
import { rankingKeys } from './rankingKeys';

const meta = { dependsOnResults: true };

/**
 * The chart entries of the `users` document `user` (see `buildProgress`), as a query result for
 * `QueryState`. Idle while `user` is null or loading.
 */
export function useProgressQuery(user) {
  const { firebase } = useAccount();
  const currentMonth = useCurrentMonth();
  const userId = user?.displayName ? user.id : null;
  const [firstMonth] = useMemo(() => listChartMonths(currentMonth), [currentMonth]);
  const statisticsQuery = useStatisticsQuery(userId);
  const snapshotsQuery = useQuery({
    queryKey: rankingKeys.snapshots(userId, firstMonth),
    queryFn: () => fetchSnapshots(firebase, { userId, firstMonth }),
    enabled: Boolean(userId),
    meta,
  });
  const { data: statistics } = statisticsQuery;
  const { data: snapshots } = snapshotsQuery;

  const data = useMemo(
    () => statistics && snapshots && buildProgress({ user, statistics, snapshots, currentMonth }),
    [user, statistics, snapshots, currentMonth],
  );
  const { error, fetchStatus, refetch } = statistics ? snapshotsQuery : statisticsQuery;
  return { data, error, fetchStatus, refetch };
}

export function usePointsHistory() {
  const { firebase, userId } = useAccount();
  return usePagedQuery({
    queryKey: rankingKeys.pointsHistory,
    fetchPage: (cursor) => fetchPointsHistory(firebase, userId, cursor),
    meta,
  });
}

/** The signed-in player's change for `matchId`, taken from `loadedChanges` when it is there. */
export function usePointsChangeQuery(matchId, loadedChanges) {
  const { firebase, userId } = useAccount();
  return useQuery({
    queryKey: rankingKeys.pointsChange(matchId),
    queryFn: () => fetchPointsChange(firebase, { matchId, userId }),
    initialData: () => loadedChanges.find((change) => change.matchId === matchId),
    enabled: Boolean(matchId),
    // A points change is never rewritten.
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
