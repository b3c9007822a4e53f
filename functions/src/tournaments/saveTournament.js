import { createHash } from 'node:crypto';
import { AppError } from '../../domain/AppError.js';
import { getCalendarDate } from '../../domain/time.js';
import { encodeTimes } from '../../domain/timeFields.js';
import {
  decodeShard,
  encodeShard,
  MANIFEST_PATH,
  SHARD_COUNT,
} from '../../domain/tournaments/catalog.js';
import { PAST_DAY_COUNT } from '../../domain/tournaments/constants.js';
import { addCalendarDays } from '../../domain/tournaments/dates.js';
import { getDocument } from '../shared/documents.js';

const MAX_SHARD_BYTES = 490_000;

export function hashText(text) {
  return createHash('sha256').update(text).digest('hex').slice(0, 20);
}

export function getShardId(tournamentId) {
  return String(parseInt(hashText(tournamentId).slice(0, 8), 16) % SHARD_COUNT);
}

function createShard(shardId, entries, currentTime) {
  // One more day, because the Antilles are hours behind Paris.
  const oldestEndDate = addCalendarDays(getCalendarDate(currentTime), -PAST_DAY_COUNT - 1);
  const content = encodeShard(
    entries
      .filter((entry) => entry.endDate >= oldestEndDate)
      .sort((left, right) => (left.id < right.id ? -1 : 1)),
  );
  const byteCount = Buffer.byteLength(content);
  if (byteCount > MAX_SHARD_BYTES) {
    throw new AppError(
      'catalogFull',
      `Catalog shard too large: shardId=${shardId}, byteCount=${byteCount}, limit=${MAX_SHARD_BYTES}`,
    );
  }
  return { shardId, version: hashText(content), content };
}

/**
 * Reads one shard and returns the function that writes `savedTournaments` and deletes `removedIds`,
 * all of that shard, together with their catalog entries. The manifest is written without being
 * read, so only changes to the same shard contend.
 */
export async function prepareShardWrite(transaction, { db, currentTime }, shardId) {
  const shardReference = db.doc(`tournamentCatalogShards/${shardId}`);
  const storedShard = await getDocument(transaction, shardReference);

  return function writeShard({ savedTournaments = [], removedIds = [] }) {
    const storedEntries = storedShard ? decodeShard(storedShard.content) : [];
    const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
    for (const { id, ...fields } of savedTournaments) {
      transaction.set(db.doc(`tournaments/${id}`), encodeTimes(fields));
      entriesById.set(id, { id, ...fields });
    }
    for (const id of removedIds) {
      transaction.delete(db.doc(`tournaments/${id}`));
      entriesById.delete(id);
    }

    const shard = createShard(shardId, [...entriesById.values()], currentTime);
    if (shard.version !== storedShard?.version) {
      transaction.set(shardReference, shard);
      const shardVersions = { [shardId]: shard.version };
      transaction.set(db.doc(MANIFEST_PATH), { shardVersions }, { merge: true });
    }
  };
}

/**
 * Replaces a whole tournament and its catalog entry. It reads, then writes, so call it after the
 * transaction's other reads and before its other writes.
 */
export async function saveTournament(transaction, context, tournament) {
  const writeShard = await prepareShardWrite(transaction, context, getShardId(tournament.id));
  writeShard({ savedTournaments: [tournament] });
}
