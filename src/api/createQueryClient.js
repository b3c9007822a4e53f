import { DAY_MS, MINUTE_MS } from '@rebond/functions/domain/time';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorReason, isTransientError } from './errors';
import { closeListener } from './liveQueries';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(crashReporter) {
  const onError = (error) => {
    if (getErrorReason(error) === 'unknown') {
      crashReporter.reportError(error);
    }
  };

  const queryCache = new QueryCache({ onError });
  queryCache.subscribe(({ type, query }) => {
    const isObserverChange = type === 'observerRemoved' || type === 'observerOptionsUpdated';
    if (type === 'removed' || (isObserverChange && !query.isActive())) {
      closeListener(query);
    }
  });

  return new QueryClient({
    queryCache,
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: DAY_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once instead of waiting in memory.
      mutations: { networkMode: 'always' },
    },
  });
}
