import { AppError } from '@rebond/functions/domain/AppError';
import { getEditableFields } from '@rebond/functions/domain/tournamentEditor/publishing';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildTournament } from '../../../functions/testing/buildTournament';
import { createDocumentId } from '../../api/firestore';
import { createScopedStorage } from '../../api/scopedStorage';
import { createMemoryStorage } from '../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { MANAGED_CLUBS_KEY } from '../clubs/hooks/useManagedClubs';
import { fetchTournament } from '../tournamentDetail/api/tournament';
import { getTournamentKey } from '../tournamentDetail/hooks/useTournamentQuery';
import { storePublication } from './api/pendingPublication';
import { createTournament, updateTournament } from './api/publishing';
import { getPublishedKey } from './hooks/usePublishedTournaments';
import { MyTournamentsScreen } from './screens/MyTournamentsScreen';
import { TournamentEditorScreen } from './screens/TournamentEditorScreen';

jest.mock('./api/publishing');
jest.mock('../../api/firestore');
jest.mock('../tournamentDetail/api/tournament');

const organizer = buildPlayer({ isOrganizer: true });
const tournament = buildTournament({ startDate: '2099-03-06', organizerId: organizer.id });

function renderScreen(element, { player = organizer, ...options } = {}) {
  const page = { items: [tournament], nextCursor: null };
  const cachedData = [
    [MANAGED_CLUBS_KEY, []],
    [getTournamentKey(tournament.id), tournament],
    [getPublishedKey(null, 'upcoming'), { pages: [page], pageParams: [null] }],
  ];
  return renderWithProviders(element, { player, cachedData, ...options });
}

const renderEditor = (params, player) =>
  renderScreen(<TournamentEditorScreen />, { params, player });
const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

async function openLastStep() {
  for (const title of ['When?', 'Where?', 'Registration']) {
    await pressButton('Continue');
    await screen.findByText(title);
  }
}

// A refusal keeps the form on screen, where the test can still inspect it.
beforeEach(() => {
  createDocumentId.mockReturnValue('newId');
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
  await screen.findByText('The tournament');
  await pressButton('Continue');
  expect(await screen.findAllByText('This field is required.')).toHaveLength(3);
});

test('the first invalid field is named beside the button', async () => {
  await renderEditor({});
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Open de mars');
  await pressButton('Continue');
  expect(await screen.findByText('Check the field “Category”.')).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  await renderEditor({ tournamentId: tournament.id });
  await fireEventAsync.press(screen.getByRole('radio', { name: 'P500' }));
  await pressButton('Save');
  await waitFor(() =>
    expect(updateTournament).toHaveBeenCalledWith(expect.anything(), {
      tournamentId: tournament.id,
      changes: { category: 'P500', level: 'advanced' },
    }),
  );
});

test('a field reverted after a failed save is sent again', async () => {
  await renderEditor({ tournamentId: tournament.id });
  for (const name of ['Nocturne de mars', tournament.name]) {
    await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save');
    await screen.findByText('No connection');
  }
  await waitFor(() =>
    expect(updateTournament.mock.lastCall[1].changes).toEqual({ name: tournament.name }),
  );
});

test('a failed save says why and keeps the text', async () => {
  await renderEditor({ tournamentId: tournament.id });
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Nocturne de mars');
  await pressButton('Save');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nocturne de mars')).toBeOnTheScreen();
});

test('a duplicate is published a week later', async () => {
  await renderEditor({ duplicateOfId: tournament.id });
  await openLastStep();
  await pressButton('Publish');
  await screen.findByText('No connection');
  expect(createTournament.mock.calls[0][1].fields).toMatchObject({
    name: tournament.name,
    startDate: '2099-03-13',
  });
});

test('a link that is not https is refused beside its field', async () => {
  await renderEditor({ duplicateOfId: tournament.id });
  await openLastStep();
  await fireEventAsync.changeText(
    screen.getByLabelText(/^Registration link/),
    'http://example.com',
  );
  await pressButton('Publish');
  expect(await screen.findByText('Enter a link that starts with https://')).toBeOnTheScreen();
});

describe('a publication that closing the app interrupted', () => {
  const publication = {
    tournamentId: 'oldId',
    clubId: null,
    fields: getEditableFields(tournament),
  };
  let services;

  async function openBlankForm() {
    await renderScreen(<TournamentEditorScreen />, { services, isOnline: true });
    return screen.findByLabelText('Name');
  }

  beforeEach(() => {
    services = { storage: createMemoryStorage() };
    fetchTournament.mockResolvedValue(null);
    const accountStorage = createScopedStorage(services.storage, organizer.id);
    return storePublication({ accountStorage }, publication);
  });

  test('is sent again under the same id', async () => {
    await openBlankForm();
    await openLastStep();
    await pressButton('Publish');
    await screen.findByText('No connection');
    expect(createTournament).toHaveBeenCalledWith(expect.anything(), publication);
  });

  test('is not resumed when the server has it', async () => {
    fetchTournament.mockResolvedValue(tournament);
    expect(await openBlankForm()).toHaveDisplayValue('');
  });

  test('is not resumed once its form has been closed', async () => {
    await openBlankForm();
    await screen.unmountAsync();
    expect(await openBlankForm()).toHaveDisplayValue('');
  });
});

test('my tournaments offer the owner’s actions', async () => {
  await renderScreen(<MyTournamentsScreen />);
  await pressButton(`Manage ${tournament.name}`);
  expect(await screen.findByRole('button', { name: 'Cancel tournament' })).toBeOnTheScreen();
});
