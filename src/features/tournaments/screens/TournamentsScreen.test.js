import { sortBySoonest } from '@rebond/functions/domain/tournaments/ordering';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildTournament } from '../../../../functions/testing/buildTournament';
import { createMemoryStorage } from '../../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { fetchShardVersions, fetchTournamentPage } from '../api/tournaments';
import { tournamentKeys } from '../hooks/tournamentKeys';
import { TournamentsScreen } from './TournamentsScreen';

jest.mock('../api/tournaments');
jest.mock('../../schedule/components/ScheduleButton', () => ({ ScheduleButton: () => null }));
jest.mock('../../tournamentEditor/hooks/useCanPublishTournaments');

const CANUTS = buildTournament({ id: 'canuts', startDate: '2027-03-06' });
const FOREZ = buildTournament({
  id: 'forez',
  name: 'Open du Forez',
  venueText: 'Halle des Verts',
  city: 'Saint-Étienne',
  type: 'tennis',
  category: 'TMC',
  lat: 45.43,
  lng: 4.39,
});
const BESANCON = buildTournament({
  id: 'besancon',
  name: 'Coupe de la Citadelle',
  city: 'Besançon',
  region: 'Bourgogne-Franche-Comté',
});

beforeEach(() => jest.setSystemTime(Date.parse('2027-03-03T12:00Z')));

function renderScreen({ tournaments = [CANUTS, FOREZ, BESANCON], ...options } = {}) {
  return renderWithProviders(<TournamentsScreen />, {
    cachedData: [[tournamentKeys.catalog, sortBySoonest(tournaments)]],
    ...options,
  }).then(() => screen.findByRole('searchbox'));
}

// FlashList recycles its cells, so their `index` gives the order on screen and the tree does not.
const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);
const getListedNames = () =>
  screen
    .queryAllByRole('button', { name: /\d\skm/ })
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
const expectListed = (...tournaments) =>
  waitFor(() => expect(getListedNames()).toEqual(tournaments.map(({ name }) => name)));
const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const typeSearch = (text) => fireEventAsync.changeText(screen.getByRole('searchbox'), text);

test('offline, it lists the tournaments of the player’s region by date', async () => {
  await renderScreen();
  await expectListed(FOREZ, CANUTS);
});

test('the first page shows while the catalog is still loading', async () => {
  fetchShardVersions.mockReturnValue(new Promise(() => {}));
  fetchTournamentPage.mockResolvedValue({ items: [CANUTS], nextCursor: null });
  await renderScreen({ isOnline: true, cachedData: [] });
  await expectListed(CANUTS);
});

test('the catalog replaces a page that fails', async () => {
  fetchTournamentPage.mockRejectedValue({ code: 'unavailable' });
  await renderScreen({ isOnline: true });
  await expectListed(FOREZ, CANUTS);
});

test('a failed catalog is reported above the page', async () => {
  fetchShardVersions.mockRejectedValue({ code: 'unavailable' });
  fetchTournamentPage.mockResolvedValue({ items: [CANUTS], nextCursor: null });
  await renderScreen({ isOnline: true, cachedData: [] });
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();
});

test('a tournament on its second day is folded under the in-progress row', async () => {
  const started = { ...FOREZ, startDate: '2027-03-02', endDate: '2027-03-03' };
  await renderScreen({ tournaments: [started, CANUTS] });
  await expectListed(CANUTS);
  await press('1 already in progress');
  await expectListed(started, CANUTS);
});

test('the nearest order puts the closest tournament first', async () => {
  await renderScreen({ player: buildPlayer({ lat: 45.78, lng: 4.84 }) });
  await press('Change the order: Soonest');
  await expectListed(CANUTS, FOREZ);
});

test.each(['st etienne', 'FOREZ op', 'saint-etiene', 'tmc'])(
  'offline, "%s" finds its tournament',
  async (text) => {
    await renderScreen();
    await typeSearch(text);
    await expectListed(FOREZ);
  },
);

test('a search that the filters hide offers to remove the filter', async () => {
  await renderScreen();
  await typeSearch('besanson');
  await screen.findByText('There is 1 without the filter “Auvergne-Rhône-Alpes”.');
  await press('Remove this filter');
  await expectListed(BESANCON);
});

test('a submitted search is offered again', async () => {
  await renderScreen();
  await typeSearch('forez');
  await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing');
  await typeSearch('');
  await press('forez');
  await expectListed(FOREZ);
});

test('the sheet counts the results before the filters apply', async () => {
  await renderScreen();
  await press('Filters');
  await press('This weekend', 'radio');
  expect(screen.getByRole('button', { name: 'Show 1 result' })).toBeOnTheScreen();
  await expectListed(FOREZ, CANUTS);
});

test('choosing tennis drops the padel categories', async () => {
  await renderScreen();
  await press('Filters');
  await press('P100', 'checkbox');
  await press('Tennis', 'radio');
  await press('Show 1 result');
  await expectListed(FOREZ);
});

test('the filters are remembered after a restart', async () => {
  const services = { storage: createMemoryStorage() };
  await renderScreen({ services });
  await press('Remove the filter Auvergne-Rhône-Alpes');
  await expectListed(BESANCON, FOREZ, CANUTS);
  await screen.unmountAsync();

  await renderScreen({ services });
  await expectListed(BESANCON, FOREZ, CANUTS);
});

test.each([
  ['Sample', { isSample: true }],
  ['Cancelled', { status: 'cancelled' }],
  ['Unverified club', { isClubUnverified: true }],
])('a card can be labelled "%s"', async (label, overrides) => {
  await renderScreen({ tournaments: [{ ...CANUTS, ...overrides }] });
  expect(await screen.findByRole('button', { name: new RegExp(`, ${label}$`) })).toBeOnTheScreen();
});
