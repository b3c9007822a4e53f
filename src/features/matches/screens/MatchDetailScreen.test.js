import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callMatchCommand } from '../api/matches';
import { buildQueueEntry, buildTestMatch, PLAYERS, renderMatch } from '../testing/renderMatch';
import { MatchDetailScreen } from './MatchDetailScreen';

jest.mock('../api/matches');
jest.mock('../../../api/firestore', () => ({
  ...jest.requireActual('../../../api/firestore'),
  createDocumentId: () => 'new-entry',
}));

const renderDetail = (match, options) => renderMatch(<MatchDetailScreen />, match, options);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  ['invited', 'leo', 'Accept'],
  ['ready', 'hugo', 'Enter the score'],
  ['in_progress', 'hugo', 'Continue the score'],
  ['pending_validation', 'hugo', 'Confirm result'],
  ['disputed', 'camille', 'Correct the score'],
  ['validated', 'hugo', 'Rematch'],
  ['cancelled', 'hugo', 'Plan it again'],
])('in state %s, %s is offered "%s"', async (state, viewerId, name) => {
  await renderDetail(buildTestMatch(state), { viewerId });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['pending_validation', 'camille', 'Confirm result'],
  ['disputed', 'hugo', 'Correct the score'],
  ['validated', 'spectator', 'Rematch'],
])('in state %s, %s is not offered "%s"', async (state, viewerId, name) => {
  await renderDetail(buildTestMatch(state), { viewerId });
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('a spectator joins the slot that they press', async () => {
  const match = buildTestMatch('invited', { players: [PLAYERS.camille], openSlotIndexes: [1, 3] });
  await renderDetail(match, { viewerId: 'spectator' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Join' })[1]);
  await screen.findByText('You are in');
  expect(callMatchCommand).toHaveBeenLastCalledWith(expect.anything(), 'joinMatch', {
    matchId: 'match',
    slotIndex: 3,
  });
});

test('a vote names the submission on screen', async () => {
  const match = buildTestMatch('pending_validation', { submissionVersion: 3 });
  await renderDetail(match, { viewerId: 'leo' });
  press('Confirm result');
  await screen.findByText('Noted. An opponent must confirm too.');
  expect(callMatchCommand).toHaveBeenLastCalledWith(expect.anything(), 'confirmResult', {
    matchId: 'match',
    submissionVersion: 3,
  });
});

test('a loss that the floor clips says so', async () => {
  const players = Object.values(PLAYERS).map((player) => ({ ...player, points: 105 }));
  const match = buildTestMatch('validated', { players });
  match.pointsResult.changes[2] = { userId: 'hugo', delta: -5, pointsAfter: 100 };
  await renderDetail(match, { viewerId: 'hugo' });
  expect(screen.getByText(/you lose 5 instead of 16/)).toBeOnTheScreen();
});

test.each([
  ['camille', 'Withdraw my request'],
  ['hugo', 'Agree'],
])('after a cancellation request by camille, %s is offered "%s"', async (viewerId, name) => {
  const match = buildTestMatch('in_progress', { cancellationRequestedBy: 'camille' });
  await renderDetail(match, { viewerId });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a dispute needs a reason', async () => {
  await renderDetail(buildTestMatch('pending_validation'), { viewerId: 'hugo' });
  press('Dispute');
  fireEvent.press(await screen.findByRole('button', { name: 'Send dispute' }));
  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('a validated result is shared as a picture', async () => {
  const { services } = await renderDetail(buildTestMatch('validated'));
  press('Share');
  fireEvent.press(await screen.findByRole('button', { name: /image|picture/ }));
  await waitFor(() => expect(services.shareSheet.shareView).toHaveBeenCalledTimes(1));
});

test.each([
  ['a deleted match', { matchId: 'match' }],
  ['a malformed link', { matchId: 'a/b' }],
])('%s is no longer available', async (_name, params) => {
  await renderDetail(null, { params });
  expect(screen.getByText('This match is no longer available')).toBeOnTheScreen();
});

describe('a conflicting entry', () => {
  const queue = [buildQueueEntry({ failureReason: 'scoreConflict' })];
  const renderConflict = async () => {
    const result = await renderDetail(buildTestMatch('in_progress'), { queue });
    await screen.findByText('Two different scores');
    return result;
  };

  test('shows both scores', async () => {
    await renderConflict();
    expect(screen.getByLabelText('Camille / Léo, 7')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Camille / Léo, 6')).not.toHaveLength(0);
  });

  test('is sent again over the version on screen', async () => {
    const { readQueue } = await renderConflict();
    press('Send my score');
    await screen.findByText('Score saved on this phone');
    expect(await readQueue()).toEqual([
      buildQueueEntry({ operationId: 'new-entry', baseVersion: 1 }),
    ]);
  });

  test('is removed when the player keeps the saved score', async () => {
    const { readQueue } = await renderConflict();
    press('Keep the saved score');
    await waitFor(async () => expect(await readQueue()).toEqual([]));
  });
});

test('a refused entry still shows after its match is gone', async () => {
  await renderDetail(null, { queue: [buildQueueEntry({ failureReason: 'notFound' })] });
  expect(await screen.findByText('Your score was not saved')).toBeOnTheScreen();
});
