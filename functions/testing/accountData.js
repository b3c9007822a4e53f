import { importAuthUsers } from '../../dev/importAuthUsers.mjs';
import { createEntry, getEntryPath } from '../domain/schedule/entries.js';
import { setMediaBaseUrl } from '../src/feed/mediaBaseUrl.js';
import { createClub } from './clubs.js';
import { writeDocument } from './emulator.js';
import { createLiveSession } from './liveSessions.js';
import { createMatch } from './matches.js';
import { createPlayer, createPlayers } from './players.js';
import { createPosts } from './posts.js';
import { validateNewMatch } from './results.js';
import { runCommandAs } from './runCommandAs.js';
import { createTournament } from './tournaments.js';

const UNVALIDATED_STATES = ['invited', 'ready', 'in_progress', 'pending_validation', 'disputed'];
const FILE_NAMES = ['avatar', 'post', 'story', 'news', 'photo', 'logo', 'cover'];

const MEDIA_BASE_URL = 'https://media.example.com';
const getMediaUrl = (userId, fileName) => `${MEDIA_BASE_URL}/${userId}/${fileName}`;
export const listMediaUrls = (userId) => FILE_NAMES.map((name) => getMediaUrl(userId, name));

async function addMatches(context, player, [friend, ...opponents]) {
  const createdByPlayer = [player, friend, ...opponents];
  const createdByFriend = [friend, player, ...opponents];
  for (const players of [createdByPlayer, createdByFriend]) {
    const matches = await Promise.all(
      [...UNVALIDATED_STATES, 'cancelled'].map((state) => createMatch({ players, state }, context)),
    );
    await createLiveSession(matches[UNVALIDATED_STATES.indexOf('in_progress')], {}, context);
  }
  const { id: matchId } = await createMatch(
    { players: createdByFriend, state: 'invited' },
    context,
  );
  await runCommandAs(context, player, 'matches', 'declineInvitation', { matchId });
  return validateNewMatch(createdByPlayer, {}, context);
}

async function addClubs(context, player, friend) {
  const runAsPlayer = (command, input) => runCommandAs(context, player, 'clubs', command, input);
  const setImage = (clubId, field, fileName) =>
    runAsPlayer('setClubImage', { clubId, field, url: getMediaUrl(player.id, fileName) });

  for (const id of ['sole', 'shared', 'former']) {
    await createClub({ id, managerIds: [player.id] }, context);
  }
  await setImage('shared', 'logoUrl', 'logo');
  await setImage('former', 'coverUrl', 'cover');
  await runAsPlayer('addManager', { clubId: 'shared', userId: friend.id });
  await runAsPlayer('addManager', { clubId: 'former', userId: friend.id });
  await runAsPlayer('removeManager', { clubId: 'former', userId: player.id });
  await runAsPlayer('requestOrganizerRole', { organization: 'League', message: 'Monthly P100s' });
}

async function addPublications(context, { id: userId }, friend) {
  const buildMediaPost = (kind, author) => ({
    id: kind,
    kind,
    uploaderId: userId,
    mediaUrl: getMediaUrl(userId, kind),
    mediaType: 'photo',
    ...author,
  });
  const clubAuthor = { authorType: 'club', authorId: 'shared' };
  await createPosts(
    [
      ...['post', 'story'].map((kind) => buildMediaPost(kind)),
      ...['news', 'photo'].map((kind) => buildMediaPost(kind, clubAuthor)),
      { id: 'friendPost', uploaderId: friend.id },
    ],
    context,
  );
  const tournament = await createTournament({ id: 'own', organizerId: userId }, context);
  const entry = createEntry({ userId, tournament, reminder: 'day', ...context });
  const documents = {
    [getEntryPath(userId, tournament.id)]: entry,
    [`reactions/friendPost_${userId}`]: { postId: 'friendPost', userId, emoji: 'fire' },
    [`reactions/post_${friend.id}`]: { postId: 'post', userId: friend.id, emoji: 'clap' },
    [`deviceTokens/${userId}_token`]: { userId, token: 'token', platform: 'ios' },
    [`rankingSnapshots/${userId}_2026-12`]: { userId, month: '2026-12', points: 1000 },
    [`liveViewers/${userId}`]: { matchId: 'match', seenAt: context.currentTime },
  };
  await Promise.all(
    Object.entries(documents).map(([path, data]) => writeDocument(path, data, context)),
  );
}

async function addRelations(context, player, { friend, blocked, blocker }) {
  const follow = (caller, targetType, targetId) =>
    runCommandAs(context, caller, 'players', 'setFollow', {
      targetType,
      targetId,
      isFollowing: true,
    });
  await follow(player, 'user', friend.id);
  await follow(friend, 'user', player.id);
  await follow(player, 'club', 'shared');

  for (const [caller, { id: userId }] of [
    [player, blocked],
    [blocker, player],
  ]) {
    await runCommandAs(context, caller, 'safety', 'setBlock', { userId, isBlocked: true });
    await runCommandAs(context, caller, 'safety', 'sendReport', {
      targetType: 'user',
      targetId: userId,
      reason: 'other',
      comment: `About ${caller === player ? 'someone' : player.displayName}`,
    });
  }
}

/** Gives a new player every kind of stored data, in the isolated database of `context`. */
export async function createPlayerWithAllData(context) {
  const player = await createPlayer({ displayName: 'Zéphyrine Quillévéré' }, context);
  const [friend, blocked, blocker, ...opponents] = await createPlayers(5, {}, context);
  await setMediaBaseUrl(context, MEDIA_BASE_URL);
  const avatarUrl = getMediaUrl(player.id, 'avatar');
  await writeDocument(`users/${player.id}`, { avatarUrl }, context);
  await importAuthUsers(context.auth, [player]);
  await context.auth.updateUser(player.id, { email: `${player.id}@example.com` });

  const validatedMatch = await addMatches(context, player, [friend, ...opponents]);
  await addClubs(context, player, friend);
  await addPublications(context, player, friend);
  await addRelations(context, player, { friend, blocked, blocker });
  return { player, friend, blocker, opponents, validatedMatch };
}

/** Returns the path of every document, in any collection, whose path or fields contain `text`. */
export async function findPathsContaining(parent, text) {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      if (JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text)) {
        paths.push(snapshot.ref.path);
      }
      paths.push(...(await findPathsContaining(snapshot.ref, text)));
    }
  }
  return paths;
}
