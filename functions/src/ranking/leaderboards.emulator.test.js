// Runs the app's leaderboard queries as a signed-in client.
import { doc, updateDoc } from 'firebase/firestore';
import { writeDocuments } from '../../../dev/demoData/writeDocuments.mjs';
import {
  fetchFriendsBoard,
  fetchLeaderboardPage,
  fetchPageAround,
  fetchStanding,
} from '../../../src/features/ranking/api/leaderboards.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createId, sharedContext, writeDocument } from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';

const { db } = sharedContext;
const createdPaths = [];
let client;

beforeAll(async () => {
  client = await createSignedInPlayer();
});

afterEach(() => {
  const batch = db.batch();
  createdPaths.splice(0).forEach((path) => batch.delete(db.doc(path)));
  return batch.commit();
});

/** Creates a club board with one ranked player for each of `allPoints`. */
async function createBoard(allPoints) {
  const board = { homeClubId: createId('club') };
  const players = allPoints.map((points) => {
    const id = createId('ranked');
    return { ...board, id, authSubject: id, displayName: 'Ranked', isRanked: true, points };
  });
  const entries = players.map((player) => [`users/${player.id}`, player]);
  createdPaths.push(...entries.map(([path]) => path));
  await writeDocuments(db, entries);
  return { board, players };
}

async function fetchAllEntries(board, cursor) {
  const { items, nextCursor } = await fetchLeaderboardPage(client, board, cursor);
  return nextCursor ? [...items, ...(await fetchAllEntries(board, nextCursor))] : items;
}

async function fetchFriendIds(followedUserIds) {
  await writeDocument(`relations/${client.id}`, { followedUserIds });
  return getIds(await fetchFriendsBoard(client, client.id));
}

const listDescendingPoints = (count) =>
  Array.from({ length: count }, (_item, index) => 2000 - index);
const getIds = (entries) => entries.map(({ id }) => id);
const getRanks = (entries) => entries.map(({ rank }) => rank);

test('45 tied players page through once each', async () => {
  const { board, players } = await createBoard(Array(45).fill(1016));
  expect(getIds(await fetchAllEntries(board)).sort()).toEqual(getIds(players).sort());
});

test('45 tied players have the same rank on every page', async () => {
  const { board } = await createBoard([1100, ...Array(45).fill(1016), 990, 980]);
  expect(getRanks(await fetchAllEntries(board))).toEqual([1, ...Array(45).fill(2), 47, 48]);
});

test('the page around a player starts four rows above them, with true ranks', async () => {
  const { board, players } = await createBoard(listDescendingPoints(60));
  const { items } = await fetchPageAround(client, board, players[49]);
  expect([items[0].rank, items[4].rank, items[4].id]).toEqual([46, 50, players[49].id]);
});

test('the page around a tied player contains them', async () => {
  const { board, players } = await createBoard(Array(45).fill(1016));
  const [lastId] = getIds(players).sort();
  const { items } = await fetchPageAround(client, board, { id: lastId, points: 1016 });
  expect(items.at(-1)).toMatchObject({ id: lastId, rank: 1 });
});

test('a standing has the shared rank and the nearest player with more points', async () => {
  const { board } = await createBoard([1200, 1100, 1016, 1016, 900]);
  expect(await fetchStanding(client, board, 1016)).toMatchObject({
    rank: 3,
    playerCount: 5,
    nextPlayer: { points: 1100 },
  });
});

test.each([31, 300])('Friends ranks all of %i follows', async (followCount) => {
  const { players } = await createBoard(listDescendingPoints(followCount));
  expect(await fetchFriendIds(getIds(players).reverse())).toEqual(getIds(players));
});

test('changing club moves the player between boards', async () => {
  const [oldClubId, newClubId] = [createId('club'), createId('club')];
  await writeDocument(`clubs/${newClubId}`, { isArchived: false });
  const player = await createSignedInPlayer({ isRanked: true, homeClubId: oldClubId });
  createdPaths.push(`clubs/${newClubId}`, `users/${player.id}`);
  await updateDoc(doc(player.firestore, `users/${player.id}`), { homeClubId: newClubId });
  expect(await fetchAllEntries({ homeClubId: oldClubId })).toEqual([]);
  expect(getIds(await fetchAllEntries({ homeClubId: newClubId }))).toEqual([player.id]);
});

test('changing region moves the player between boards', async () => {
  const player = await createSignedInPlayer({ isRanked: true, region: 'Guyane' });
  createdPaths.push(`users/${player.id}`);
  await updateDoc(doc(player.firestore, `users/${player.id}`), { region: 'Martinique' });
  expect(getIds(await fetchAllEntries({ region: 'Guyane' }))).not.toContain(player.id);
  expect(getIds(await fetchAllEntries({ region: 'Martinique' }))).toContain(player.id);
});

test('deleted and unranked players are on no board', async () => {
  const { board, players } = await createBoard([1100, 1000]);
  const unrankedPlayer = await createPlayer({ ...board, region: 'Guyane' });
  await db.doc(`users/${players[0].id}`).set({ deletedAt: new Date(1) });
  const userIds = getIds([...players, unrankedPlayer]);
  expect(getIds(await fetchAllEntries(board))).toEqual([players[1].id]);
  expect(await fetchFriendIds(userIds)).toEqual([players[1].id]);
  expect(getIds(await fetchAllEntries({ region: 'Guyane' }))).not.toContain(unrankedPlayer.id);
});
