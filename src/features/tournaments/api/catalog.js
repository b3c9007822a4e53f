// A shard is `{ shardId, version, entries }` in memory, and has its own row in storage.
import { splitIntoChunks } from '@rebond/functions/domain/collections';
import { MAX_DISJUNCTION_COUNT } from '@rebond/functions/domain/queryDefinition';
import { decodeShard, SHARD_COUNT } from '@rebond/functions/domain/tournaments/catalog';
import { createScopedStorage } from '../../../api/scopedStorage';
import { fetchShards, fetchShardVersions } from './tournaments';

// The catalog is public, so accounts share it and signing out keeps it.
const getDeviceStorage = (storage) => createScopedStorage(storage, 'device');
const getRowName = (shardId) => `tournamentCatalog/${shardId}`;

function parseShard({ shardId, version, content }) {
  return { shardId, version, entries: decodeShard(content) };
}

/** Leaves out the missing and corrupt rows, which the next sync fetches again. */
export async function readStoredShards({ storage }) {
  const deviceStorage = getDeviceStorage(storage);
  const results = await Promise.allSettled(
    Array.from({ length: SHARD_COUNT }, async (_item, shardId) =>
      parseShard(await deviceStorage.read(getRowName(shardId))),
    ),
  );
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

async function downloadShards({ firebase, storage, crashReporter }, shardIds) {
  const documents = await fetchShards(firebase, shardIds);
  const deviceStorage = getDeviceStorage(storage);
  // On a full disk the catalog still serves this session.
  await Promise.all(
    documents.map((shard) => deviceStorage.write(getRowName(shard.shardId), shard)),
  ).catch((error) => crashReporter.reportError(error));
  return documents.map(parseShard);
}

/** Fetches and stores the shards that changed. Resolves `knownShards` itself when none did. */
export async function syncShards(services, knownShards) {
  const versions = await fetchShardVersions(services.firebase);
  const currentShards = knownShards.filter(({ shardId, version }) => versions[shardId] === version);
  const changedIds = Object.keys(versions).filter(
    (changedId) => !currentShards.some(({ shardId }) => shardId === changedId),
  );
  if (changedIds.length === 0 && currentShards.length === knownShards.length) {
    return knownShards;
  }

  const changedShards = await Promise.all(
    splitIntoChunks(changedIds, MAX_DISJUNCTION_COUNT).map((ids) => downloadShards(services, ids)),
  );
  return [...currentShards, ...changedShards.flat()];
}
