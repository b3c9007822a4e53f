import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor, userEvent } from '@testing-library/react-native';
import { buildClub } from '../../../../functions/testing/buildClub';
import { buildTournament } from '../../../../functions/testing/buildTournament';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { feedKeys } from '../../feed/hooks/feedKeys';
import { PostComposerScreen } from '../../feed/screens/PostComposerScreen';
import { buildPost } from '../../feed/testing/feedData';
import { playerKeys } from '../../players/hooks/playerKeys';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';
import { callClubCommand, updateClub } from '../api/clubs';
import { clubKeys } from '../hooks/clubKeys';
import { MANAGED_CLUBS_KEY } from '../hooks/useManagedClubs';
import { ClubEditorScreen } from './ClubEditorScreen';
import { ClubManagersScreen } from './ClubManagersScreen';
import { ClubPhotosScreen } from './ClubPhotosScreen';
import { ClubScreen } from './ClubScreen';
import { ClubsScreen } from './ClubsScreen';
import { OrganizerRequestScreen } from './OrganizerRequestScreen';

jest.mock('../api/clubs');
jest.mock('../../../api/firestore', () => ({
  ...jest.requireActual('../../../api/firestore'),
  createDocumentId: () => 'new',
}));

const Stack = createNativeStackNavigator();
const CLUB = { id: 'port', ...buildClub() };
const MANAGED_CLUB = { ...CLUB, managerIds: ['camille'] };

const buildPages = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });
const getButton = (name) => screen.getByRole('button', { name });

function buildPostsEntry(kind, ids) {
  const author = { authorType: 'club', authorId: CLUB.id };
  const media = kind === 'photo' && { mediaUrl: 'https://example.com/a/b', mediaType: 'photo' };
  const posts = ids.map((id) => buildPost({ id, kind, ...author, ...media }));
  return [feedKeys.authorPosts('club', CLUB.id, [kind]), buildPages(posts)];
}

