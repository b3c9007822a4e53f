// Both hooks return a leaderboard: `{ query, entries, isFromTop, standing }`. `standing` is the
// signed-in player's `{ rank, playerCount, nextPlayer }`, or null while they have none.
// Other players' points move unnoticed, so a stale board reloads when its screen regains focus.
import { useIsFocused } from '@react-navigation/native';
import { findStanding } from '@rebond/functions/domain/ranking/ranks';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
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
  const query = useQuery({
    queryKey: rankingKeys.friends,
    queryFn: () => fetchFriendsBoard(firebase, userId),
    subscribed: useIsFocused(),
    meta: { ...meta, dependsOnFollows: true },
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
  const isFocused = useIsFocused();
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
    subscribed: isFocused,
    meta,
  });
  const { data: standing } = useQuery({
    queryKey: rankingKeys.standing(board, player.points),
    queryFn: () => fetchStanding(firebase, board, player.points),
    enabled: isOnBoard,
    subscribed: isFocused,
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
