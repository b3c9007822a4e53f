import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppError } from '@rebond/functions/domain/AppError';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button, Text } from '../../../components';
import { playerKeys } from '../../players/hooks/playerKeys';
import { callMatchCommand } from '../api/matches';
import { matchKeys } from '../hooks/matchKeys';
import { buildTestMatch, PLAYERS, renderMatch } from '../testing/renderMatch';
import { MatchEditorScreen } from './MatchEditorScreen';

jest.mock('../api/matches');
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

test('an invitee starts across the net with isOpponent', async () => {
  await renderEditor(null, { params: { inviteeId: 'hugo', isOpponent: true } });
  expect(getButton('Slot 3, Hugo Petit')).toBeOnTheScreen();
});

test('a match starts in the past with isPlayed', async () => {
  await renderEditor(null, { params: { isPlayed: true } });
  expect(screen.getByRole('tab', { name: 'Already played' })).toBeSelected();
});

test('the win probability shows once each team has a player', async () => {
  const cachedData = [
    cacheRelations({ followedUserIds: ['hugo'] }),
    [playerKeys.detail('hugo'), { ...PLAYERS.hugo, points: 1200 }],
  ];
  await renderEditor(null, { params: {}, cachedData });
  fireEvent.press(getButton('Slot 3, Add'));
  fireEvent.press(await screen.findByRole('button', { name: /^Hugo Petit/ }));
  expect(screen.getByText('24% chance')).toBeOnTheScreen();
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

describe('a player who joins', () => {
  const players = [PLAYERS.camille];
  const openMatch = buildTestMatch('invited', { players, openSlotIndexes: [1] });
  const joinedMatch = buildTestMatch('invited', { players: [...players, PLAYERS.leo] });
  const receiveJoinedMatch = (queryClient) =>
    act(async () => queryClient.setQueryData(matchKeys.detail('match'), joinedMatch));

  test('during an edit appears on the court', async () => {
    const { queryClient } = await renderEditor(openMatch);
    await receiveJoinedMatch(queryClient);
    expect(await screen.findByRole('button', { name: 'Slot 2, Léo Bernard' })).toBeOnTheScreen();
  });

  test('during a save is on the court when the save is refused', async () => {
    let rejectSave;
    callMatchCommand.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectSave = reject)));
    const { queryClient } = await renderEditor(openMatch);
    fireEvent.press(getButton('Save'));
    await waitFor(() => expect(callMatchCommand).toHaveBeenCalled());
    await receiveJoinedMatch(queryClient);
    await screen.findByText('The teams have just changed');
    await act(async () => rejectSave(new AppError('lineupChanged', 'Slots changed')));
    await screen.findByText(/Check them and save again/);
    expect(getButton('Slot 2, Léo Bernard')).toBeOnTheScreen();
  });
});

describe('closing the editor', () => {
  const Stack = createNativeStackNavigator();
  const StartScreen = ({ navigation }) => (
    <Button label="Open the editor" onPress={() => navigation.push('MatchEditor')} />
  );

  async function openEditor() {
    await renderMatch(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
        <Stack.Screen name="MatchDetail">{() => <Text>Match detail</Text>}</Stack.Screen>
      </Stack.Navigator>,
      null,
      { params: {} },
    );
    fireEvent.press(getButton('Open the editor'));
    await screen.findByText('New match');
  }

  async function enterVenue() {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Venue'), 'Padel du Port'));
  }

  test('asks nothing before a change', async () => {
    await openEditor();
    fireEvent.press(getButton('Close'));
    expect(await screen.findByRole('button', { name: 'Open the editor' })).toBeOnTheScreen();
  });

  test('keeps the typed venue when the player declines to discard it', async () => {
    await openEditor();
    await enterVenue();
    fireEvent.press(getButton('Close'));
    fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
    expect(await screen.findByDisplayValue('Padel du Port')).toBeOnTheScreen();
  });

  test('asks nothing after a save', async () => {
    await openEditor();
    await enterVenue();
    fireEvent.press(getButton('Save draft'));
    expect(await screen.findByText('Match detail')).toBeOnTheScreen();
  });
});

test('only the creator gets the form', async () => {
  await renderEditor(buildTestMatch('ready'), { viewerId: 'leo' });
  expect(screen.getByText('This match cannot be edited')).toBeOnTheScreen();
});
