import { getDistanceOrigin } from '@rebond/functions/domain/geo';
import { applyFilters } from '@rebond/functions/domain/tournaments/filters';
import { sortByNearest } from '@rebond/functions/domain/tournaments/ordering';
import { createSearchIndex, searchTournaments } from '@rebond/functions/domain/tournamentSearch';
import { useMemo } from 'react';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useCatalog } from './useCatalog';

/**
 * Returns the catalog's `searchMatches`, which ignore the filters, and the filtered and sorted
 * `results`; both are undefined until it loads. A keystroke repeats neither filtering nor sorting.
 */
export function useCatalogResults({ filters, sortOrder, today }, queryText) {
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const { lat, lng } = getDistanceOrigin(useCurrentPlayer());

  const searchIndex = useMemo(() => catalog && createSearchIndex(catalog), [catalog]);
  const searchMatches = useMemo(
    () => (searchIndex && queryText ? searchTournaments(searchIndex, queryText) : catalog),
    [catalog, searchIndex, queryText],
  );

  const filteredEntries = useMemo(() => {
    const entries = catalog && applyFilters(catalog, filters, today);
    return entries && sortOrder === 'nearest' ? sortByNearest(entries, { lat, lng }) : entries;
  }, [catalog, filters, today, sortOrder, lat, lng]);

  const results = useMemo(() => {
    if (searchMatches === catalog) {
      return filteredEntries;
    }
    const matchSet = new Set(searchMatches);
    return filteredEntries.filter((entry) => matchSet.has(entry));
  }, [catalog, filteredEntries, searchMatches]);

  return { catalogQuery, searchMatches, results };
}
