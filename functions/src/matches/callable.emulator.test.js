import { WINNING_SETS } from '../../testing/buildMatch.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createMatchScenario } from '../../testing/createMatchScenario.js';
import { readDocument } from '../../testing/emulator.js';
import { createMatch } from '../../testing/matches.js';
import { createPlayers } from '../../testing/players.js';

const createTwoClients = () => Promise.all([createSignedInPlayer(), createSignedInPlayer()]);

test('a set of 6–5 is refused and saves nothing', async () => {
  const client = await createSignedInPlayer();
  const match = await createMatch({ players: [client, ...(await createPlayers(3))] });
  const entry = { operationId: 'entry', baseVersion: 0, sets: [{ a: 6, b: 5 }], isFinal: false };

  await expect(
    client.call('matches', 'enterScore', { matchId: match.id, ...entry }),
  ).toBeRefusedWith('invalidSetScore');
  expect(await readDocument(`matches/${match.id}`)).toEqual(match);
});

test('two confirmations at once move the points once', async () => {
  const opponents = await createTwoClients();
  const players = [...(await createPlayers(2)), ...opponents];
  const match = await createMatch({ players, state: 'pending_validation' });
  const vote = { matchId: match.id, submissionVersion: 1 };

  await Promise.all(opponents.map((client) => client.call('matches', 'confirmResult', vote)));
  const users = await Promise.all(players.map(({ id }) => readDocument(`users/${id}`)));
  expect(users.map((user) => user.points)).toEqual([1016, 1016, 984, 984]);
});

test('two players joining the last slot leave one in it', async () => {
  const [clients, players] = await Promise.all([createTwoClients(), createPlayers(3)]);
  const match = await createMatch({ players, state: 'invited', openSlotIndexes: [3] });
  const input = { matchId: match.id, slotIndex: 3 };

  const outcomes = await Promise.all(
    clients.map((client) =>
      client.call('matches', 'joinMatch', input).then(
        () => client.id,
        (error) => error.details.reason,
      ),
    ),
  );
  const { teamB } = await readDocument(`matches/${match.id}`);
  expect(new Set(outcomes)).toEqual(new Set([teamB[1], 'slotTaken']));
});

describe('a non-participant', () => {
  const entry = { operationId: 'entry', baseVersion: 0, sets: WINNING_SETS, isFinal: true };
  const slots = ['', '', '', ''];
  const details = {
    scheduledAt: 0,
    venueText: 'Elsewhere',
    clubId: null,
    goldenPoint: false,
    openSlotIndexes: [],
    slots,
  };

  test.each([
    ['updateMatch', 'invited', { details, baseSlots: slots }],
    ['acceptInvitation', 'invited', {}],
    ['declineInvitation', 'invited', {}],
    ['deleteMatch', 'invited', {}],
    ['leaveMatch', 'ready', {}],
    ['cancelMatch', 'ready', {}],
    ['enterScore', 'ready', entry],
    ['enterScore', 'pending_validation', entry],
    ['requestCancellation', 'in_progress', {}],
    ['dismissCancellation', 'in_progress', {}],
    ['confirmResult', 'pending_validation', { submissionVersion: 1 }],
    ['disputeResult', 'pending_validation', { submissionVersion: 1, reason: 'Wrong' }],
  ])('cannot %s when the match is %s', async (command, state, input) => {
    const { call, stranger } = await createMatchScenario(state);
    await expect(call(stranger, command, input)).toBeRefusedWith('forbidden');
  });
});
