import { QueryObserver, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from './AccountProvider';

/**
 * State that the account keeps on this phone, shared by every component that uses `name`.
 * `definition` is a constant `{ name, schema, defaultValue }`.
 * While `subscribed` is false, a change does not render the caller.
 * `updateValue(previous => next)` resolves once the value is stored.
 * `watchValue(select, listener)` passes `select(value)` now and at each change, before any render,
 * and returns the function that stops.
 */
export function useStoredValue(definition, { subscribed } = {}) {
  const { accountStorage } = useAccount();
  const queryClient = useQueryClient();
  const { name, schema, defaultValue } = definition;

  const options = useMemo(
    () => ({
      queryKey: ['storedValue', name],
      queryFn: async () => (await accountStorage.read(name, schema)) ?? defaultValue,
      networkMode: 'always',
      staleTime: 'static',
      meta: { isTransient: true },
    }),
    [accountStorage, name, schema, defaultValue],
  );
  const { data = defaultValue, isPending } = useQuery({ ...options, subscribed });

  const updateValue = useCallback(
    async (getNextValue) => {
      await queryClient.ensureQueryData(options);
      await accountStorage.write(name, queryClient.setQueryData(options.queryKey, getNextValue));
    },
    [accountStorage, name, options, queryClient],
  );

  const watchValue = useCallback(
    (select, listener) => {
      const observer = new QueryObserver(queryClient, {
        ...options,
        select,
        notifyOnChangeProps: ['data'],
      });
      listener(observer.getCurrentResult().data);
      return observer.subscribe((result) => listener(result.data));
    },
    [options, queryClient],
  );

  return { value: data, isLoaded: !isPending, updateValue, watchValue };
}
