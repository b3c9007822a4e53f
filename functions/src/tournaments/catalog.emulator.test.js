import { createIsolatedContext, readDocument } from '../../testing/emulator.js';
import { buildTournament } from '../../testing/buildTournament.js';
import { createTournament, readCatalogEntries } from '../../testing/tournaments.js';
import { MANIFEST_PATH } from '../../domain/tournaments/catalog.js';
import { getShardId, saveTournament } from './saveTournament.js';
import { deleteTournaments, upsertTournaments } from './writeTournaments.js';

let context;
beforeEach(() => {
  context = createIsolatedContext();
});

const save = (tournament) =>
  context.db.runTransaction((transaction) => saveTournament(transaction, context, tournament));
const readVersions = async () => (await readDocument(MANIFEST_PATH, context)).shardVersions;
const readCatalogIds = async () => (await readCatalogEntries(context)).map(({ id }) => id).sort();

function buildTournamentsOfOneShard(tournamentCount, overrides) {
  const tournaments = [];
  for (let index = 0; tournaments.length < tournamentCount; index += 1) {
    if (getShardId(`t${index}`) === '0') {
      tournaments.push(buildTournament({ id: `t${index}`, ...overrides?.(index) }));
    }
  }
  return tournaments;
}

test('a save replaces the catalog entry', async () => {
  const tournament = await createTournament({}, context);
  await save({ ...tournament, status: 'cancelled' });
  expect(await readCatalogEntries(context)).toMatchObject([
    { id: tournament.id, status: 'cancelled' },
  ]);
});

test('a save changes the version of its shard only', async () => {
  const [first, second] = ['a', 'b'].map((id) => buildTournament({ id }));
  await upsertTournaments(context, [first, second]);
  const previousVersions = await readVersions();

  await save({ ...first, name: 'Renamed' });

  const versions = await readVersions();
  expect(versions[getShardId('a')]).not.toBe(previousVersions[getShardId('a')]);
  expect(versions[getShardId('b')]).toBe(previousVersions[getShardId('b')]);
});

test('saves and a bulk load that race on one shard all reach it', async () => {
  const tournaments = buildTournamentsOfOneShard(6);
  await Promise.all([
    save(tournaments[0]),
    save(tournaments[1]),
    upsertTournaments(context, tournaments.slice(2)),
  ]);
  expect(await readCatalogIds()).toEqual(tournaments.map(({ id }) => id).sort());
});

test('a deletion removes the document and its entry', async () => {
  const tournament = await createTournament({}, context);
  await deleteTournaments(context, [tournament]);
  expect(await readDocument(`tournaments/${tournament.id}`, context)).toBeNull();
  expect(await readCatalogIds()).toEqual([]);
});

test('a tournament that ended months ago stays out of the catalog', async () => {
  await createTournament({ startDate: '2026-10-01' }, context);
  expect(await readCatalogIds()).toEqual([]);
});

test('a write that would take a shard over 500 KB is refused', async () => {
  const tournaments = buildTournamentsOfOneShard(2, (index) => ({
    name: String(index).padEnd(250_000, 'a'),
  }));
  await expect(upsertTournaments(context, tournaments)).toBeRefusedWith('catalogFull');
});
