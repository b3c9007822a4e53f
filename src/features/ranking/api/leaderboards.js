// A `board` is `{ region }` or `{ homeClubId }`.
import { splitIntoChunks } from '@rebond/functions/domain/collections';
import {
  leaderboardQuery,
  rankedPlayersByIdQuery,
  reversedLeaderboardQuery,
} from '@rebond/functions/domain/queries/ranking';
import { getCursor, MAX_DISJUNCTION_COUNT } from '@rebond/functions/domain/queryDefinition';
import { addRanks, sortByPoints } from '@rebond/functions/domain/ranking/ranks';
import { countDocuments, fetchDocument, fetchDocuments, fetchPage } from '../../../api/firestore';

const ROW_COUNT_ABOVE_PLAYER = 4;

function toEntry({ id, displayName, avatarUrl, points, matchCount, winCount }) {
  return { id, displayName, avatarUrl, points, matchCount, winCount };
}

function countPlayersAbove(firebase, board, abovePoints) {
  const parameters = { ...board, isRanked: true, abovePoints };
  return countDocuments(firebase, reversedLeaderboardQuery, parameters);
}

/** Returns where a page that starts anywhere on the board stands, for `addRanks`. */
async function fetchPagePosition(firebase, board, players) {
  const { points } = players[0];
  const [aboveCount, aboveOrTiedCount] = await Promise.all([
    countPlayersAbove(firebase, board, points),
    countPlayersAbove(firebase, board, points - 1),
  ]);
  // `offset` only matters when the tie ends on this page, and is exact in that case.
  const tiedCount = players.filter((player) => player.points === points).length;
  return { firstRank: aboveCount + 1, offset: aboveOrTiedCount - tiedCount };
}

/** Returns a page of ranked entries. `isTop` is set on the first page of the board. */
export async function fetchLeaderboardPage(firebase, board, cursor) {
  const parameters = { ...board, isRanked: true };
  const { items, nextCursor } = await fetchPage(firebase, leaderboardQuery, parameters, { cursor });
  const position =
    cursor && items.length > 0 ? await fetchPagePosition(firebase, board, items) : undefined;
  return { items: addRanks(items.map(toEntry), position), nextCursor, isTop: !cursor };
}

/** Returns the page that starts a few rows above `player`, without reading the rows before it. */
export async function fetchPageAround(firebase, board, player) {
  const playersAbove = await fetchDocuments(
    firebase,
    reversedLeaderboardQuery,
    { ...board, isRanked: true },
    { cursor: getCursor(reversedLeaderboardQuery, player), pageSize: ROW_COUNT_ABOVE_PLAYER + 1 },
  );
  const playerBeforePage = playersAbove[ROW_COUNT_ABOVE_PLAYER];
  const cursor = playerBeforePage && getCursor(leaderboardQuery, playerBeforePage);
  return fetchLeaderboardPage(firebase, board, cursor);
}

/** Returns `{ rank, playerCount, nextPlayer }` for a player of the board who has `points`. */
export async function fetchStanding(firebase, board, points) {
  const parameters = { ...board, isRanked: true };
  const [aboveCount, playerCount, [nextPlayer]] = await Promise.all([
    countPlayersAbove(firebase, board, points),
    countDocuments(firebase, leaderboardQuery, parameters),
    fetchDocuments(
      firebase,
      reversedLeaderboardQuery,
      { ...parameters, abovePoints: points },
      { pageSize: 1 },
    ),
  ]);
  return { rank: aboveCount + 1, playerCount, nextPlayer: nextPlayer ? toEntry(nextPlayer) : null };
}

/** Returns the whole board of the ranked players among `userId` and those they follow. */
export async function fetchFriendsBoard(firebase, userId) {
  const { followedUserIds } = await fetchDocument(firebase, `relations/${userId}`);
  const chunks = await Promise.all(
    splitIntoChunks([userId, ...followedUserIds], MAX_DISJUNCTION_COUNT).map((userIds) =>
      fetchDocuments(
        firebase,
        rankedPlayersByIdQuery,
        { isRanked: true, userIds },
        { pageSize: MAX_DISJUNCTION_COUNT },
      ),
    ),
  );
  return addRanks(sortByPoints(chunks.flat().map(toEntry)));
}
