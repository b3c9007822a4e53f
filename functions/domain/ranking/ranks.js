const TOP_OF_BOARD = { firstRank: 1, offset: 0 };

/**
 * Adds `rank` to consecutive `players` of a board, best first. Ties share a rank: 1, 2, 2, 4.
 * `firstRank` is the rank of the first of them, and `offset` the number of players before them.
 */
export function addRanks(players, { firstRank, offset } = TOP_OF_BOARD) {
  let rank = firstRank;
  return players.map((player, index) => {
    if (index > 0 && player.points < players[index - 1].points) {
      rank = offset + index + 1;
    }
    return { ...player, rank };
  });
}

/** Sorts like `leaderboardQuery`: by points and then by id, both descending. */
export function sortByPoints(players) {
  return [...players].sort(
    (left, right) => right.points - left.points || (left.id < right.id ? 1 : -1),
  );
}

/** Returns `{ rank, playerCount, nextPlayer }` on a whole board, or null for a player not on it. */
export function findStanding(entries, userId) {
  const entry = entries.find(({ id }) => id === userId);
  if (!entry) {
    return null;
  }
  return {
    rank: entry.rank,
    playerCount: entries.length,
    nextPlayer: entries[entry.rank - 2] ?? null,
  };
}
