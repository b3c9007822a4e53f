import { createEntry, getEntryPath } from '../../domain/schedule/entries.js';
import { DAY_MS } from '../../domain/time.js';
import { TEST_TOURNAMENT_FIELDS } from '../../testing/buildTournament.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';
import { createTournament, readCatalogEntries } from '../../testing/tournaments.js';
import { readSnapshot } from '../shared/documents.js';
import { getImportedId, importTournaments } from './importTournaments.js';
import { tournaments as tournamentFunctions } from './index.js';
import { loadSampleTournaments } from './samples.js';

const WEDNESDAY_TIME = Date.parse('2027-02-03T12:00Z');

function createFields(externalRef, startDate, overrides) {
  const dates = { startDate, endDate: startDate };
  return { ...TEST_TOURNAMENT_FIELDS, externalRef, status: 'scheduled', ...dates, ...overrides };
}

// The Fridays of the seed's first and second weeks.
const SEED_ROWS = [createFields('S1', '2027-01-08'), createFields('S2', '2027-01-15')];
const FIRST_SAMPLE_IDS = ['sample-S1-2027-02-05', 'sample-S2-2027-02-12'];

let context;
beforeEach(() => {
  context = createIsolatedContext({ currentTime: WEDNESDAY_TIME });
});

const loadSamples = (elapsedDayCount = 0) =>
  loadSampleTournaments(
    { ...context, currentTime: WEDNESDAY_TIME + elapsedDayCount * DAY_MS },
    async () => SEED_ROWS,
  );
const importRows = (...fieldsList) =>
  importTournaments(
    context,
    fieldsList.map((fields, index) => ({ line: index + 2, fields })),
  );
const readCollection = async (name) =>
  (await context.db.collection(name).get()).docs.map(readSnapshot);
const readIds = async () => (await readCollection('tournaments')).map(({ id }) => id);

async function addToSchedule(tournamentId) {
  const { id: userId } = await createPlayer({}, context);
  const tournament = await readDocument(`tournaments/${tournamentId}`, context);
  const entry = createEntry({ userId, tournament, reminder: 'day', currentTime: WEDNESDAY_TIME });
  await writeDocument(getEntryPath(userId, tournamentId), entry, context);
}

describe('samples', () => {
  test('start in the current week', async () => {
    await loadSamples();
    expect(await readIds()).toEqual(FIRST_SAMPLE_IDS);
  });

  test('are not duplicated by a second load', async () => {
    await loadSamples();
    await loadSamples(1);
    expect(await readIds()).toEqual(FIRST_SAMPLE_IDS);
  });

  test('that elapsed are replaced under new ids, and the others stay', async () => {
    await loadSamples();
    await loadSamples(7);
    expect(await readIds()).toEqual(['sample-S1-2027-08-06', 'sample-S2-2027-02-12']);
  });

  test('that elapsed are replaced without notifying those who scheduled them', async () => {
    await loadSamples();
    await addToSchedule(FIRST_SAMPLE_IDS[0]);
    await loadSamples(7);
    expect(await readCollection('notifications')).toEqual([]);
  });

  test('cannot be loaded by an app user', () => {
    expect(tournamentFunctions.commands).toBeUndefined();
  });
});

describe('an import', () => {
  const fields = createFields('T-1', '2027-03-05');

  test('updates the tournament of the same externalRef', async () => {
    await importRows(fields);
    await importRows({ ...fields, name: 'Renamed' });
    expect(await readCollection('tournaments')).toMatchObject([{ name: 'Renamed' }]);
  });

  test('of the same rows changes nothing', async () => {
    await importRows(fields);
    expect(await importRows(fields)).toMatchObject({ createdCount: 0, updatedCount: 0 });
  });

  test('replaces the samples in the catalog', async () => {
    await loadSamples();
    await importRows(fields);
    expect(await readCatalogEntries(context)).toMatchObject([{ isSample: false }]);
  });

  test('keeps the weekly job from restoring the samples', async () => {
    await importRows(fields);
    await loadSamples(7);
    expect(await readIds()).toEqual([getImportedId('T-1')]);
  });

  test('during the weekly job leaves no sample', async () => {
    await loadSampleTournaments(context, () => importRows(fields).then(() => SEED_ROWS));
    expect(await readIds()).toEqual([getImportedId('T-1')]);
  });

  test('tells those who scheduled a sample that it is cancelled', async () => {
    await loadSamples();
    await addToSchedule(FIRST_SAMPLE_IDS[1]);
    await importRows(fields);
    expect(await readCollection('notifications')).toMatchObject([{ type: 'tournamentCancelled' }]);
  });

  test('tells those who scheduled a tournament that it moved', async () => {
    await importRows(fields);
    await addToSchedule(getImportedId('T-1'));
    await importRows(createFields('T-1', '2027-03-12'));
    expect(await readCollection('notifications')).toMatchObject([
      { type: 'tournamentRescheduled' },
    ]);
  });

  test('never overwrites an organizer’s tournament', async () => {
    const overrides = { id: getImportedId('T-1'), name: 'My open', organizerId: 'organizer' };
    const tournament = await createTournament(overrides, context);

    const { rejectedRows } = await importRows(fields);

    expect(rejectedRows).toMatchObject([{ line: 2 }]);
    expect(await readCollection('tournaments')).toEqual([tournament]);
  });
});
