import { getQueryParameters } from '@rebond/functions/domain/tournaments/filters';
import { useMemo } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useIsOnline } from '../../../api/useIsOnline';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { fetchTournamentPage } from '../api/tournaments';
import { tournamentKeys } from './tournamentKeys';
import { useCatalogResults } from './useCatalogResults';

function partitionByStart(entries = [], fromDate) {
  const startedEntries = [];
  const upcomingEntries = [];
  for (const entry of entries) {
    (entry.startDate < fromDate ? startedEntries : upcomingEntries).push(entry);
  }
  return { startedEntries, upcomingEntries };
}

/**
 * Browsing by date pages through the server. The catalog gives the rest: searches, distance order,
 * the count, the tournaments that started before the range, and the list while the server gives none.
 */
export function useTournamentList(settings, queryText) {
  const { filters, sortOrder, today, isLoaded } = settings;
  const { firebase } = useAccount();
  const isOnline = useIsOnline();
  const parameters = getQueryParameters(filters, today);
  const isBrowsing = !queryText && sortOrder === 'soonest';

  const pages = usePagedQuery({
    queryKey: tournamentKeys.list(parameters),
    fetchPage: (cursor) => fetchTournamentPage(firebase, parameters, cursor),
    enabled: isLoaded && isBrowsing,
  });
  const { catalogQuery, searchMatches, results } = useCatalogResults(settings, queryText);
  const { startedEntries, upcomingEntries } = useMemo(
    () => partitionByStart(results, parameters.fromDate),
    [results, parameters.fromDate],
  );

  const hasCurrentPages = isOnline && pages.query.data !== undefined && !pages.query.isRefetchError;
  const showsPages = isBrowsing && (hasCurrentPages || !results);
  const refresh = () =>
    Promise.all([
      catalogQuery.refetch({ throwOnError: true }),
      isBrowsing && pages.query.refetch({ throwOnError: true }),
    ]);

  return {
    query: showsPages ? pages.query : catalogQuery,
    upcomingTournaments: showsPages ? pages.items : upcomingEntries,
    startedTournaments: startedEntries,
    fromDate: parameters.fromDate,
    resultCount: results?.length,
    catalogQuery,
    searchMatches,
    refresh,
  };
}
