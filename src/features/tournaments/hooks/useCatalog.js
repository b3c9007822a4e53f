import { sortBySoonest } from '@rebond/functions/domain/tournaments/ordering';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/ServicesProvider';
import { readStoredShards, syncShards } from '../api/catalog';
import { tournamentKeys } from './tournamentKeys';

// The catalog is too large for the stored query cache, and for a deep comparison.
const LARGE_DATA_OPTIONS = { structuralSharing: false, meta: { isTransient: true } };

const mergeShards = (shards) => sortBySoonest(shards.flatMap((shard) => shard.entries));

/** Publishes the stored catalog at once, then resolves the current one. */
async function loadCatalog(services, queryClient) {
  const knownShards = await queryClient.ensureQueryData({
    queryKey: tournamentKeys.shards,
    queryFn: () => readStoredShards(services),
    networkMode: 'always',
    ...LARGE_DATA_OPTIONS,
  });
  if (knownShards.length > 0) {
    queryClient.setQueryData(
      tournamentKeys.catalog,
      (entries) => entries ?? mergeShards(knownShards),
    );
  }

  const shards = await syncShards(services, knownShards);
  if (shards === knownShards) {
    return queryClient.getQueryData(tournamentKeys.catalog) ?? [];
  }
  queryClient.setQueryData(tournamentKeys.shards, shards);
  const entries = mergeShards(shards);
  // Written with the shards, so that the two agree even when this fetch has been cancelled.
  return queryClient.setQueryData(tournamentKeys.catalog, entries);
}

/** A query whose `data` is the summary of every listed tournament, soonest first, offline too. */
export function useCatalog() {
  const services = useServices();
  return useQuery({
    queryKey: tournamentKeys.catalog,
    queryFn: ({ client }) => loadCatalog(services, client),
    networkMode: 'offlineFirst',
    ...LARGE_DATA_OPTIONS,
  });
}
