import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACTIVE_STATES } from '../functions/domain/matches/stateMachine.js';
import { declineInvitation } from '../functions/domain/matches/transitions.js';
import {
  openMatchesQuery,
  playerMatchesByStateQuery,
} from '../functions/domain/queries/matches.js';
import { getQueryClauses } from '../functions/domain/queryDefinition.js';
import { buildMatch } from '../functions/testing/buildMatch.js';
import { TEST_PROFILE } from '../functions/testing/players.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();
const PATH = 'matches/match';
const players = ['owner', 'partner', 'opponent', 'invitee'].map((id) => ({
  id,
  points: 1000,
  ...TEST_PROFILE,
}));
const OPEN_MATCH = { state: 'invited', players: [players[0]], openSlotIndexes: [1] };

async function readMatchAs(userId, fields) {
  await seed({ [PATH]: buildMatch({ players, ...fields }) });
  return getDoc(getReferenceAs(userId, PATH));
}

function listMatchesAs(userId, conditions) {
  const matches = collection(getFirestoreAs(userId), 'matches');
  return getDocs(query(matches, ...conditions.map((condition) => where(...condition))));
}

describe('get', () => {
  test('a player reads a disputed match', () =>
    assertSucceeds(readMatchAs('opponent', { state: 'disputed' })));

  test('an invitee reads the match', () =>
    assertSucceeds(readMatchAs('invitee', { state: 'invited' })));

  test('an invitee who declined no longer reads it', async () => {
    await seed({ [PATH]: declineInvitation(buildMatch({ players, state: 'invited' }), 'invitee') });
    await assertFails(getDoc(getReferenceAs('invitee', PATH)));
  });

  test.each([
    ['a validated match', { state: 'validated' }],
    ['an open match', OPEN_MATCH],
    ['a broadcast match', { state: 'ready', wasBroadcast: true, isPublic: true }],
  ])('another player reads %s', (_name, fields) => assertSucceeds(readMatchAs('other', fields)));

  test.each(['invited', 'ready', 'in_progress', 'pending_validation', 'disputed', 'cancelled'])(
    'another player does not read a match that is %s',
    (state) => assertFails(readMatchAs('other', { state })),
  );

  test('another player does not read a disputed match marked public', () =>
    assertFails(readMatchAs('other', { state: 'disputed', isPublic: true })));

  test('a signed-out client does not read a validated match', () =>
    assertFails(readMatchAs(null, { state: 'validated' })));
});

describe('list', () => {
  const activeConditions = getQueryClauses(playerMatchesByStateQuery, {
    userId: 'owner',
    states: ACTIVE_STATES,
  }).where;

  test('a player lists their active matches', () =>
    assertSucceeds(listMatchesAs('owner', activeConditions)));

  test("a player does not list another's active matches", () =>
    assertFails(listMatchesAs('other', activeConditions)));

  test('a player lists open matches', () => {
    const clauses = getQueryClauses(openMatchesQuery, {
      isPublic: true,
      state: 'invited',
      openSlot: true,
      region: 'Bretagne',
      levels: [3.5, 4, 4.5],
      earliestTime: 0,
    });
    return assertSucceeds(listMatchesAs('other', clauses.where));
  });

  test('a player does not list every match', () => assertFails(listMatchesAs('other', [])));
});

describe('the creator', () => {
  beforeEach(() => seed({ [PATH]: buildMatch({ players }) }));

  test('does not create a match directly', () =>
    assertFails(setDoc(getReferenceAs('owner', 'matches/new'), buildMatch({ players }))));

  test('does not update the match directly', () =>
    assertFails(updateDoc(getReferenceAs('owner', PATH), { state: 'validated' })));

  test('does not delete the match directly', () =>
    assertFails(deleteDoc(getReferenceAs('owner', PATH))));
});
