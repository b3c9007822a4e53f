import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchUser } from '../api/players';
import { playerKeys } from './playerKeys';
import { createRelationsQueryOptions } from './useRelations';

export const CurrentPlayerContext = createContext(null);

/** The account's `users` document: null before onboarding. */
export function useOwnUserQuery() {
  const { firebase, userId } = useAccount();
  // The feed's queries need the relations, so they load beside the user instead of after it.
  useQuery({ ...createRelationsQueryOptions(firebase, userId), notifyOnChangeProps: [] });
  return useQuery(
    createLiveQueryOptions({ queryKey: playerKeys.own, watch: watchUser(firebase, userId) }),
  );
}

/** The signed-in player, kept up to date. Available on every screen after onboarding. */
export function useCurrentPlayer() {
  return useContext(CurrentPlayerContext);
}
