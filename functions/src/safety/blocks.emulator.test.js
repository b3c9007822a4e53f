import { createIsolatedContext, readDocument } from '../../testing/emulator.js';
import { createPlayers } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';

let context;
let blocker;
let blocked;

const setBlock = (caller, target, isBlocked = true) =>
  runCommandAs(context, caller, 'safety', 'setBlock', { userId: target.id, isBlocked });

const follow = (caller, target) =>
  runCommandAs(context, caller, 'players', 'setFollow', {
    targetType: 'user',
    targetId: target.id,
    isFollowing: true,
  });

const readBoth = (collection) =>
  Promise.all([blocker, blocked].map(({ id }) => readDocument(`${collection}/${id}`, context)));

const readHiddenIds = async () =>
  (await readBoth('relations')).map(({ hiddenUserIds }) => hiddenUserIds);

beforeEach(async () => {
  context = createIsolatedContext();
  [blocker, blocked] = await createPlayers(2, {}, context);
});

test('a block hides each player from the other', async () => {
  await setBlock(blocker, blocked);
  expect(await readHiddenIds()).toEqual([[blocked.id], [blocker.id]]);
});

test('a repeated block removes the follows both ways, once', async () => {
  await follow(blocker, blocked);
  await follow(blocked, blocker);
  await setBlock(blocker, blocked);
  await setBlock(blocker, blocked);
  const counters = { followerCount: 0, followingCount: 0 };
  expect(await readBoth('users')).toMatchObject([counters, counters]);
  expect((await context.db.collection('follows').get()).size).toBe(0);
});

test('a block sent again after a lost response counts once', async () => {
  await setBlock(blocker, blocked);
  await setBlock(blocker, blocked);
  expect((await readDocument(`usage/${blocker.id}`, context)).counts).toEqual({ blocks: 1 });
});

test('a blocked player cannot follow', async () => {
  await setBlock(blocker, blocked);
  await expect(follow(blocked, blocker)).toBeRefusedWith('playerUnavailable');
});

test('a blocked player cannot invite', async () => {
  await setBlock(blocker, blocked);
  const invitation = runCommandAs(context, blocked, 'matches', 'createMatch', {
    matchId: 'match',
    details: {
      scheduledAt: context.currentTime,
      venueText: 'Padel du Port',
      clubId: null,
      goldenPoint: false,
      slots: [blocked.id, blocker.id, '', ''],
      openSlotIndexes: [],
    },
  });
  await expect(invitation).toBeRefusedWith('playerUnavailable');
});

test('unblocking shows each player to the other again', async () => {
  await setBlock(blocker, blocked);
  await setBlock(blocker, blocked, false);
  expect(await readHiddenIds()).toEqual([[], []]);
});

test('the blocked player cannot lift the block', async () => {
  await setBlock(blocker, blocked);
  await setBlock(blocked, blocker, false);
  expect(await readHiddenIds()).toEqual([[blocked.id], [blocker.id]]);
});

test('lifting one of two mutual blocks keeps both players hidden', async () => {
  await setBlock(blocker, blocked);
  await setBlock(blocked, blocker);
  await setBlock(blocker, blocked, false);
  expect(await readHiddenIds()).toEqual([[blocked.id], [blocker.id]]);
});

test('lifting two mutual blocks at once shows both players', async () => {
  await setBlock(blocker, blocked);
  await setBlock(blocked, blocker);
  await Promise.all([setBlock(blocker, blocked, false), setBlock(blocked, blocker, false)]);
  expect(await readHiddenIds()).toEqual([[], []]);
});

test('a player cannot block themselves', () =>
  expect(setBlock(blocker, blocker)).toBeRefusedWith('invalidInput'));

test('an unknown player cannot be blocked', () =>
  expect(setBlock(blocker, { id: 'unknown' })).toBeRefusedWith('notFound'));
