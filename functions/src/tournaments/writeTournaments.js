import { isDeepStrictEqual } from 'node:util';
import { splitIntoChunks } from '../../domain/collections.js';
import { getDocuments } from '../shared/documents.js';
import { getShardId, prepareShardWrite } from './saveTournament.js';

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

/**
 * Upserts many tournaments and their catalog entries, one shard to a transaction. After each one,
 * awaits `onBatch(results)`; a result is `{ tournament, outcome }`. Resolves with every result.
 */
export async function upsertTournaments(context, tournaments, onBatch) {
  const { db } = context;
  const allResults = [];
  await processByShard(tournaments, async (shardId, batch) => {
    const results = await db.runTransaction(async (transaction) => {
      const references = batch.map(({ id }) => db.doc(`tournaments/${id}`));
      const storedTournaments = await getDocuments(transaction, references);
      const writeShard = await prepareShardWrite(transaction, context, shardId);
      const batchResults = batch.map((tournament, index) => ({
        tournament,
        outcome: getOutcome(tournament, storedTournaments[index]),
      }));
      writeShard({
        savedTournaments: batchResults
          .filter(({ outcome }) => outcome === 'created' || outcome === 'updated')
          .map(({ tournament }) => tournament),
      });
      return batchResults;
    });
    allResults.push(...results);
    await onBatch?.(results);
  });
  return allResults;
}

/** Deletes many tournaments and their catalog entries. */
export function deleteTournaments(context, tournaments) {
  return processByShard(tournaments, (shardId, batch) =>
    context.db.runTransaction(async (transaction) => {
      const writeShard = await prepareShardWrite(transaction, context, shardId);
      writeShard({ removedIds: batch.map(({ id }) => id) });
    }),
  );
}
