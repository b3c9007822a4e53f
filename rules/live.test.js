import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MAX_POINT_COUNT } from '../functions/domain/live/broadcast.js';
import { buildLiveSession } from '../functions/testing/buildLiveSession.js';
import { buildMatch, WINNING_SETS } from '../functions/testing/buildMatch.js';
import { TEST_PROFILE } from '../functions/testing/players.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getReferenceAs, getFirestoreAs } = useRulesEnvironment();

const PATH = 'liveSessions/match';
const players = ['owner', 'other', 'third', 'fourth'].map((id) => ({ id, ...TEST_PROFILE }));
const match = buildMatch({ id: 'match', players });
const session = buildLiveSession(match, { pointLog: 'AB', revision: 5 });
const POINT = { broadcastId: session.broadcastId, pointLog: 'ABA', revision: 6 };
const END = { state: 'ended', endReason: 'host', endedAt: serverTimestamp() };
const HEARTBEAT = {
  broadcastId: session.broadcastId,
  heartbeatAt: serverTimestamp(),
  hasVideo: true,
  state: 'live',
  endReason: null,
  endedAt: null,
};

const updateAs = (userId, changes) => updateDoc(getReferenceAs(userId, PATH), changes);
const seedEndedSession = (endReason) =>
  seed({ [PATH]: { ...session, state: 'ended', endReason, endedAt: 1 } });

beforeEach(() => seed({ 'matches/match': match, [PATH]: session }));

describe('sessions', () => {
  test('a player lists the live sessions of some hosts', () => {
    const sessions = collection(getFirestoreAs('other'), 'liveSessions');
    return assertSucceeds(getDocs(query(sessions, where('hostId', 'in', ['owner']))));
  });

  test('a signed-out client reads no session', () =>
    assertFails(getDoc(getReferenceAs(null, PATH))));

  test('a client creates no session', () =>
    assertFails(setDoc(getReferenceAs('owner', 'liveSessions/new'), session)));

  test('the host cannot delete the session', () =>
    assertFails(deleteDoc(getReferenceAs('owner', PATH))));

  test.each([POINT, HEARTBEAT, END])('another participant cannot write (case %#)', (changes) =>
    assertFails(updateAs('other', changes)),
  );

  test('a suspended host cannot write', async () => {
    await seed({ [PATH]: { ...session, hostId: 'suspended' } });
    await assertFails(updateAs('suspended', POINT));
  });
});

describe('the score', () => {
  test.each([
    ['a point', {}],
    ['an undo', { pointLog: 'A' }],
    ['an undo of the only point', { pointLog: '' }],
    ['several offline points', { pointLog: 'ABAAA', revision: 8, scoreA: 1 }],
    ['a replay', { pointLog: 'AB', revision: 5 }],
    ['three sets', { setScores: [{ a: 6, b: 7 }, ...WINNING_SETS], currentSet: 3 }],
    ['the longest log', { pointLog: 'A'.repeat(MAX_POINT_COUNT) }],
    ['the last points with the end', { ...END, setScores: [{ a: 6, b: 7 }, ...WINNING_SETS] }],
  ])('accepts %s', (_name, changes) => assertSucceeds(updateAs('owner', { ...POINT, ...changes })));

  test.each([
    ['an older revision', { revision: 4 }],
    ['other points at the same revision', { revision: 5 }],
    ['a phone that was replaced', { broadcastId: 'earlier-broadcast' }],
    ['a log that is too long', { pointLog: 'A'.repeat(MAX_POINT_COUNT + 1) }],
    ['a log with other characters', { pointLog: 'ABC' }],
    ['a log that is a list', { pointLog: ['A'] }],
    ['a negative game count', { scoreB: -1 }],
    ['too many games', { scoreA: 8 }],
    ['a fourth set', { setScores: [...WINNING_SETS, ...WINNING_SETS] }],
    ['a set with text', { setScores: [{ a: 6, b: 3, note: 'text' }] }],
    ['a set with an older revision', { setScores: [{ a: 6, b: 3 }], revision: 4 }],
    ['an end with other characters in the log', { ...END, pointLog: 'ABC' }],
    ['another host', { hostId: 'other' }],
    ['an unknown field', { viewerCount: 99 }],
    ['an end at the time of the phone', { ...END, endedAt: new Date(1) }],
  ])('refuses %s', (_name, changes) => assertFails(updateAs('owner', { ...POINT, ...changes })));

  test('accepts points after a timeout', async () => {
    await seedEndedSession('timeout');
    await assertSucceeds(updateAs('owner', POINT));
  });

  test('refuses points after the host ended the session', async () => {
    await seedEndedSession('host');
    await assertFails(updateAs('owner', POINT));
  });
});

describe('a heartbeat', () => {
  test('is accepted from the host', () => assertSucceeds(updateAs('owner', HEARTBEAT)));

  test('must use the time of the server', () =>
    assertFails(updateAs('owner', { ...HEARTBEAT, heartbeatAt: new Date(Date.UTC(2100, 0)) })));

  test('reopens a session that timed out', async () => {
    await seedEndedSession('timeout');
    await assertSucceeds(updateAs('owner', HEARTBEAT));
  });

  test('does not reopen a session that the host ended', async () => {
    await seedEndedSession('host');
    await assertFails(updateAs('owner', HEARTBEAT));
  });

  test.each(['cancelled', 'validated'])('is refused once the match is %s', async (state) => {
    await seed({ 'matches/match': { ...match, state } });
    await assertFails(updateAs('owner', HEARTBEAT));
  });
});

describe('viewers', () => {
  const PRESENCE = { matchId: 'match', seenAt: serverTimestamp() };
  const getPresenceAs = (userId) => getReferenceAs(userId, 'liveViewers/other');
  const getCounterAs = (userId) => getReferenceAs(userId, `${PATH}/counters/viewers`);

  test('a player writes their presence', () =>
    assertSucceeds(setDoc(getPresenceAs('other'), PRESENCE)));

  test.each([{ seenAt: new Date(Date.UTC(2100, 0)) }, { matchId: 'a/b' }, { name: 'Nora' }])(
    'a presence cannot hold %j',
    (changes) => assertFails(setDoc(getPresenceAs('other'), { ...PRESENCE, ...changes })),
  );

  test('a player cannot write the presence of another', () =>
    assertFails(setDoc(getPresenceAs('owner'), PRESENCE)));

  test('a player deletes their presence', () => assertSucceeds(deleteDoc(getPresenceAs('other'))));

  test('a player cannot delete the presence of another', () =>
    assertFails(deleteDoc(getPresenceAs('owner'))));

  test('the host cannot see who is watching', () => assertFails(getDoc(getPresenceAs('owner'))));

  test('a player reads the viewer count', () => assertSucceeds(getDoc(getCounterAs('other'))));

  test('the host cannot write the viewer count', () =>
    assertFails(setDoc(getCounterAs('owner'), { viewerCount: 99 })));
});
