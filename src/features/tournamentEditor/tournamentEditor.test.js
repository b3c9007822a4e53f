import { AppError } from '@rebond/functions/domain/AppError';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTournament } from '../../../functions/testing/buildTournament';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { MANAGED_CLUBS_KEY } from '../clubs/hooks/useManagedClubs';
import { getTournamentKey } from '../tournamentDetail/hooks/useTournamentQuery';
import { createTournament, updateTournament } from './api/publishing';
import { getPublishedKey } from './hooks/usePublishedTournaments';
import { MyTournamentsScreen } from './screens/MyTournamentsScreen';
import { TournamentEditorScreen } from './screens/TournamentEditorScreen';

jest.mock('./api/publishing');
jest.mock('../../api/firestore');

const organizer = buildPlayer({ isOrganizer: true });
const tournament = buildTournament({ startDate: '2099-03-06', organizerId: organizer.id });

function renderScreen(element, { params, player = organizer } = {}) {
  const page = { items: [tournament], nextCursor: null };
  const cachedData = [
    [MANAGED_CLUBS_KEY, []],
    [getTournamentKey(tournament.id), tournament],
    [getPublishedKey(null, 'upcoming'), { pages: [page], pageParams: [null] }],
  ];
  return renderWithProviders(element, { params, player, cachedData });
}

const renderEditor = (params, player) =>
  renderScreen(<TournamentEditorScreen />, { params, player });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openLastStep() {
  for (const title of ['When?', 'Where?', 'Registration']) {
    pressButton('Continue');
    await screen.findByText(title);
  }
}

// A refusal keeps the form on screen, where the test can still inspect it.
beforeEach(() => {
  createTournament.mockReset().mockRejectedValue(new AppError('offline'));
  updateTournament.mockReset().mockRejectedValue(new AppError('offline'));
});

test('a player without a role is offered one', async () => {
  await renderEditor({}, buildPlayer());
  expect(screen.getByRole('button', { name: 'Become an organizer' })).toBeOnTheScreen();
});

test('another organizer gets no form', async () => {
  await renderEditor(
    { tournamentId: tournament.id },
    buildPlayer({ id: 'leo', isOrganizer: true }),
  );
  expect(screen.getByText('This tournament cannot be edited')).toBeOnTheScreen();
});

test('an incomplete step shows its errors', async () => {
  await renderEditor({});
  pressButton('Continue');
  expect(await screen.findAllByText('This field is required.')).toHaveLength(3);
});

test('an edit sends only the changed fields', async () => {
  await renderEditor({ tournamentId: tournament.id });
  fireEvent.press(screen.getByRole('radio', { name: 'P500' }));
  pressButton('Save');
  await waitFor(() =>
    expect(updateTournament).toHaveBeenCalledWith(expect.anything(), {
      tournamentId: tournament.id,
      changes: { category: 'P500', level: 'advanced' },
    }),
  );
});

test('a failed save says why and keeps the text', async () => {
  await renderEditor({ tournamentId: tournament.id });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Nocturne de mars');
  pressButton('Save');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nocturne de mars')).toBeOnTheScreen();
});

test('a duplicate is published a week later', async () => {
  await renderEditor({ duplicateOfId: tournament.id });
  await openLastStep();
  pressButton('Publish');
  await screen.findByText('No connection');
  expect(createTournament.mock.calls[0][1].fields).toMatchObject({
    name: tournament.name,
    startDate: '2099-03-13',
  });
});

test('a link that is not https is refused beside its field', async () => {
  await renderEditor({ duplicateOfId: tournament.id });
  await openLastStep();
  fireEvent.changeText(screen.getByLabelText(/^Registration link/), 'http://example.com');
  pressButton('Publish');
  expect(await screen.findByText('Enter a link that starts with https://')).toBeOnTheScreen();
});

test('my tournaments offer the owner’s actions', async () => {
  await renderScreen(<MyTournamentsScreen />);
  pressButton(`Manage ${tournament.name}`);
  expect(await screen.findByRole('button', { name: 'Cancel tournament' })).toBeOnTheScreen();
});
