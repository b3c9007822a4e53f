import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { signOutOfFirebase } from '../auth/api/session';
import { MatchEditorScreen } from '../matches/screens/MatchEditorScreen';
import { updateUser } from '../players/api/players';
import { playerKeys } from '../players/hooks/playerKeys';
import { profileKeys } from './hooks/profileKeys';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { FollowsScreen } from './screens/FollowsScreen';
import { PartnersScreen } from './screens/PartnersScreen';
import { PlayerScreen } from './screens/PlayerScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

jest.mock('../auth/api/session');
jest.mock('../players/api/players');
jest.mock('../../api/firestore');

const Stack = createNativeStackNavigator();
const LEO = buildPlayer({ id: 'leo', displayName: 'Léo Bernard', points: 1043, isRanked: true });
const POSITION = { lat: 45.76, lng: 4.84 };

const toPages = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

function render(element, { hiddenUserIds = [], cachedData = [], ...options } = {}) {
  return renderWithProviders(element, {
    cachedData: [
      [playerKeys.relations, { ...EMPTY_RELATIONS, hiddenUserIds }],
      [playerKeys.detail('leo'), LEO],
      [playerKeys.detail('deleted'), { id: 'deleted', deletedAt: 1 }],
      [playerKeys.detail('suspended'), buildPlayer({ id: 'suspended', suspendedAt: 1 })],
      ...cachedData,
    ],
    ...options,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('profile', () => {
  test('my own offers Edit and not Follow', async () => {
    await render(<ProfileScreen />);
    expect(screen.getByRole('button', { name: 'Edit profile' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
  });

  test('sharing sends the deep link of the player', async () => {
    const { services } = await render(<PlayerScreen />, { params: { userId: 'leo' } });
    await pressButton('Share profile');
    await waitFor(() =>
      expect(services.shareSheet.shareText).toHaveBeenCalledWith(
        'Léo Bernard plays padel on Rebond: rebond://players/leo',
      ),
    );
  });

  test.each([
    ['deleted', 'Profile not found'],
    ['not/an/id', 'Profile not found'],
    [undefined, 'Profile not found'],
    ['suspended', 'Profile unavailable'],
  ])('the player %s reads "%s"', async (userId, expectedTitle) => {
    await render(<PlayerScreen />, { params: { userId } });
    expect(screen.getByText(expectedTitle)).toBeTruthy();
  });

  test('a blocked player reads like a suspended one', async () => {
    await render(<PlayerScreen />, { params: { userId: 'leo' }, hiddenUserIds: ['leo'] });
    expect(screen.getByText('Profile unavailable')).toBeTruthy();
  });

  test('followers leave out deleted and suspended players', async () => {
    const followers = ['leo', 'deleted', 'suspended'].map((id) => ({ id, type: 'user' }));
    await render(<FollowsScreen />, {
      params: { userId: 'camille' },
      cachedData: [[profileKeys.follows('camille', 'followers'), toPages(followers)]],
    });
    expect(screen.getAllByRole('button', { name: /Level/ })).toHaveLength(1);
  });
});

describe('partners', () => {
  function renderPartners(partners, origin, options) {
    const player = buildPlayer(origin ?? {});
    const search = { minLevel: 3.5, maxLevel: 4.5, side: null, region: player.region, origin };
    const navigator = (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Partners" component={PartnersScreen} />
        <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
      </Stack.Navigator>
    );
    return render(navigator, {
      player,
      cachedData: [[profileKeys.partners(search), toPages(partners)]],
      ...options,
    });
  }

  test.each([
    [0, '< 2 km · 1,043 pts'],
    [7.4, 'about 7 km · 1,043 pts'],
  ])('a distance of %d km is shown as approximate', async (distanceKm, expectedText) => {
    await renderPartners([{ ...LEO, distanceKm }], POSITION);
    expect(screen.getByText(expectedText)).toBeTruthy();
  });

  test('Invite opens the match editor with the player in a slot', async () => {
    await renderPartners([LEO], POSITION);
    await pressButton('Invite Léo Bernard to a match');
    expect(await screen.findByText('New match')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Léo/ })).toBeOnTheScreen();
  });

  test('an empty list offers every level', async () => {
    await renderPartners([], POSITION);
    await pressButton('Show all levels');
    expect(await screen.findByRole('button', { name: 'Level 1.0–7.0' })).toBeTruthy();
  });

  test('the location prompt stores a rounded position', async () => {
    await renderPartners([LEO], null);
    await pressButton('Share my location');
    await screen.findByText('Location updated');
    expect(updateUser.mock.calls[0][2]).toMatchObject(POSITION);
  });

  test('a refused location leads to the settings of the phone', async () => {
    const location = { requestPermission: async () => false };
    const { services } = await renderPartners([LEO], null, { services: { location } });
    await pressButton('Share my location');
    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    await waitFor(() => expect(services.externalLinks.openSettings).toHaveBeenCalled());
  });
});

describe('editing', () => {
  test('there is no photo control without a media store', async () => {
    await render(<EditProfileScreen />);
    expect(screen.getByLabelText('Display name')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  test('a one-letter name is refused and nothing is saved', async () => {
    await render(<EditProfileScreen />);
    await fireEventAsync.changeText(screen.getByLabelText('Display name'), 'A');
    await pressButton('Save');
    expect(await screen.findByText('Use at least 2 characters.')).toBeTruthy();
    expect(updateUser).not.toHaveBeenCalled();
  });

  test('a failed save is reported and keeps the typed name', async () => {
    updateUser.mockRejectedValueOnce({ reason: 'offline' });
    await render(<EditProfileScreen />);
    await fireEventAsync.changeText(screen.getByLabelText('Display name'), 'Camille Roux');
    await pressButton('Save');
    expect(await screen.findByText('No connection')).toBeTruthy();
    expect(screen.getByDisplayValue('Camille Roux')).toBeTruthy();
  });
});

describe('settings', () => {
  test('choosing an appearance stores it', async () => {
    const { preferences } = await render(<SettingsScreen />);
    await pressButton(/^Appearance/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    expect(preferences.updatePreferences).toHaveBeenCalledWith({ appearance: 'dark' });
  });

  test.each([
    [false, 'Become an organizer'],
    [true, 'My tournaments'],
  ])('isOrganizer=%s links to "%s"', async (isOrganizer, name) => {
    await render(<SettingsScreen />, { player: buildPlayer({ isOrganizer }) });
    expect(screen.getByRole('button', { name })).toBeTruthy();
  });

  test('sign-out completes when the push service never answers', async () => {
    const pushService = { register: () => new Promise(() => {}) };
    await render(<SettingsScreen />, { services: { pushService } });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await waitFor(() => expect(signOutOfFirebase).toHaveBeenCalled(), { timeout: 20_000 });
  });
});
