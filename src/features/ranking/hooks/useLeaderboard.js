// Both hooks return a leaderboard: `{ query, entries, isFromTop, standing }`. `standing` is the
// signed-in player's `{ rank, playerCount, nextPlayer }`, or null while they have none.
import { findStanding } from '@rebond/functions/domain/ranking/ranks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useRelations } from '../../players/hooks/useRelations';
import {
  fetchFriendsBoard,
  fetchLeaderboardPage,
  fetchPageAround,
  fetchStanding,
} from '../api/leaderboards';
import { rankingKeys } from './rankingKeys';

const meta = { dependsOnResults: true };

/** The ranked players among those followed and the signed-in player. */
export function useFriendsLeaderboard() {
  const { firebase, userId } = useAccount();
  const { followedUserIds, isLoaded } = useRelations();
  const userIds = [userId, ...followedUserIds];
  const query = useQuery({
    queryKey: rankingKeys.friends(userIds),
    queryFn: () => fetchFriendsBoard(firebase, userIds),
    enabled: isLoaded,
    placeholderData: keepPreviousData,
    meta,
  });
  const entries = query.data ?? [];
  return { query, entries, isFromTop: true, standing: findStanding(entries, userId) };
}

/**
 * The paged board of `{ region }` or `{ homeClubId }`; idle while `board` is null.
 * `setIsAroundPlayer(true)` restarts the entries just above the signed-in player.
 */
export function useLeaderboard(board) {
  const { firebase } = useAccount();
  const player = useCurrentPlayer();
  const boardKey = JSON.stringify(board);
  const [aroundBoardKey, setAroundBoardKey] = useState(null);
  const isOnBoard =
    Boolean(board) &&
    player.isRanked &&
    Object.entries(board).every(([field, value]) => player[field] === value);
  const isAroundPlayer = isOnBoard && aroundBoardKey === boardKey;

  const { query, items } = usePagedQuery({
    queryKey: rankingKeys.board(board, isAroundPlayer ? player.points : null),
    fetchPage: (cursor) =>
      isAroundPlayer && !cursor
        ? fetchPageAround(firebase, board, player)
        : fetchLeaderboardPage(firebase, board, cursor),
    enabled: Boolean(board),
    meta,
  });
  const { data: standing } = useQuery({
    queryKey: rankingKeys.standing(board, player.points),
    queryFn: () => fetchStanding(firebase, board, player.points),
    enabled: isOnBoard,
    meta,
  });
  // A player who loses points between two pages is on both.
  const entries = useMemo(
    () => [...new Map(items.map((item) => [item.id, item])).values()],
    [items],
  );

  return {
    query,
    entries,
    isFromTop: query.data?.pages[0].isTop ?? !isAroundPlayer,
    standing: (isOnBoard && standing) || null,
    setIsAroundPlayer: (isAround) => setAroundBoardKey(isAround ? boardKey : null),
  };
}
