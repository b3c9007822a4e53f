import { AppError } from '@rebond/functions/domain/AppError';

const FIRST_SNAPSHOT_TIMEOUT_MS = 20_000;

/** The function that closes the open listener of each query. */
const listeners = new WeakMap();

export function closeListener(query) {
  listeners.get(query)?.();
  listeners.delete(query);
}

/** Resolves with the first snapshot, and writes the following ones to the cache. */
function openListener({ client, queryKey, signal }, watch) {
  const filter = { queryKey, exact: true };
  const query = client.getQueryCache().find(filter);

  return new Promise((resolve, reject) => {
    let isSettled = false;
    const settle = (callback, value) => {
      isSettled = true;
      clearTimeout(timeoutId);
      callback(value);
    };
    // The listener stays open after a timeout, and its first snapshot then clears the error.
    const timeoutId = setTimeout(
      () => settle(reject, new AppError('offline', `No snapshot: queryKey=${queryKey[0]}`)),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );

    const unsubscribe = watch(
      (data) => (isSettled ? client.setQueryData(queryKey, data) : settle(resolve, data)),
      (error) => {
        closeListener(query);
        // The rules refused the listener, so its cached data must not stay on screen.
        query.setState({ data: undefined, error, status: 'error' });
        settle(reject, error);
      },
    );
    const close = () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };

    // Closing the previous listener last lets the SDK reuse its results instead of reading again.
    closeListener(query);
    listeners.set(query, close);
    signal.addEventListener('abort', () => listeners.get(query) === close && closeListener(query));
  });
}

/**
 * Returns `useQuery` options for data that follows a listener while a component shows it.
 * `watch(onData, onError)` opens the listener and returns the function that closes it.
 */
export function createLiveQueryOptions({ watch, ...options }) {
  return {
    queryFn: (context) => openListener(context, watch),
    staleTime: (query) => (listeners.has(query) ? Infinity : 0),
    retry: false,
    ...options,
  };
}
