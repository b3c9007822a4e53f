import { getSlots } from '../../domain/matches/lineup.js';
import { WINNING_SETS } from '../../testing/buildMatch.js';
import { createSignedInPlayer } from '../../testing/clients.js';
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
  let stranger;
  let players;

  beforeAll(async () => {
    [stranger, players] = await Promise.all([createSignedInPlayer(), createPlayers(4)]);
  });

  const entry = { operationId: 'entry', baseVersion: 0, sets: WINNING_SETS, isFinal: true };

  test.each([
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
    const match = await createMatch({ players, state });
    await expect(
      stranger.call('matches', command, { matchId: match.id, ...input }),
    ).toBeRefusedWith('forbidden');
  });

  test('cannot edit a match', async () => {
    const match = await createMatch({ players });
    const { scheduledAt, venueText, clubId, goldenPoint, openSlotIndexes } = match;
    const slots = [stranger.id, '', '', ''];
    const details = { scheduledAt, venueText, clubId, goldenPoint, openSlotIndexes, slots };
    const input = { matchId: match.id, baseSlots: getSlots(match), details };
    await expect(stranger.call('matches', 'updateMatch', input)).toBeRefusedWith('forbidden');
  });
});
