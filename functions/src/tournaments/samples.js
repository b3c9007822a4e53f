import { readFile } from 'node:fs/promises';
import { sampleTournamentsQuery } from '../../domain/queries/tournaments.js';
import { getCalendarDate } from '../../domain/time.js';
import { getWeekStartDate } from '../../domain/tournaments/dates.js';
import { createSample } from '../../domain/tournaments/samples.js';
import { getDocument, iteratePages } from '../shared/documents.js';
import { parseTournamentFile } from './import/parseTournamentFile.js';
import { deleteTournaments, upsertTournaments } from './writeTournaments.js';

const SEED_FILE = new URL('../../data/tournaments.csv', import.meta.url);
const STATE_PATH = 'tournamentCatalog/samples';

export async function readSeedRows() {
  return parseTournamentFile(await readFile(SEED_FILE)).acceptedRows.map(({ fields }) => fields);
}

/** Deletes the samples that end before `beforeDate`, or all of them when it is null. */
async function deleteSamples(context, beforeDate) {
  const parameters = { isSample: true, beforeDate };
  const samples = [];
  for await (const page of iteratePages(context.db, sampleTournamentsQuery, parameters)) {
    samples.push(...page);
  }
  await deleteTournaments(context, samples);
  return samples.length;
}

/**
 * Loads the samples, and from then on replaces those of elapsed weeks. Resolves 'loaded', or
 * 'current' when this week's are in place, or 'retired' once real listings have been imported.
 */
export async function loadSampleTournaments(context, readRows = readSeedRows) {
  const { db, currentTime } = context;
  const stateReference = db.doc(STATE_PATH);
  const state = await getDocument(db, stateReference);
  const currentWeekDate = getWeekStartDate(getCalendarDate(currentTime));
  if (state?.hasRealListings) {
    return 'retired';
  }
  if (state?.loadedWeekDate >= currentWeekDate) {
    return 'current';
  }

  const firstWeekDate = state?.firstWeekDate ?? currentWeekDate;
  await stateReference.set({ firstWeekDate }, { merge: true });
  const rows = await readRows();
  const samples = rows.map((row) => createSample(row, { firstWeekDate, currentWeekDate }));
  await upsertTournaments(context, samples);
  // An import that ran meanwhile has missed the samples written after it.
  const { hasRealListings } = await getDocument(db, stateReference);
  await deleteSamples(context, hasRealListings ? null : currentWeekDate);
  await stateReference.set({ loadedWeekDate: currentWeekDate }, { merge: true });
  return 'loaded';
}

/** Deletes every sample for good, and resolves their number. */
export async function retireSamples(context) {
  await context.db.doc(STATE_PATH).set({ hasRealListings: true });
  return deleteSamples(context, null);
}