function renderForClub(element, club, { cachedData = [], params, ...options } = {}) {
  return renderWithProviders(element, {
    params: { clubId: CLUB.id, ...params },
    cachedData: [[clubKeys.detail(CLUB.id), club], ...cachedData],
    ...options,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('ClubsScreen', () => {
  test('lists a managed club once, although it is also nearby', async () => {
    const player = buildPlayer({ lat: 47.66, lng: -2.76 });
    const otherClub = { id: 'golfe', ...buildClub({ name: 'Padel du Golfe' }) };
    await renderWithProviders(<ClubsScreen />, {
      player,
      cachedData: [
        [MANAGED_CLUBS_KEY, [MANAGED_CLUB]],
        [clubKeys.nearby(player), buildPages([MANAGED_CLUB, otherClub])],
      ],
    });
    expect(screen.getAllByRole('button', { name: /^Padel du/ })).toHaveLength(2);
  });
});

describe('ClubScreen', () => {
  test('opens on the announcements', async () => {
    const cachedData = [buildPostsEntry('announcement', ['Open on Sunday'])];
    await renderForClub(<ClubScreen />, CLUB, { cachedData });
    expect(screen.getByText('Open on Sunday')).toBeOnTheScreen();
  });

  test('shows the photos in their tab', async () => {
    await renderForClub(<ClubScreen />, CLUB, {
      cachedData: [buildPostsEntry('photo', ['Final'])],
    });
    await userEvent.press(screen.getByRole('tab', { name: 'Photos' }));
    expect(await screen.findByRole('button', { name: 'Final' })).toBeOnTheScreen();
  });

  test.each([
    ['Open du Port', [buildTournament({ name: 'Open du Port', clubId: CLUB.id })]],
    ['No upcoming tournaments', []],
  ])('shows "%s" in the tournaments tab', async (expectedText, tournaments) => {
    await renderForClub(<ClubScreen />, CLUB, {
      cachedData: [[tournamentKeys.club(CLUB.id), buildPages(tournaments)]],
    });
    await userEvent.press(screen.getByRole('tab', { name: 'Tournaments' }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a manager publishes as the club, with the kind of the open tab', async () => {
    const { accountStorage } = await renderForClub(
      <Stack.Navigator>
        <Stack.Screen name="Club" component={ClubScreen} initialParams={{ clubId: CLUB.id }} />
        <Stack.Screen name="PostComposer" component={PostComposerScreen} />
      </Stack.Navigator>,
      MANAGED_CLUB,
    );
    await userEvent.press(screen.getByRole('tab', { name: 'News' }));
    await userEvent.press(getButton('Publish'));
    await userEvent.paste(await screen.findByLabelText('Caption'), 'Two new courts');
    await userEvent.press(getButton('Publish'));
    await screen.findByText('Waiting for a connection');
    expect(await accountStorage.read('postDrafts')).toMatchObject([
      { authorType: 'club', authorId: CLUB.id, kind: 'news', caption: 'Two new courts' },
    ]);
  });

  test('opens directions to the pin', async () => {
    const { services } = await renderForClub(<ClubScreen />, CLUB);
    await userEvent.press(getButton('Directions'));
    await waitFor(() =>
      expect(services.externalLinks.openDirections).toHaveBeenCalledWith({
        lat: 47.65,
        lng: -2.76,
      }),
    );
  });

  test('labels an unverified club', async () => {
    await renderForClub(<ClubScreen />, CLUB);
    expect(screen.getByText('Unverified')).toBeOnTheScreen();
  });

  test.each([
    ['a visitor', CLUB, ['Follow']],
    ['a manager', MANAGED_CLUB, ['Publish']],
    ['the visitor of an archived club', { ...CLUB, isArchived: true }, []],
  ])('offers %s the right action', async (_role, club, expectedNames) => {
    await renderForClub(<ClubScreen />, club);
    const names = ['Follow', 'Publish'].filter((name) => screen.queryByRole('button', { name }));
    expect(names).toEqual(expectedNames);
  });

  test('says when the club does not exist', async () => {
    await renderForClub(<ClubScreen />, null);
    expect(screen.getByText('Club not found')).toBeOnTheScreen();
  });
});

test('ClubPhotosScreen opens on the pressed photo', async () => {
  await renderForClub(<ClubPhotosScreen />, CLUB, {
    params: { postId: 'Final' },
    cachedData: [buildPostsEntry('photo', ['Opening', 'Final'])],
  });
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

describe('ClubEditorScreen', () => {
  test('requires a name, an address and a pin', async () => {
    await renderWithProviders(<ClubEditorScreen />);
    await userEvent.press(getButton('Create the club'));
    expect(await screen.findAllByText('This field is required.')).toHaveLength(3);
  });

  test('writes only the changed fields, and keeps the form when that fails', async () => {
    updateClub.mockRejectedValueOnce({ reason: 'offline' });
    await renderForClub(<ClubEditorScreen />, MANAGED_CLUB);
    await userEvent.press(getButton('Add a court'));
    await userEvent.press(getButton('Save'));
    await screen.findByText('No connection');
    expect(updateClub).toHaveBeenCalledWith(expect.anything(), CLUB.id, { courts: 5 });
    expect(screen.getByText('5')).toBeOnTheScreen();
  });

  test('offers no logo without a media store', async () => {
    await renderForClub(<ClubEditorScreen />, MANAGED_CLUB);
    expect(screen.queryByText('Logo')).toBeNull();
  });

  test('is closed to a non-manager', async () => {
    await renderForClub(<ClubEditorScreen />, CLUB);
    expect(screen.getByText('For managers only')).toBeOnTheScreen();
  });
});

describe('ClubManagersScreen', () => {
  test('does not let the last manager leave', async () => {
    await renderForClub(<ClubManagersScreen />, MANAGED_CLUB);
    expect(screen.queryByRole('button', { name: 'Leave this role' })).toBeNull();
  });

  test('removes another manager after a confirmation', async () => {
    const club = { ...CLUB, managerIds: ['camille', 'leo'] };
    const leo = buildPlayer({ id: 'leo', displayName: 'Léo Bernard' });
    await renderForClub(<ClubManagersScreen />, club, {
      cachedData: [[playerKeys.detail('leo'), leo]],
    });
    await userEvent.press(getButton('Remove Léo Bernard'));
    await screen.findByText('Remove Léo Bernard?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
    await screen.findByText('Manager removed');
    expect(callClubCommand).toHaveBeenCalledWith(expect.anything(), 'removeManager', {
      clubId: CLUB.id,
      userId: 'leo',
    });
  });
});

describe('OrganizerRequestScreen', () => {
  const request = { organization: 'League', message: 'Monthly P100s', createdAt: 0 };

  test.each([
    ['Publish your own tournaments', null, false],
    ['Request under review', { ...request, status: 'pending' }, false],
    ['Your request was declined', { ...request, status: 'declined' }, false],
    ['You are an organizer', null, true],
  ])('shows "%s"', async (expectedText, storedRequest, isOrganizer) => {
    await renderWithProviders(<OrganizerRequestScreen />, {
      player: buildPlayer({ isOrganizer }),
      cachedData: [[clubKeys.organizerRequest, storedRequest]],
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the typed request when the connection is lost', async () => {
    callClubCommand.mockRejectedValueOnce({ reason: 'offline' });
    await renderWithProviders(<OrganizerRequestScreen />, {
      cachedData: [[clubKeys.organizerRequest, null]],
    });
    await userEvent.paste(screen.getByLabelText('Who do you organize for?'), request.organization);
    await userEvent.paste(screen.getByLabelText('Your tournaments'), request.message);
    await userEvent.press(getButton('Send my request'));
    await screen.findByText('No connection');
    expect(screen.getByDisplayValue(request.message)).toBeOnTheScreen();
  });
});
