import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { doc, setLogLevel, updateDoc } from 'firebase/firestore';
import { importAuthUsers } from '../../../dev/importAuthUsers.mjs';
import { createNotificationMessage } from '../../domain/notifications.js';
import { inboxQuery } from '../../domain/queries/notifications.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import {
  createPlayerWithAllData,
  findPathsContaining,
  listMediaUrls,
} from '../../testing/accountData.js';
import { createClient, createSignedInPlayer } from '../../testing/clients.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayer, TEST_PROFILE } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { liftSuspension, suspendAccount } from '../safety/suspension.js';
import { getAllDocuments } from '../shared/bulkOperations.js';
import { readAuthUser } from './authUsers.js';
import { deletePlayer, finishAccountDeletions } from './deleteAccount.js';

jest.mock('firebase-functions/logger');

const deleteAccount = (context, player) =>
  runCommandAs(context, player, 'account', 'deleteAccount', {});

const runJobAfter = (context, delayMs) =>
  finishAccountDeletions.handler({ ...context, currentTime: context.currentTime + delayMs });

/** The deleted user's document, the validated match and the other three players' records of it. */
function listRetainedPaths({ player, friend, opponents, validatedMatch }) {
  return [
    `users/${player.id}`,
    `matches/${validatedMatch.id}`,
    ...[friend, ...opponents].flatMap(({ id }) => [
      `matchRecords/${validatedMatch.id}_${id}`,
      `pointsChanges/${validatedMatch.id}_${id}`,
      `pairStatistics/${id}_${player.id}`,
    ]),
  ].sort();
}

