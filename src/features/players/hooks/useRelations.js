import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { watchRelations } from '../api/players';
import { playerKeys } from './playerKeys';

/** Returns `followedUserIds`, `followedClubIds`, `hiddenUserIds`, empty until `isLoaded`. */
export function useRelations() {
  const { firebase, userId } = useAccount();
  const { data } = useQuery(
    createLiveQueryOptions({
      queryKey: playerKeys.relations,
      watch: watchRelations(firebase, userId),
    }),
  );
  return { ...(data ?? EMPTY_RELATIONS), isLoaded: data !== undefined };
}
