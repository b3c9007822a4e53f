import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WINNING_SETS } from '../../../../functions/testing/buildMatch';
import { matchKeys } from '../hooks/matchKeys';
import { buildTestMatch, renderMatch } from '../testing/renderMatch';
import { ScoreEntryScreen } from './ScoreEntryScreen';

jest.mock('../../../api/firestore', () => ({
  ...jest.requireActual('../../../api/firestore'),
  createDocumentId: () => 'entry',
}));
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return { ...actual, useNavigation: () => ({ ...actual.useNavigation(), popTo: jest.fn() }) };
});

const renderEntry = (state, options) =>
  renderMatch(<ScoreEntryScreen />, buildTestMatch(state), options);
const press = (name) => fireEvent.press(screen.getByRole('button', { name: String(name) }));
const pressKeys = (gameCounts) => gameCounts.forEach(press);

function waitForQueue(readQueue, expectedFields) {
  return waitFor(async () => expect(await readQueue()).toMatchObject([expectedFields]));
}

test('6–5 shows "Invalid set score"', async () => {
  await renderEntry('ready');
  pressKeys([6, 5]);
  expect(screen.getByText('Invalid set score')).toBeOnTheScreen();
});

test('one set is queued as a score, not as a result', async () => {
  const { readQueue } = await renderEntry('ready');
  pressKeys([6, 3]);
  press('Save score');
  await waitForQueue(readQueue, { sets: [{ a: 6, b: 3 }], isFinal: false });
});

test('an entry keeps the version that the player started from', async () => {
  const { queryClient, readQueue } = await renderEntry('ready');
  pressKeys([6, 3]);
  const changedMatch = buildTestMatch('in_progress', { sets: [{ a: 0, b: 6 }] });
  await act(async () => queryClient.setQueryData(matchKeys.detail('match'), changedMatch));
  pressKeys([6, 4]);
  press('Submit result');
  await waitForQueue(readQueue, { sets: WINNING_SETS, baseVersion: 0, isFinal: true });
});

test('proposed sets are prefilled and not sent', async () => {
  const params = { matchId: 'match', proposedSets: WINNING_SETS };
  const { readQueue } = await renderEntry('ready', { params });
  expect(screen.getByLabelText('Games for Hugo / Inès, set 2, 4')).toBeOnTheScreen();
  expect(await readQueue()).toEqual([]);
});

test('proposed sets that are not sets are ignored', async () => {
  await renderEntry('ready', { params: { matchId: 'match', proposedSets: '6-3' } });
  expect(screen.getByLabelText('Games for Camille / Léo, set 1')).toBeOnTheScreen();
});

test('there is no keypad before the four players accept', async () => {
  await renderEntry('invited');
  expect(screen.getByText('The score cannot be entered now')).toBeOnTheScreen();
});
