import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { getFollowId } from '../../domain/follows.js';
import { HOST_TIMEOUT_MS, livePaths, PRESENCE_TIMEOUT_MS } from '../../domain/live/session.js';
import { getCalendarDate } from '../../domain/time.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { WINNING_SETS } from '../../testing/buildMatch.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import {
  createId,
  createIsolatedContext,
  readDocument,
  sharedContext,
  writeDocument,
} from '../../testing/emulator.js';
import { createLiveSession } from '../../testing/liveSessions.js';
import { createMatch } from '../../testing/matches.js';
import { createPlayer, createPlayers } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { DAILY_LIMITS } from '../shared/dailyLimits.js';
import { announceLiveSession } from './announceLiveSession.js';
import { expireLiveSessions } from './expireLiveSessions.js';
import { releaseLiveSessions } from './releaseLiveSessions.js';

let context;
let players;
let host;
let match;

beforeEach(async () => {
  context = createIsolatedContext();
  players = await createPlayers(4, {}, context);
  [host] = players;
  match = await createMatch({ players }, context);
});

const buildInput = (matchId) => ({ matchId, broadcastId: createId(), firstServer: 'A' });
const getLaterContext = (delayMs) => ({ ...context, currentTime: context.currentTime + delayMs });
const readSession = () => readDocument(livePaths.session(match.id), context);
const start = (player, input = buildInput(match.id), callContext = context) =>
  runCommandAs(callContext, player, 'live', 'startLiveSession', input);

function writeFollows(followerIds, targetId, { db, currentTime }) {
  const batch = db.batch();
  for (const followerId of followerIds) {
    const follow = { followerId, targetType: 'user', targetId, createdAt: currentTime };
    batch.set(db.doc(`follows/${getFollowId(follow)}`), encodeTimes(follow));
  }
  return batch.commit();
}

describe('starting', () => {
  test('makes the match public', async () => {
    await start(host);
    expect(await readDocument(`matches/${match.id}`, context)).toMatchObject({
      isPublic: true,
      wasBroadcast: true,
      state: 'ready',
    });
  });

  test('names the broadcast in the counter, where a recount keeps it', async () => {
    const { broadcastId } = await start(host);
    await runCommandAs(context, host, 'live', 'recountViewers', { matchId: match.id });
    const counter = await readDocument(livePaths.viewerCount(match.id), context);
    expect(counter).toMatchObject({ broadcastId, viewerCount: 0 });
  });

  test('is refused to a player who is not in the match', async () =>
    expect(start(await createPlayer({}, context))).toBeRefusedWith('forbidden'));

  test.each([
    [{ state: 'invited' }, 'matchActionUnavailable'],
    [{ state: 'cancelled' }, 'matchActionUnavailable'],
    [{ state: 'validated' }, 'matchActionUnavailable'],
    [{ state: 'in_progress', sets: WINNING_SETS }, 'matchAlreadyWon'],
  ])('is refused for a match with %j', async (fields, reason) => {
    const { id } = await createMatch({ players, ...fields }, context);
    await expect(start(host, buildInput(id))).toBeRefusedWith(reason);
  });

  test('is refused past the daily limit', async () => {
    const counts = { liveSessions: DAILY_LIMITS.liveSessions };
    const date = getCalendarDate(context.currentTime);
    await writeDocument(`usage/${host.id}`, { date, counts }, context);
    await expect(start(host)).toBeRefusedWith('dailyLimitReached');
  });

  test('begins after the sets already entered', async () => {
    const { id, sets } = await createMatch({ players, state: 'in_progress' }, context);
    expect(await start(host, buildInput(id))).toMatchObject({ setScores: sets, currentSet: 2 });
  });

  test('a retry leaves the session as it is', async () => {
    const input = buildInput(match.id);
    await start(host, input);
    await writeDocument(livePaths.session(match.id), { pointLog: 'A', revision: 2 }, context);
    expect(await start(host, input)).toMatchObject({ pointLog: 'A', revision: 2 });
  });

  test('two players starting at once make one session', async () => {
    const results = await Promise.allSettled([start(players[0]), start(players[2])]);
    const winnerIndex = results.findIndex(({ status }) => status === 'fulfilled');
    expect(results[1 - winnerIndex].reason).toMatchObject({ reason: 'alreadyLive' });
    expect(await readSession()).toEqual(results[winnerIndex].value);
  });

  test('a second phone of the host takes over with the same points', async () => {
    await createLiveSession(match, { pointLog: 'ABB' }, context);
    const input = buildInput(match.id);
    await start(host, input);
    expect(await readSession()).toMatchObject({ broadcastId: input.broadcastId, pointLog: 'ABB' });
  });

  test('another player continues an ended session', async () => {
    await createLiveSession(match, { pointLog: 'ABB', state: 'ended', endReason: 'host' }, context);
    expect(await start(players[2])).toMatchObject({
      hostId: players[2].id,
      state: 'live',
      pointLog: 'ABB',
    });
  });

  test('another player replaces a silent host before the job has run', async () => {
    await start(host);
    const session = await start(players[2], buildInput(match.id), getLaterContext(HOST_TIMEOUT_MS));
    expect(session.hostId).toBe(players[2].id);
  });
});

