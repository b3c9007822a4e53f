import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { createClient, createSignedInPlayer } from '../../testing/clients.js';
import {
  createId,
  createIsolatedContext,
  readDocument,
  writeDocument,
} from '../../testing/emulator.js';
import { createPlayer, createPlayers, TEST_PROFILE } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';

describe('createProfile', () => {
  const input = { profile: TEST_PROFILE, position: null, language: 'fr' };

  test('starts a new player unranked at 1000 points', async () => {
    const client = await createClient({ id: createId() });
    await client.call('players', 'createProfile', input);
    expect(await readDocument(`users/${client.id}`)).toMatchObject({
      authSubject: client.id,
      points: 1000,
      isRanked: false,
    });
  });

  test('keeps the points of an existing player', async () => {
    const player = await createSignedInPlayer({ points: 900 });
    await player.call('players', 'createProfile', input);
    expect((await readDocument(`users/${player.id}`)).points).toBe(900);
  });

  test('refuses points in the profile', async () => {
    const client = await createClient({ id: createId() });
    const profile = { ...TEST_PROFILE, points: 2000 };
    await expect(client.call('players', 'createProfile', { ...input, profile })).toBeRefusedWith(
      'invalidInput',
    );
  });

  test('refuses the token of a deleted account', async () => {
    const client = await createClient({ id: createId() });
    await writeDocument(`users/${client.id}`, { deletedAt: 1 });
    await expect(client.call('players', 'createProfile', input)).toBeRefusedWith('inactiveAccount');
  });
});

describe('setFollow', () => {
  const createInput = (target, isFollowing) => ({
    targetType: 'user',
    targetId: target.id,
    isFollowing,
  });

  test('counts a repeated follow once', async () => {
    const [follower, target] = [await createSignedInPlayer(), await createPlayer()];
    await follower.call('players', 'setFollow', createInput(target, true));
    await follower.call('players', 'setFollow', createInput(target, true));
    expect((await readDocument(`users/${target.id}`)).followerCount).toBe(1);
  });

  test('removes the target from the relations on unfollow', async () => {
    const [follower, target] = [await createSignedInPlayer(), await createPlayer()];
    await follower.call('players', 'setFollow', createInput(target, true));
    await follower.call('players', 'setFollow', createInput(target, false));
    expect((await readDocument(`relations/${follower.id}`)).followedUserIds).toEqual([]);
  });

  test('refuses to follow oneself', async () => {
    const player = await createSignedInPlayer();
    await expect(player.call('players', 'setFollow', createInput(player, true))).toBeRefusedWith(
      'playerUnavailable',
    );
  });

  test.each([
    ['does not notify again within a day', 23 * HOUR_MS, 0],
    ['notifies again after a day', DAY_MS, DAY_MS],
  ])('%s', async (_name, delayMs, expectedOffsetMs) => {
    const context = createIsolatedContext();
    const laterContext = { ...context, currentTime: context.currentTime + delayMs };
    const [follower, target] = await createPlayers(2, {}, context);
    await runCommandAs(context, follower, 'players', 'setFollow', createInput(target, true));
    await runCommandAs(context, follower, 'players', 'setFollow', createInput(target, false));
    await runCommandAs(laterContext, follower, 'players', 'setFollow', createInput(target, true));

    const path = `notifications/${target.id}_follower_${follower.id}`;
    const { createdAt } = await readDocument(path, context);
    expect(createdAt).toBe(context.currentTime + expectedOffsetMs);
  });

  test('refuses the 501st follow of the day', async () => {
    const context = createIsolatedContext();
    const [follower, target] = await createPlayers(2, {}, context);
    const usage = { date: '2027-01-10', counts: { follows: 500 } };
    await writeDocument(`usage/${follower.id}`, usage, context);
    await expect(
      runCommandAs(context, follower, 'players', 'setFollow', createInput(target, true)),
    ).toBeRefusedWith('dailyLimitReached');
  });
});
