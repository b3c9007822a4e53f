import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchManagedClubs } from '../api/managedClubs';
import { clubKeys } from './clubKeys';

export const MANAGED_CLUBS_KEY = [...clubKeys.all, 'managed'];

/** A query whose `data` is the clubs that the player manages, kept up to date. */
export function useManagedClubs() {
  const { firebase, userId } = useAccount();
  return useQuery(
    createLiveQueryOptions({
      queryKey: MANAGED_CLUBS_KEY,
      watch: watchManagedClubs(firebase, userId),
    }),
  );
}
