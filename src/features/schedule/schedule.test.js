import { createEntry, MAX_ENTRY_COUNT } from '@rebond/functions/domain/schedule/entries';
import { createReminderNotification } from '@rebond/functions/domain/schedule/reminders';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildTournament } from '../../../functions/testing/buildTournament';
import { i18n } from '../../i18n';
import { createTestServices } from '../../testing/createTestServices';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { notificationKeys } from '../notifications/hooks/notificationKeys';
import { getTournamentKey } from '../tournamentDetail/hooks/useTournamentQuery';
import { ReminderTask } from './components/ReminderTask';
import { ScheduleButton } from './components/ScheduleButton';
import { SCHEDULE_KEY } from './hooks/useSchedule';
import { ScheduleScreen } from './screens/ScheduleScreen';

const tournament = buildTournament({ startDate: '2099-03-06' });

function buildEntry(overrides) {
  const fields = { ...tournament, ...overrides };
  const entry = createEntry({
    userId: 'camille',
    tournament: fields,
    reminder: 'day',
    currentTime: 0,
  });
  return { id: `camille_${fields.id}`, ...entry };
}

const buildEntries = (count) =>
  Array.from({ length: count }, (_item, index) => buildEntry({ id: `other-${index}` }));

describe('the schedule screen', () => {
  const renderSchedule = (entries, storedTournament = tournament) =>
    renderWithProviders(<ScheduleScreen />, {
      cachedData: [
        [SCHEDULE_KEY, entries],
        [getTournamentKey(tournament.id), storedTournament],
      ],
    });

  test('shows a tournament with its reminder', async () => {
    await renderSchedule([buildEntry()]);
    expect(screen.getByText(tournament.name)).toBeOnTheScreen();
    expect(screen.getByText('Reminder 1 day before')).toBeOnTheScreen();
  });

  test('keeps the name of a removed tournament', async () => {
    await renderSchedule([buildEntry()], null);
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
    expect(screen.getByText(tournament.name)).toBeOnTheScreen();
  });

  test('lists an ended tournament under Past only', async () => {
    await renderSchedule([buildEntry({ startDate: '2020-03-06', endDate: '2020-03-06' })]);
    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Past' }));
    expect(await screen.findByText(tournament.name)).toBeOnTheScreen();
  });
});

test('a full schedule refuses another tournament', async () => {
  await renderWithProviders(<ScheduleButton tournament={tournament} />, {
    cachedData: [[SCHEDULE_KEY, buildEntries(MAX_ENTRY_COUNT)]],
  });
  await fireEventAsync.press(screen.getByRole('button'));
  expect(await screen.findByText(/100 upcoming tournaments at most/)).toBeOnTheScreen();
});

describe('the phone’s reminders', () => {
  const getReminderId = (entry) => createReminderNotification(entry).id;
  let scheduled;

  const expectScheduledIds = (ids) => waitFor(() => expect([...scheduled.keys()]).toEqual(ids));

  /** Resolves with a function that replaces the data of a query, once a reminder is scheduled. */
  async function renderTask(entries = [buildEntry()]) {
    scheduled = new Map();
    const localNotifications = {
      ...createTestServices().localNotifications,
      schedule: async (message, time) => scheduled.set(message.id, { ...message, time }),
      cancel: async (id) => scheduled.delete(id),
      getScheduledIds: async () => [...scheduled.keys()],
    };
    const { queryClient } = await renderWithProviders(<ReminderTask />, {
      services: { localNotifications },
      cachedData: [
        [SCHEDULE_KEY, entries],
        [notificationKeys.settings, { mutedCategories: [] }],
      ],
    });
    await waitFor(() => expect(scheduled.size).toBeGreaterThan(0));
    return (queryKey, data) => act(async () => queryClient.setQueryData(queryKey, data));
  }

  test('are scheduled at sign-in, at the time of the entry', async () => {
    const entry = buildEntry();
    await renderTask([entry]);
    expect(scheduled.get(getReminderId(entry)).time).toBe(entry.remindAt);
  });

  test('follow a new date', async () => {
    const setData = await renderTask();
    const postponedEntry = buildEntry({ startDate: '2099-03-13', endDate: '2099-03-13' });
    await setData(SCHEDULE_KEY, [postponedEntry]);
    await expectScheduledIds([getReminderId(postponedEntry)]);
  });

  test.each([
    ['a removal', SCHEDULE_KEY, []],
    ['a cancellation', SCHEDULE_KEY, [buildEntry({ status: 'cancelled' })]],
    ['muting tournaments', notificationKeys.settings, { mutedCategories: ['tournaments'] }],
  ])('are cancelled by %s', async (_name, queryKey, data) => {
    const setData = await renderTask();
    await setData(queryKey, data);
    await expectScheduledIds([]);
  });

  test('follow the language', async () => {
    await renderTask();
    await act(() => i18n.changeLanguage('fr'));
    await waitFor(() =>
      expect(scheduled.get(getReminderId(buildEntry())).title).toMatch(/^Rappel/),
    );
  });

  test('keep the soonest within the limit of iOS', async () => {
    const soonestEntry = buildEntry({ startDate: '2099-01-02' });
    await renderTask([...buildEntries(70), soonestEntry]);
    await waitFor(() => expect(scheduled.size).toBe(60));
    expect(scheduled.has(getReminderId(soonestEntry))).toBe(true);
  });
});
