import { getCalendarDate } from '../domain/time.js';
import { decodeShard } from '../domain/tournaments/catalog.js';
import { addCalendarDays } from '../domain/tournaments/dates.js';
import { upsertTournaments } from '../src/tournaments/writeTournaments.js';
import { buildTournament } from './buildTournament.js';
import { createId, sharedContext } from './emulator.js';

/** Writes one tournament and its catalog entry per item of `overridesList`, by default in 7 days. */
export async function createTournaments(overridesList, context = sharedContext) {
  const startDate = addCalendarDays(getCalendarDate(context.currentTime), 7);
  const tournaments = overridesList.map((overrides) =>
    buildTournament({ id: createId('tournament'), startDate, ...overrides }),
  );
  await upsertTournaments(context, tournaments);
  return tournaments;
}

export async function createTournament(overrides = {}, context = sharedContext) {
  const [tournament] = await createTournaments([overrides], context);
  return tournament;
}

export async function readCatalogEntries({ db } = sharedContext) {
  const shards = await db.collection('tournamentCatalogShards').get();
  return shards.docs.flatMap((shard) => decodeShard(shard.get('content')));
}
