import { createEntry } from '@rebond/functions/domain/schedule/entries';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildTournament } from '../../../../functions/testing/buildTournament';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { SCHEDULE_KEY } from '../../schedule/hooks/useSchedule';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';
import { getTournamentKey } from '../hooks/useTournamentQuery';
import { TournamentDetailScreen } from './TournamentDetailScreen';

const FRIDAY = '2099-03-06';

function renderScreen(tournamentId, cachedData) {
  return renderWithProviders(<TournamentDetailScreen />, { params: { tournamentId }, cachedData });
}

function renderDetail(overrides) {
  const tournament = buildTournament({ startDate: FRIDAY, ...overrides });
  return renderScreen(tournament.id, [[getTournamentKey(tournament.id), tournament]]);
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

test('the reminder is one day before by default', async () => {
  await renderDetail();
  expect(screen.getByRole('tab', { name: '1 day before' })).toBeSelected();
});

test('a scheduled tournament says so under its name', async () => {
  const tournament = buildTournament({ startDate: FRIDAY });
  const entry = createEntry({ userId: 'camille', tournament, reminder: 'off', currentTime: 0 });
  await renderScreen(tournament.id, [
    [getTournamentKey(tournament.id), tournament],
    [SCHEDULE_KEY, [entry]],
  ]);
  expect(screen.getByText(/In your schedule$/)).toBeOnTheScreen();
});

test('a time in another zone is shown as written, and marked as local', async () => {
  await renderDetail({ region: 'Martinique', startTime: '21:00' });
  expect(screen.getByText('Friday 6 March, from 21:00')).toBeOnTheScreen();
  expect(screen.getByText('Local time (Martinique)')).toBeOnTheScreen();
});

test.each([
  [{ startTime: null }, /^Start time not confirmed/],
  [{ isSample: true }, /^Sample listing/],
  [{ isClubUnverified: true }, 'Unverified club'],
])('%j is labelled', async (overrides, expectedText) => {
  await renderDetail(overrides);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ status: 'cancelled' }, /is cancelled/],
  [{ startDate: '2020-03-06' }, /has ended/],
])('%j cannot be added to the schedule', async (overrides, expectedText) => {
  await renderDetail(overrides);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to schedule' })).toBeNull();
});

test('the registration button names the host that it opens', async () => {
  const registrationUrl = 'https://club.example@www.example.com/form';
  const { services } = await renderDetail({ registrationUrl });
  await pressButton('Register on example.com');
  await waitFor(() => expect(services.externalLinks.openUrl).toHaveBeenCalledWith(registrationUrl));
});

test.each(['Directions', 'Open the venue in Maps'])('"%s" leads to the venue', async (name) => {
  const { services } = await renderDetail({ lat: 45.7, lng: 4.8 });
  await pressButton(name);
  await waitFor(() =>
    expect(services.externalLinks.openDirections).toHaveBeenCalledWith({ lat: 45.7, lng: 4.8 }),
  );
});

test('sharing includes the link', async () => {
  const { services } = await renderDetail();
  await pressButton('Share');
  await waitFor(() =>
    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('rebond://tournaments/tournament-1'),
    ),
  );
});

test('adding it offline says that there is no connection', async () => {
  await renderDetail();
  await pressButton('Add to schedule');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('offline, a tournament that was never opened comes from the catalog', async () => {
  const { registrationInfo, registrationUrl, organizerId, ...entry } = buildTournament({
    startDate: FRIDAY,
  });
  await renderScreen(entry.id, [[tournamentKeys.catalog, [entry]]]);
  expect(screen.getByText(entry.name)).toBeOnTheScreen();
});

test.each([undefined, 'a/b', 'removed'])('the id %s is not found', async (tournamentId) => {
  await renderScreen(tournamentId, [[getTournamentKey('removed'), null]]);
  expect(screen.getByText('Tournament not found')).toBeOnTheScreen();
});
