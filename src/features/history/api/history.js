import {
  EMPTY_PAIR_STATISTICS,
  EMPTY_STATISTICS,
} from '@rebond/functions/domain/history/aggregates';
import { resultPaths } from '@rebond/functions/domain/history/resultPaths';
import {
  bestPartnersQuery,
  frequentPlayersQuery,
  frequentVenuesQuery,
  matchRecordsQuery,
  monthStatisticsQuery,
  toughestOpponentsQuery,
} from '@rebond/functions/domain/queries/history';
import { fetchDocument, fetchDocuments, fetchPage } from '../../../api/firestore';

// More than a screen shows, since blocked and deleted players are left out afterwards.
const RIVALRY_PAGE_SIZE = 5;

export function fetchMatchRecords(firebase, parameters, options) {
  return fetchPage(firebase, matchRecordsQuery, parameters, options);
}

export async function fetchStatistics(firebase, userId) {
  return (await fetchDocument(firebase, resultPaths.statistics({ userId }))) ?? EMPTY_STATISTICS;
}

export async function fetchPairStatistics(firebase, pair) {
  return (await fetchDocument(firebase, resultPaths.pair(pair))) ?? EMPTY_PAIR_STATISTICS;
}

/** Returns the first `monthCount` months in which the player played, from `firstMonth` if given. */
export function fetchMonths(firebase, { monthCount, ...parameters }) {
  return fetchDocuments(firebase, monthStatisticsQuery, parameters, { pageSize: monthCount });
}

export async function fetchRivalries(firebase, userId) {
  const [partners, opponents] = await Promise.all(
    [bestPartnersQuery, toughestOpponentsQuery].map((query) =>
      fetchDocuments(firebase, query, { userId, minimumCount: 1 }, { pageSize: RIVALRY_PAGE_SIZE }),
    ),
  );
  return { partners, opponents };
}

export function fetchFrequentPlayers(firebase, userId) {
  return fetchDocuments(firebase, frequentPlayersQuery, { userId });
}

export function fetchFrequentVenues(firebase, userId, cursor) {
  return fetchPage(firebase, frequentVenuesQuery, { userId }, { cursor });
}
