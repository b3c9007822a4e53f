import { getCalendarDate } from '../../domain/time.js';
import { TEST_TOURNAMENT_FIELDS } from '../../testing/buildTournament.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { createScheduleEntry } from '../../testing/schedule.js';
import { createTournament, readCatalogEntries } from '../../testing/tournaments.js';
import { DAILY_LIMITS } from '../shared/dailyLimits.js';

const tournamentId = 'newTournament';
const organizer = { id: 'organizer', isOrganizer: true };
const otherOrganizer = { id: 'otherOrganizer', isOrganizer: true };
const manager = { id: 'manager' };
const player = { id: 'player' };

let context;

const writeClub = (fields) => writeDocument('clubs/club', fields, context);
const readTournament = () => readDocument(`tournaments/${tournamentId}`, context);
const writeUsage = ({ id }, counts) =>
  writeDocument(`usage/${id}`, { date: getCalendarDate(context.currentTime), counts }, context);

const runEditorCommand = (caller, command, input) =>
  runCommandAs(context, caller, 'tournamentEditor', command, { tournamentId, ...input });

const publishAs = (caller, { fields, ...input } = {}) =>
  runEditorCommand(caller, 'createTournament', {
    clubId: null,
    fields: { ...TEST_TOURNAMENT_FIELDS, ...fields },
    ...input,
  });
const updateAs = (caller, changes) => runEditorCommand(caller, 'updateTournament', { changes });
const cancelAs = (caller) => runEditorCommand(caller, 'cancelTournament');

const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

beforeEach(async () => {
  context = createIsolatedContext();
  await Promise.all([
    ...[organizer, otherOrganizer, manager, player].map((user) => createPlayer(user, context)),
    writeClub({ managerIds: [manager.id], isVerified: true, isArchived: false }),
  ]);
});

describe('publishing', () => {
  test('an organizer’s tournament reaches the catalog', async () => {
    await publishAs(organizer);
    expect(await readTournament()).toMatchObject({ organizerId: organizer.id, clubId: null });
    expect(await readCatalogEntries(context)).toMatchObject([{ id: tournamentId }]);
  });

  test('a manager publishes for the club', async () => {
    await publishAs(manager, { clubId: 'club' });
    expect(await readTournament()).toMatchObject({ clubId: 'club', isClubUnverified: false });
  });

  test('the tournament of an unverified club is labelled', async () => {
    await writeClub({ isVerified: false });
    await publishAs(manager, { clubId: 'club' });
    expect((await readTournament()).isClubUnverified).toBe(true);
  });

  test.each([
    ['a player', player, null],
    ['a manager in their own name', manager, null],
    ['an organizer for a club of someone else', organizer, 'club'],
    ['a manager for a missing club', manager, 'missing'],
  ])('%s is refused', (_name, caller, clubId) =>
    expectRefusal(publishAs(caller, { clubId }), 'forbidden'),
  );

  test('the callable refuses a player', async () => {
    const client = await createSignedInPlayer();
    const input = { tournamentId, clubId: null, fields: TEST_TOURNAMENT_FIELDS };
    await expect(client.call('tournamentEditor', 'createTournament', input)).rejects.toMatchObject({
      details: { reason: 'forbidden' },
    });
  });

  test('an archived club is refused', async () => {
    await writeClub({ isArchived: true });
    await expectRefusal(publishAs(manager, { clubId: 'club' }), 'forbidden');
  });

  test.each([
    { isSample: true },
    { registrationUrl: 'http://example.com' },
    { endDate: '2027-03-04' },
    { lat: 0, lng: 0 },
  ])('the fields %j are refused', (fields) =>
    expectRefusal(publishAs(organizer, { fields }), 'invalidInput'),
  );

  test('the id of an imported tournament is refused', () =>
    expectRefusal(publishAs(organizer, { tournamentId: 'import-1' }), 'invalidInput'));

  test('an elapsed start date is refused', () =>
    expectRefusal(
      publishAs(organizer, { fields: { startDate: '2027-01-09' } }),
      'tournamentDateElapsed',
    ));

  test('a retry counts once', async () => {
    await publishAs(organizer);
    await publishAs(organizer);
    expect((await readDocument('usage/organizer', context)).counts).toEqual({ tournaments: 1 });
  });

  test('a retry keeps what was edited after the first attempt', async () => {
    await publishAs(organizer);
    await publishAs(organizer, { fields: { name: 'Nocturne de mars' } });
    expect((await readTournament()).name).toBe('Nocturne de mars');
  });

  test('the id of someone else’s tournament is refused', async () => {
    await publishAs(organizer);
    await expectRefusal(publishAs(otherOrganizer), 'forbidden');
  });

  test('the daily limit applies', async () => {
    await writeUsage(organizer, { tournaments: DAILY_LIMITS.tournaments });
    await expectRefusal(publishAs(organizer), 'dailyLimitReached');
  });

  test('an unverified club has a lower limit', async () => {
    await writeClub({ isVerified: false });
    await writeUsage(manager, {
      unverifiedClubTournaments: DAILY_LIMITS.unverifiedClubTournaments,
    });
    await expectRefusal(publishAs(manager, { clubId: 'club' }), 'dailyLimitReached');
  });
});

