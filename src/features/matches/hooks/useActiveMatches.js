import { getPendingQuestion } from '@rebond/functions/domain/matches/stateMachine';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useRelations } from '../../players/hooks/useRelations';
import { watchActiveMatches } from '../api/matches';
import { matchKeys } from './matchKeys';

export const ACTIVE_MATCH_PAGE_SIZE = 50;

/**
 * Follows the player's matches that are neither validated nor cancelled. Returns them earliest
 * first: `matchesToAnswer` wait for the player, and `otherMatches` do not.
 */
export function useActiveMatches() {
  const { firebase, userId } = useAccount();
  const queryClient = useQueryClient();
  const { hiddenUserIds } = useRelations();
  const [pageSize, setPageSize] = useState(ACTIVE_MATCH_PAGE_SIZE);

  function watch(onData, onError) {
    const handleMatches = (matches) => {
      // Each listed match then opens without a wait, and offline.
      matches.forEach((match) => queryClient.setQueryData(matchKeys.detail(match.id), match));
      onData(matches);
    };
    return watchActiveMatches(firebase, userId, pageSize)(handleMatches, onError);
  }

  const query = useQuery(
    createLiveQueryOptions({
      queryKey: matchKeys.active(pageSize),
      watch,
      placeholderData: keepPreviousData,
    }),
  );

  const isBlockedInvitation = (match) =>
    getPendingQuestion(match, userId) === 'invitation' && hiddenUserIds.includes(match.creatorId);
  const matches = (query.data ?? [])
    .filter((match) => !isBlockedInvitation(match))
    .sort((left, right) => left.scheduledAt - right.scheduledAt);

  return {
    query,
    matchesToAnswer: matches.filter((match) => getPendingQuestion(match, userId)),
    otherMatches: matches.filter((match) => !getPendingQuestion(match, userId)),
    hasOlderMatches: query.data?.length === pageSize,
    loadOlderMatches: () => setPageSize(pageSize + ACTIVE_MATCH_PAGE_SIZE),
  };
}
