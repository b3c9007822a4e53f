import { act, fireEvent, screen } from '@testing-library/react-native';
import { playerKeys } from '../../players/hooks/playerKeys';
import { matchKeys } from '../hooks/matchKeys';
import { buildTestMatch, PLAYERS, renderMatch } from '../testing/renderMatch';
import { MatchEditorScreen } from './MatchEditorScreen';

jest.mock('../../../api/firestore', () => ({
  ...jest.requireActual('../../../api/firestore'),
  createDocumentId: () => 'new-match',
}));

const renderEditor = (match, options) => renderMatch(<MatchEditorScreen />, match, options);
const getButton = (name) => screen.getByRole('button', { name });

function cacheRelations(relations) {
  return [playerKeys.relations, { followedUserIds: [], hiddenUserIds: [], ...relations }];
}

test('an invitee starts as the partner', async () => {
  await renderEditor(null, { params: { inviteeId: 'hugo' } });
  expect(getButton('Slot 2, Hugo Petit')).toBeOnTheScreen();
});

test('the win probability shows once each team has a player', async () => {
  const cachedData = [
    cacheRelations({ followedUserIds: ['hugo'] }),
    [playerKeys.detail('hugo'), { ...PLAYERS.hugo, points: 1200 }],
  ];
  await renderEditor(null, { params: {}, cachedData });
  fireEvent.press(getButton('Slot 3, Add'));
  fireEvent.press(await screen.findByRole('button', { name: /^Hugo Petit/ }));
  expect(screen.getByText('24%')).toBeOnTheScreen();
});

test('a match needs a venue', async () => {
  await renderEditor(null, { params: {} });
  fireEvent.press(getButton('Save draft'));
  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('a rematch keeps the teams, with the player first', async () => {
  await renderEditor(buildTestMatch('validated'), {
    viewerId: 'ines',
    params: { rematchOfId: 'match' },
  });
  expect(getButton('Slot 2, Hugo Petit')).toBeOnTheScreen();
});

test('a rematch leaves out a blocked player', async () => {
  const cachedData = [cacheRelations({ hiddenUserIds: ['hugo'] })];
  await renderEditor(buildTestMatch('validated'), { params: { rematchOfId: 'match' }, cachedData });
  expect(getButton('Slot 3, Add')).toBeOnTheScreen();
});

test('a player who joins during an edit appears on the court', async () => {
  const players = [PLAYERS.camille];
  const openMatch = buildTestMatch('invited', { players, openSlotIndexes: [1] });
  const { queryClient } = await renderEditor(openMatch);
  const joinedMatch = buildTestMatch('invited', { players: [...players, PLAYERS.leo] });
  await act(async () => queryClient.setQueryData(matchKeys.detail('match'), joinedMatch));
  expect(await screen.findByRole('button', { name: 'Slot 2, Léo Bernard' })).toBeOnTheScreen();
});

test('only the creator gets the form', async () => {
  await renderEditor(buildTestMatch('ready'), { viewerId: 'leo' });
  expect(screen.getByText('This match cannot be edited')).toBeOnTheScreen();
});