describe('an organizer’s tournament', () => {
  const readNotification = () =>
    readDocument(`notifications/${player.id}_tournament_${tournamentId}`, context);

  beforeEach(async () => {
    await publishAs(organizer);
    await createScheduleEntry(player, await readTournament(), 'day', context);
  });

  test('an edit reaches the catalog', async () => {
    await updateAs(organizer, { name: 'Nocturne de mars' });
    expect(await readCatalogEntries(context)).toMatchObject([{ name: 'Nocturne de mars' }]);
  });

  test('two edits of different fields are both kept', async () => {
    await updateAs(organizer, { name: 'Nocturne de mars' });
    await updateAs(organizer, { surface: 'outdoor' });
    expect(await readTournament()).toMatchObject({ name: 'Nocturne de mars', surface: 'outdoor' });
  });

  test('a new start reaches the players who scheduled it', async () => {
    await updateAs(organizer, { startTime: '20:00' });
    expect((await readNotification()).type).toBe('tournamentRescheduled');
  });

  test('a cancellation reaches the catalog and the players', async () => {
    await cancelAs(organizer);
    expect(await readCatalogEntries(context)).toMatchObject([{ status: 'cancelled' }]);
    expect((await readNotification()).type).toBe('tournamentCancelled');
  });

  test('a repeated cancellation succeeds', async () => {
    await cancelAs(organizer);
    await expect(cancelAs(organizer)).resolves.toBeNull();
  });

  test.each([
    { organizerId: 'player' },
    { clubId: 'club' },
    { status: 'cancelled' },
    { name: '' },
    { startDate: '2027-03-06' },
  ])('the changes %j are refused', (changes) =>
    expectRefusal(updateAs(organizer, changes), 'invalidInput'),
  );

  test('it is edited while in progress', async () => {
    await updateAs(organizer, { endDate: '2027-03-07' });
    context.currentTime = Date.parse('2027-03-06T12:00Z');
    await updateAs(organizer, { endDate: '2027-03-08' });
    expect((await readTournament()).endDate).toBe('2027-03-08');
  });

  test('it is not edited once cancelled', async () => {
    await cancelAs(organizer);
    await expectRefusal(updateAs(organizer, { name: 'Other' }), 'tournamentClosed');
  });

  test('it is not cancelled once ended', () => {
    context.currentTime = Date.parse('2027-03-06T12:00Z');
    return expectRefusal(cancelAs(organizer), 'tournamentClosed');
  });

  test('another organizer does not edit it', () =>
    expectRefusal(updateAs(otherOrganizer, { name: 'Other' }), 'forbidden'));

  test('another organizer does not cancel it', () =>
    expectRefusal(cancelAs(otherOrganizer), 'forbidden'));
});

describe('a club’s tournament, after a change of manager', () => {
  beforeEach(async () => {
    await publishAs(manager, { clubId: 'club' });
    await writeClub({ managerIds: [player.id] });
  });

  test('the new manager edits it', async () => {
    await updateAs(player, { name: 'Nocturne de mars' });
    expect((await readTournament()).name).toBe('Nocturne de mars');
  });

  test('the manager who published it no longer does', () =>
    expectRefusal(updateAs(manager, { name: 'Other' }), 'forbidden'));
});

test('nobody edits an imported tournament', async () => {
  await createTournament({ id: tournamentId }, context);
  await expectRefusal(updateAs(organizer, { name: 'Other' }), 'forbidden');
});