describe('after the deletion of a player with every kind of data', () => {
  const context = createIsolatedContext({ mediaRemover: { remove: jest.fn() } });
  const read = (path) => readDocument(path, context);
  let data;

  beforeAll(async () => {
    data = await createPlayerWithAllData(context);
    await deleteAccount(context, data.player);
  });

  test.each(['Zéphyrine', 'zephyrine'])('no document holds the name "%s"', async (name) => {
    expect(await findPathsContaining(context.db, name)).toEqual([]);
  });

  test('the id remains only in the user document, the validated match and its records', async () => {
    const paths = await findPathsContaining(context.db, data.player.id);
    expect(paths.sort()).toEqual(listRetainedPaths(data));
  });

  test('the user document holds only deletedAt', async () => {
    const { id } = data.player;
    expect(await read(`users/${id}`)).toEqual({ id, deletedAt: context.currentTime });
  });

  test('the Auth user is gone', async () => {
    expect(await readAuthUser(context, data.player.id)).toBeUndefined();
  });

  test('every uploaded file is removed', () => {
    const removedUrls = context.mediaRemover.remove.mock.calls.flat();
    expect(new Set(removedUrls)).toEqual(new Set(listMediaUrls(data.player.id)));
  });

  test('the partner keeps their points and loses both follows', async () => {
    expect(await read(`users/${data.friend.id}`)).toMatchObject({
      points: 1016,
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('a notification about the player stays, with "Deleted player"', async () => {
    const inbox = await getAllDocuments(context.db, inboxQuery, { userId: data.friend.id });
    const notification = inbox.find(({ type }) => type === 'newFollower');
    const actor = await read(`users/${notification.actorId}`);
    expect(createNotificationMessage(notification, { language: 'en', actor }).body).toBe(
      'Deleted player follows you.',
    );
  });

  test('a club without another manager is archived', async () => {
    expect(await read('clubs/sole')).toMatchObject({ isArchived: true, managerIds: [] });
  });

  test('a club with another manager stays open', async () => {
    expect(await read('clubs/shared')).toMatchObject({
      isArchived: false,
      managerIds: [data.friend.id],
    });
  });

  test('a club keeps the text of its news', async () => {
    expect(await read('posts/news')).toMatchObject({ caption: 'Test post', mediaUrl: null });
  });

  test('an upcoming tournament of the player is cancelled', async () => {
    expect((await read('tournaments/own')).status).toBe('cancelled');
  });

  test('a repeated request changes nothing', async () => {
    await deleteAccount({ ...context, currentTime: context.currentTime + DAY_MS }, data.player);
    expect((await read(`users/${data.player.id}`)).deletedAt).toBe(context.currentTime);
  });
});

describe('finishAccountDeletions', () => {
  test('finishes a deletion that failed halfway', async () => {
    const context = createIsolatedContext();
    const data = await createPlayerWithAllData(context);
    const failingRemover = {
      remove: (url) => url.endsWith('/photo') && Promise.reject(new Error('Storage unavailable')),
    };
    await deleteAccount({ ...context, mediaRemover: failingRemover }, data.player);
    expect(await readDocument('posts/photo', context)).not.toBeNull();

    await runJobAfter(context, DAY_MS);

    const paths = await findPathsContaining(context.db, data.player.id);
    expect(paths.sort()).toEqual(listRetainedPaths(data));
  });

  test('erases what a request in flight wrote after the deletion', async () => {
    const context = createIsolatedContext();
    const player = await createPlayer({}, context);
    await deleteAccount(context, player);
    await writeDocument(`usage/${player.id}`, { counts: { reports: 1 } }, context);

    await runJobAfter(context, 5 * MINUTE_MS);

    expect(await findPathsContaining(context.db, player.id)).toEqual([`users/${player.id}`]);
  });
});

describe('deletePlayer', () => {
  test('finishes on a second run after a failure', async () => {
    const remove = jest.fn().mockRejectedValueOnce(new Error('Storage unavailable'));
    const context = createIsolatedContext({ mediaRemover: { remove } });
    const { id } = await createPlayer({}, context);
    await writeDocument(`users/${id}`, { avatarUrl: listMediaUrls(id)[0] }, context);
    await expect(deletePlayer(context, id)).rejects.toThrow('Storage unavailable');

    await deletePlayer(context, id);

    expect(await findPathsContaining(context.db, id)).toEqual([`users/${id}`]);
  });

  test('refuses an unknown id', () =>
    expect(deletePlayer(createIsolatedContext(), 'unknown')).toBeRefusedWith('notFound'));
});

describe('after the deletion of a suspended player', () => {
  let context;
  let player;

  async function signInWithSameGoogleAccount() {
    const { auth } = await createClient(null);
    const idToken = JSON.stringify({ sub: player.id });
    return signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
  }

  beforeEach(async () => {
    context = createIsolatedContext();
    player = await createPlayer({}, context);
    await importAuthUsers(context.auth, [player]);
    await context.auth.updateUser(player.id, { email: `${player.id}@example.com` });
    await suspendAccount(context, player.id);
    await deleteAccount(context, player);
  });

  test('their Google account cannot sign up again', () =>
    expect(signInWithSameGoogleAccount()).rejects.toMatchObject({ code: 'auth/user-disabled' }));

  test('Authentication holds neither their name nor their email address', async () => {
    const authUser = await readAuthUser(context, player.id);
    expect(JSON.stringify(authUser)).not.toMatch(/Test Player|@example/);
  });

  test('lifting the suspension lets them sign up as a new player', async () => {
    await liftSuspension(context, player.id);
    expect((await signInWithSameGoogleAccount()).user.uid).not.toBe(player.id);
  });
});

describe('a token issued before the deletion', () => {
  let client;

  beforeAll(async () => {
    setLogLevel('silent');
    client = await createSignedInPlayer();
    await client.call('account', 'deleteAccount', {});
  });

  test('cannot write the profile', () =>
    expect(
      updateDoc(doc(client.firestore, `users/${client.id}`), { displayName: 'Back again' }),
    ).rejects.toMatchObject({ code: 'permission-denied' }));

  test('cannot create a new profile', () =>
    expect(
      client.call('players', 'createProfile', {
        profile: TEST_PROFILE,
        position: null,
        language: 'en',
      }),
    ).toBeRefusedWith('inactiveAccount'));

  test('cannot run a command', () =>
    expect(client.call('account', 'exportData', {})).toBeRefusedWith('inactiveAccount'));
});
