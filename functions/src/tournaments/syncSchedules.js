import { splitIntoChunks } from '../../domain/collections.js';
import { entriesOfTournamentsQuery } from '../../domain/queries/tournaments.js';
import { MAX_DISJUNCTION_COUNT } from '../../domain/queryDefinition.js';
import { syncScheduleEntries } from '../schedule/syncScheduleEntries.js';
import { iteratePages } from '../shared/documents.js';

/** Calls `syncScheduleEntries` on the few of `tournaments` that a player has scheduled. */
export async function syncSchedules(context, tournaments) {
  for (const chunk of splitIntoChunks(tournaments, MAX_DISJUNCTION_COUNT)) {
    const parameters = { tournamentIds: chunk.map(({ id }) => id) };
    const scheduledIds = new Set();
    for await (const entries of iteratePages(context.db, entriesOfTournamentsQuery, parameters)) {
      entries.forEach(({ tournamentId }) => scheduledIds.add(tournamentId));
    }
    for (const tournament of chunk.filter(({ id }) => scheduledIds.has(id))) {
      await syncScheduleEntries(context, tournament);
    }
  }
}