describe('followers', () => {
  const announce = () =>
    announceLiveSession.handler(context, { matchId: match.id, hostId: host.id });
  const getNotificationPath = (userId) => `notifications/${userId}_live_${match.id}`;

  test('are notified across pages', async () => {
    const followerIds = Array.from({ length: 205 }, (_id, index) => `follower-${index}`);
    await writeFollows(followerIds, host.id, context);
    await start(host);
    await announce();
    expect((await context.db.collection('notifications').count().get()).data().count).toBe(205);
  });

  test('are skipped when blocked', async () => {
    await writeFollows(['blocked'], host.id, context);
    await writeDocument(`relations/${host.id}`, { hiddenUserIds: ['blocked'] }, context);
    await start(host);
    await announce();
    expect(await readDocument(getNotificationPath('blocked'), context)).toBeNull();
  });

  test('are notified once when the event is delivered twice', async () => {
    await writeFollows(['follower'], host.id, context);
    await start(host);
    await announce();
    await writeDocument(getNotificationPath('follower'), { isRead: true }, context);
    await announce();
    expect((await readDocument(getNotificationPath('follower'), context)).isRead).toBe(true);
  });

  test('are notified after a client goes live', async () => {
    const client = await createSignedInPlayer();
    const follower = await createPlayer();
    const { id } = await createMatch({ players: [client, ...(await createPlayers(3))] });
    await writeFollows([follower.id], client.id, sharedContext);
    await client.call('live', 'startLiveSession', buildInput(id));
    expect(
      await waitUntil(() => readDocument(`notifications/${follower.id}_live_${id}`)),
    ).toMatchObject({ type: 'liveStarted', actorId: client.id, path: `/live/${id}` });
  });
});

describe('host silence', () => {
  beforeEach(() => createLiveSession(match, { pointLog: 'ABB' }, context));

  test('of 2 minutes ends the session and keeps its score', async () => {
    await expireLiveSessions.handler(getLaterContext(HOST_TIMEOUT_MS));
    expect(await readSession()).toMatchObject({
      state: 'ended',
      endReason: 'timeout',
      pointLog: 'ABB',
    });
  });

  test('of less than 2 minutes leaves the session live', async () => {
    await expireLiveSessions.handler(getLaterContext(HOST_TIMEOUT_MS - 1));
    expect((await readSession()).state).toBe('live');
  });
});

describe('viewers', () => {
  const writePresence = (userId, seenAt, matchId = match.id) =>
    writeDocument(livePaths.presence(userId), { matchId, seenAt }, context);

  async function countViewers(callContext, player = host) {
    await runCommandAs(callContext, player, 'live', 'recountViewers', { matchId: match.id });
    return (await readDocument(livePaths.viewerCount(match.id), context)).viewerCount;
  }

  beforeEach(async () => {
    await createLiveSession(match, {}, context);
    await writePresence('vanished', context.currentTime);
    await writePresence('present', context.currentTime + 1);
    await writePresence('elsewhere', context.currentTime + 1, 'other-match');
  });

  test('are counted for their own match', async () => {
    expect(await countViewers(context)).toBe(2);
  });

  test('a viewer who vanishes stops being counted', async () => {
    expect(await countViewers(getLaterContext(PRESENCE_TIMEOUT_MS))).toBe(1);
  });

  test('only the host asks for a count', () =>
    expect(countViewers(context, players[1])).toBeRefusedWith('forbidden'));

  test('expired presence is deleted', async () => {
    await expireLiveSessions.handler(getLaterContext(PRESENCE_TIMEOUT_MS));
    const { docs } = await context.db.collection('liveViewers').get();
    expect(docs.map(({ id }) => id)).toEqual(['elsewhere', 'present']);
  });
});

test('a viewer joins and is counted while a write to the session is in progress', async () => {
  const viewer = await createSignedInPlayer();
  const sharedPlayers = await createPlayers(4);
  const sharedMatch = await createMatch({ players: sharedPlayers });
  const matchId = sharedMatch.id;
  await createLiveSession(sharedMatch);
  const reference = sharedContext.db.doc(livePaths.session(matchId));

  await sharedContext.db.runTransaction(
    async (transaction) => {
      const { updateTime } = await transaction.get(reference);
      const presence = { matchId, seenAt: serverTimestamp() };
      await setDoc(doc(viewer.firestore, livePaths.presence(viewer.id)), presence);
      await runCommandAs(sharedContext, sharedPlayers[0], 'live', 'recountViewers', { matchId });
      transaction.update(reference, { pointLog: 'A' }, { lastUpdateTime: updateTime });
    },
    { maxAttempts: 1 },
  );

  expect((await readDocument(livePaths.viewerCount(matchId))).viewerCount).toBe(1);
});

test('releasing a player removes their sessions and presence', async () => {
  await createLiveSession(match, {}, context);
  const paths = [livePaths.viewerCount(match.id), livePaths.presence(host.id)];
  await Promise.all(paths.map((path) => writeDocument(path, { matchId: match.id }, context)));
  await releaseLiveSessions(context, host.id);
  const documents = [readSession(), ...paths.map((path) => readDocument(path, context))];
  expect(await Promise.all(documents)).toEqual([null, null, null]);
});
