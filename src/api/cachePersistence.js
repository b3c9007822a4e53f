import { DAY_MS } from '@rebond/functions/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

export const CACHE_STORAGE_NAME = 'queryCache';

// A row of AsyncStorage holds about 2 MB on Android.
const MAX_CACHE_LENGTH = 1_200_000;
const STORED_PAGE_COUNT = 2;

function keepFirstPages(data) {
  if (!data?.pageParams) {
    return data;
  }
  return {
    pages: data.pages.slice(0, STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

/**
 * Keeps the queries that fit, each marked as a success: those in use first, since the app cannot
 * start offline without the player's own document, then the most recently updated.
 */
function selectStoredQueries(queries, queryCache) {
  const isInUse = (query) => Boolean(queryCache.get(query.queryHash)?.isActive());
  let totalLength = 0;
  return [...queries]
    .sort(
      (left, right) =>
        isInUse(right) - isInUse(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    )
    .map(({ promise, ...query }) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
}

const isTransient = (query) => Boolean(query.meta?.isTransient);

/** react-query saves after any event. A live point would then rewrite the whole stored cache. */
function skipUnchangedSaves(persister, queryCache) {
  let hasChanges = false;
  queryCache.subscribe(({ type, query }) => {
    hasChanges ||= ['added', 'updated', 'removed'].includes(type) && !isTransient(query);
  });
  return {
    ...persister,
    async persistClient(client) {
      if (hasChanges) {
        hasChanges = false;
        await persister.persistClient(client);
      }
    },
  };
}

/** Stores every query that has data, except those with `meta: { isTransient: true }`. */
export function createPersistOptions(accountStorage, queryClient) {
  const queryCache = queryClient.getQueryCache();
  const persister = createAsyncStoragePersister({
    key: CACHE_STORAGE_NAME,
    storage: {
      getItem: accountStorage.read,
      setItem: accountStorage.write,
      removeItem: accountStorage.remove,
    },
    serialize: (client) => ({
      ...client,
      clientState: {
        mutations: [],
        queries: selectStoredQueries(client.clientState.queries, queryCache),
      },
    }),
    deserialize: (client) => client,
  });
  return {
    maxAge: 60 * DAY_MS,
    persister: skipUnchangedSaves(persister, queryCache),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !isTransient(query),
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPages,
    },
  };
}
