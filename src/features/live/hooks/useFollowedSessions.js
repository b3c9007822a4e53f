import { useIsFocused } from '@react-navigation/native';
import { splitIntoChunks } from '@rebond/functions/domain/collections';
import { MAX_DISJUNCTION_COUNT } from '@rebond/functions/domain/queryDefinition';
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useRelations } from '../../players/hooks/useRelations';
import { watchLiveSessions } from '../api/liveSessions';
import { liveKeys } from './liveKeys';

function combineSessions(queries) {
  return queries
    .flatMap(({ data = [] }) => data)
    .sort((left, right) => right.startedAt - left.startedAt);
}

/**
 * The live sessions whose `hostId` is a followed player, newest first. Each point costs a read, so
 * they update only while the screen is in front.
 */
export function useFollowedSessions() {
  const { firebase } = useAccount();
  const { followedUserIds, hiddenUserIds } = useRelations();
  const isFocused = useIsFocused();
  const visibleUserIds = followedUserIds.filter((userId) => !hiddenUserIds.includes(userId));

  return useQueries({
    queries: splitIntoChunks(visibleUserIds, MAX_DISJUNCTION_COUNT).map((hostIds) =>
      createLiveQueryOptions({
        queryKey: liveKeys.byHosts(hostIds),
        watch: watchLiveSessions(firebase, hostIds),
        enabled: isFocused,
        meta: { isTransient: true },
      }),
    ),
    combine: combineSessions,
  });
}
