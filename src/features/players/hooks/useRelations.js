import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchRelations } from '../api/players';
import { playerKeys } from './playerKeys';

export function createRelationsQueryOptions(firebase, userId) {
  return createLiveQueryOptions({
    queryKey: playerKeys.relations,
    watch: watchRelations(firebase, userId),
  });
}

/** Returns `followedUserIds`, `followedClubIds`, `hiddenUserIds`, empty until `isLoaded`. */
export function useRelations() {
  const { firebase, userId } = useAccount();
  const { data } = useQuery(createRelationsQueryOptions(firebase, userId));
  return { ...(data ?? EMPTY_RELATIONS), isLoaded: data !== undefined };
}
