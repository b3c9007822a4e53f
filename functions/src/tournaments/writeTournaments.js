import { isDeepStrictEqual } from 'node:util';
import { splitIntoChunks } from '../../domain/collections.js';
import { getDocuments } from '../shared/documents.js';
import { getShardId, prepareShardWrite } from './saveTournament.js';
import { syncSchedules } from './syncSchedules.js';

const TRANSACTION_SIZE = 400;
const CONCURRENT_SHARD_COUNT = 4;

/** Calls `processBatch(shardId, batch)` on batches of `items` whose `id`s share a shard. */
async function processByShard(items, processBatch) {
  const itemsByShardId = new Map();
  for (const item of items) {
    const shardId = getShardId(item.id);
    if (!itemsByShardId.has(shardId)) {
      itemsByShardId.set(shardId, []);
    }
    itemsByShardId.get(shardId).push(item);
  }
  for (const shards of splitIntoChunks([...itemsByShardId], CONCURRENT_SHARD_COUNT)) {
    await Promise.all(
      shards.map(async ([shardId, shardItems]) => {
        for (const batch of splitIntoChunks(shardItems, TRANSACTION_SIZE)) {
          await processBatch(shardId, batch);
        }
      }),
    );
  }
}

function getOutcome(tournament, storedTournament) {
  if (!storedTournament) {
    return 'created';
  }
  // An organizer's tournament has no `externalRef`, so no file can replace it.
  if (storedTournament.externalRef !== tournament.externalRef) {
    return 'conflict';
  }
  return isDeepStrictEqual(storedTournament, tournament) ? 'unchanged' : 'updated';
}

const selectTournaments = (results, outcomes) =>
  results.filter(({ outcome }) => outcomes.includes(outcome)).map(({ tournament }) => tournament);

async function upsertBatch(transaction, context, shardId, batch) {
  const references = batch.map(({ id }) => context.db.doc(`tournaments/${id}`));
  const storedTournaments = await getDocuments(transaction, references);
  const writeShard = await prepareShardWrite(transaction, context, shardId);
  const results = batch.map((tournament, index) => ({
    tournament,
    outcome: getOutcome(tournament, storedTournaments[index]),
  }));
  writeShard({ savedTournaments: selectTournaments(results, ['created', 'updated']) });
  return results;
}

/**
 * Upserts many tournaments with their catalog and schedule entries, and resolves a
 * `{ tournament, outcome }` for each. `onProgress(processedCount)` follows each transaction.
 */
export async function upsertTournaments(context, tournaments, onProgress) {
  const allResults = [];
  await processByShard(tournaments, async (shardId, batch) => {
    const results = await context.db.runTransaction((transaction) =>
      upsertBatch(transaction, context, shardId, batch),
    );
    // Unchanged ones too, since an earlier run may have stopped between the two steps.
    await syncSchedules(context, selectTournaments(results, ['updated', 'unchanged']));
    allResults.push(...results);
    onProgress?.(allResults.length);
  });
  return allResults;
}

/** Deletes many tournaments and their catalog entries. Schedules show them as cancelled. */
export function deleteTournaments(context, tournaments) {
  return processByShard(tournaments, async (shardId, batch) => {
    await syncSchedules(
      context,
      batch.map((tournament) => ({ ...tournament, status: 'cancelled' })),
    );
    await context.db.runTransaction(async (transaction) => {
      const writeShard = await prepareShardWrite(transaction, context, shardId);
      writeShard({ removedIds: batch.map(({ id }) => id) });
    });
  });
}
