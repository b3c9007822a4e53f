import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../services/ServicesProvider';
import { createPersistOptions } from './cachePersistence';
import { createQueryClient } from './createQueryClient';
import { createScopedStorage } from './scopedStorage';

export const AccountContext = createContext(null);

/** Holds the query cache and the storage of one account. Mount it with `key={userId}`. */
export function AccountProvider({ userId, children }) {
  const { firebase, storage, crashReporter } = useServices();
  const [{ account, queryClient, persistOptions }] = useState(() => {
    const accountStorage = createScopedStorage(storage, userId);
    const client = createQueryClient(crashReporter);
    return {
      account: { userId, firebase, accountStorage },
      queryClient: client,
      persistOptions: createPersistOptions(accountStorage, client),
    };
  });

  useEffect(
    () => () => {
      // A delayed write would otherwise restore the data of a revoked session after its erasure.
      account.accountStorage.close();
      queryClient.clear();
    },
    [account, queryClient],
  );

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

/** @returns {{ userId: string, firebase: object, accountStorage: object }} */
export function useAccount() {
  return useContext(AccountContext);
}
