import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  fetchFrequentPlayers,
  fetchFrequentVenues,
  fetchMonths,
  fetchPairStatistics,
  fetchRivalries,
  fetchStatistics,
} from '../api/history';
import { historyKeys } from './historyKeys';

const meta = { dependsOnResults: true };

export function useStatisticsQuery(userId) {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: historyKeys.statistics(userId),
    queryFn: () => fetchStatistics(firebase, userId),
    enabled: Boolean(userId),
    meta,
  });
}

/** `parameters` is `{ userId, firstMonth, monthCount }`. */
export function useMonthsQuery(parameters, { enabled = true } = {}) {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: historyKeys.months(parameters),
    queryFn: () => fetchMonths(firebase, parameters),
    enabled,
    meta,
  });
}

/** The signed-in player's record with and against `otherUserId`. */
export function usePairQuery(otherUserId) {
  const { firebase, userId } = useAccount();
  return useQuery({
    queryKey: historyKeys.pair(userId, otherUserId),
    queryFn: () => fetchPairStatistics(firebase, { userId, otherUserId }),
    meta,
  });
}

export function useRivalriesQuery(userId) {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: historyKeys.rivalries(userId),
    queryFn: () => fetchRivalries(firebase, userId),
    meta,
  });
}

export function useFrequentPlayersQuery() {
  const { firebase, userId } = useAccount();
  return useQuery({
    queryKey: historyKeys.frequentPlayers,
    queryFn: () => fetchFrequentPlayers(firebase, userId),
    meta,
  });
}

export function useFrequentVenues() {
  const { firebase, userId } = useAccount();
  return usePagedQuery({
    queryKey: historyKeys.frequentVenues,
    fetchPage: (cursor) => fetchFrequentVenues(firebase, userId, cursor),
    meta,
  });
}
