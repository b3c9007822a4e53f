import { HOUR_MS } from '@rebond/functions/domain/time';
import { useMemo } from 'react';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useCatalog } from '../../tournaments/hooks/useCatalog';
import { createClusterIndex } from '../clusters';
import {
  applyMapFilters,
  getFederations,
  getRegionDates,
  selectOpenTournaments,
} from '../mapFilters';

/** The catalog's open tournaments that pass `filters`, soonest first, and their cluster index. */
export function useMapTournaments(filters, position) {
  const query = useCatalog();
  // Dates change on the hour in every region, so the index is not rebuilt in between.
  const currentHour = Math.floor(useCurrentTime() / HOUR_MS) * HOUR_MS;

  const openTournaments = useMemo(
    () => selectOpenTournaments(query.data ?? [], getRegionDates(currentHour)),
    [query.data, currentHour],
  );
  const federations = useMemo(() => getFederations(openTournaments), [openTournaments]);
  const tournaments = useMemo(
    () => applyMapFilters(openTournaments, filters, position),
    [openTournaments, filters, position],
  );
  const clusterIndex = useMemo(() => createClusterIndex(tournaments), [tournaments]);

  return { query, federations, tournaments, clusterIndex };
}
