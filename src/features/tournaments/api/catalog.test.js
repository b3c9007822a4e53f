import { encodeShard } from '@rebond/functions/domain/tournaments/catalog';
import { buildTournament } from '../../../../functions/testing/buildTournament';
import { createTestServices } from '../../../testing/createTestServices';
import { readStoredShards, syncShards } from './catalog';
import { fetchShards, fetchShardVersions } from './tournaments';

jest.mock('./tournaments');

const FIRST_ROW_KEY = 'rebond/device/tournamentCatalog/0';

/** Publishes one shard per name, holding one tournament of that name. */
function publishShards(names) {
  fetchShardVersions.mockResolvedValue({ ...names });
  fetchShards.mockClear().mockImplementation(async (_firebase, shardIds) =>
    shardIds.map((shardId) => ({
      shardId,
      version: names[shardId],
      content: encodeShard([buildTournament({ id: shardId, name: names[shardId] })]),
    })),
  );
}

const getNames = (shards) =>
  shards.flatMap(({ entries }) => entries.map(({ name }) => name)).sort();
const getFetchedIds = () => fetchShards.mock.calls.flatMap(([, shardIds]) => shardIds);

let services;
const syncAfterRestart = async () => syncShards(services, await readStoredShards(services));

beforeEach(async () => {
  services = createTestServices();
  publishShards(['Coupe', 'Open']);
  await syncAfterRestart();
});

test('a synced catalog is read back from storage', async () => {
  expect(getNames(await readStoredShards(services))).toEqual(['Coupe', 'Open']);
});

test('an unchanged catalog fetches no shard', async () => {
  publishShards(['Coupe', 'Open']);
  await syncAfterRestart();
  expect(getFetchedIds()).toEqual([]);
});

test('only a changed shard is fetched again', async () => {
  publishShards(['Coupe', 'Trophée']);
  expect(getNames(await syncAfterRestart())).toEqual(['Coupe', 'Trophée']);
  expect(getFetchedIds()).toEqual(['1']);
});

test.each([
  ['truncated', (text) => text.slice(0, -20)],
  ['missing a value', (text) => text.replace('[[0,', '[[99,')],
])('a stored row that is %s is fetched again', async (_description, corruptText) => {
  const { storage } = services;
  await storage.setItem(FIRST_ROW_KEY, corruptText(await storage.getItem(FIRST_ROW_KEY)));
  publishShards(['Coupe', 'Open']);
  await syncAfterRestart();
  expect(getFetchedIds()).toEqual(['0']);
});

test('a full disk does not lose the fetched shards', async () => {
  services.storage.setItem = () => Promise.reject(new Error('Database or disk is full'));
  publishShards(['Coupe', 'Trophée']);
  expect(getNames(await syncAfterRestart())).toEqual(['Coupe', 'Trophée']);
});
