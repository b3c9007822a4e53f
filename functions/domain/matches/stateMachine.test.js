import fc from 'fast-check';
import { buildMatch, WINNING_SETS } from '../../testing/buildMatch.js';
import { getInviteStatus, getSlots } from './lineup.js';
import { getAllowedActions, getPendingQuestion } from './stateMachine.js';
import * as transitions from './transitions.js';

const PLAYER_IDS = ['creator', 'partner', 'opponent', 'otherOpponent'];
const players = PLAYER_IDS.map((id) => ({ id, points: 1000, region: 'Bretagne', level: 4 }));
const SCORE_ACTIONS = ['saveScore', 'submitResult'];

describe('getAllowedActions', () => {
  test.each([
    ['invited', 'creator', ['edit', 'cancel', 'delete']],
    ['invited', 'partner', ['accept', 'decline']],
    ['ready', 'creator', [...SCORE_ACTIONS, 'edit', 'cancel']],
    ['ready', 'opponent', [...SCORE_ACTIONS, 'leave']],
    ['in_progress', 'creator', [...SCORE_ACTIONS, 'requestCancellation']],
    ['in_progress', 'opponent', [...SCORE_ACTIONS, 'requestCancellation']],
    ['pending_validation', 'creator', ['requestCancellation']],
    ['pending_validation', 'partner', ['vote', 'requestCancellation']],
    ['pending_validation', 'opponent', ['vote', 'requestCancellation']],
    ['disputed', 'creator', ['submitResult', 'requestCancellation']],
    ['disputed', 'opponent', ['requestCancellation']],
    ['validated', 'creator', []],
    ['cancelled', 'creator', []],
  ])('in state %s, the %s can %j', (state, userId, expectedActions) => {
    expect(getAllowedActions(buildMatch({ players, state }), userId)).toEqual(expectedActions);
  });

  test('a stranger can only join an open match', () => {
    const match = buildMatch({ players: [players[0]], state: 'invited', openSlotIndexes: [2] });
    expect(getAllowedActions(match, 'stranger')).toEqual(['join']);
  });

  test.each([
    ['opponent', ['dismissCancellation']],
    ['otherOpponent', []],
    ['partner', ['dismissCancellation', 'cancel']],
  ])('after a cancellation request by the opponent, the %s gains %j', (userId, expectedActions) => {
    const match = buildMatch({
      players,
      state: 'in_progress',
      cancellationRequestedBy: 'opponent',
    });
    expect(getAllowedActions(match, userId)).toEqual([...SCORE_ACTIONS, ...expectedActions]);
  });
});

describe('getPendingQuestion', () => {
  test.each([
    ['invited', 'partner', 'invitation'],
    ['invited', 'creator', null],
    ['ready', 'creator', null],
    ['pending_validation', 'opponent', 'result'],
    ['pending_validation', 'partner', null],
    ['disputed', 'creator', 'dispute'],
    ['disputed', 'opponent', null],
  ])('in state %s, the %s is asked: %s', (state, userId, expectedQuestion) => {
    expect(getPendingQuestion(buildMatch({ players, state }), userId)).toBe(expectedQuestion);
  });
});

describe('after any sequence of allowed actions', () => {
  const USER_IDS = [...PLAYER_IDS, 'stranger'];
  const entry = { sets: WINNING_SETS, operationId: 'entry', currentTime: 0 };
  const STEPS = {
    accept: transitions.acceptInvitation,
    decline: transitions.declineInvitation,
    leave: transitions.removePlayer,
    join: (match, userId) => transitions.joinMatch(match, userId, match.openSlotIndexes[0]),
    edit(match) {
      const slots = getSlots(match);
      const openSlotIndexes = slots.flatMap((id, index) => (id ? [] : [index]));
      return transitions.editMatch(match, { slots, openSlotIndexes });
    },
    saveScore: (match) => transitions.saveScore(match, entry),
    submitResult: (match, userId) => transitions.submitResult(match, { ...entry, userId }),
    vote: (match, userId) =>
      transitions.recordVote(match, { userId, vote: 'dispute', reason: 'No', at: 0 }),
    requestCancellation: (match, userId) => ({ ...match, cancellationRequestedBy: userId }),
    cancel: (match) => (match.cancellationRequestedBy ? transitions.cancelMatch(match) : match),
  };

  /** Each choice picks one of the moves that the state machine allows. */
  function applyChoice(match, choice) {
    const moves = USER_IDS.flatMap((userId) =>
      getAllowedActions(match, userId)
        .filter((action) => action in STEPS)
        .map((action) => () => STEPS[action](match, userId)),
    );
    return moves.length === 0 ? match : moves[choice % moves.length]();
  }

  function assertInvariant(isSatisfied) {
    const initialMatch = buildMatch({ players, state: 'invited', wasBroadcast: true });
    const property = fc.property(fc.array(fc.nat(), { maxLength: 40, size: 'max' }), (choices) =>
      isSatisfied(choices.reduce(applyChoice, initialMatch)),
    );
    expect(fc.check(property, { seed: 1, numRuns: 2000 }).counterexample).toBeNull();
  }

  test('a match has a score only if four players accepted', () => {
    const hasAccepted = (match, id) => getInviteStatus(match, id) === 'accepted';
    assertInvariant(
      (match) => match.sets.length === 0 || getSlots(match).every((id) => hasAccepted(match, id)),
    );
  });

  test('a player holds one slot at most', () => {
    assertInvariant(({ playerIds }) => new Set(playerIds).size === playerIds.length);
  });

  test('a public match holds no dispute reason', () => {
    assertInvariant((match) => !match.isPublic || !match.validations.some(({ reason }) => reason));
  });
});
