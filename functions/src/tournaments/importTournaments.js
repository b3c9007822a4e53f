import { createTournamentDocument } from '../../domain/tournaments/tournamentSchema.js';
import { retireSamples } from './samples.js';
import { hashText } from './saveTournament.js';
import { upsertTournaments } from './writeTournaments.js';

export function getImportedId(externalRef) {
  return `import-${hashText(externalRef)}`;
}

/**
 * Upserts the `acceptedRows` of a parsed file, then removes the samples if any row went in.
 * `onProgress(processedCount)` follows each batch. Running it again completes an interrupted import.
 */
export async function importTournaments(context, acceptedRows, onProgress) {
  const tournaments = acceptedRows.map(({ fields }) =>
    createTournamentDocument({ ...fields, id: getImportedId(fields.externalRef) }),
  );
  const results = await upsertTournaments(context, tournaments, onProgress);

  const getRefs = (expectedOutcome) =>
    new Set(
      results
        .filter(({ outcome }) => outcome === expectedOutcome)
        .map(({ tournament }) => tournament.externalRef),
    );
  const conflictingRefs = getRefs('conflict');
  const hasImportedRows = conflictingRefs.size < acceptedRows.length;
  return {
    createdCount: getRefs('created').size,
    updatedCount: getRefs('updated').size,
    removedSampleCount: hasImportedRows ? await retireSamples(context) : 0,
    rejectedRows: acceptedRows
      .filter(({ fields }) => conflictingRefs.has(fields.externalRef))
      .map(({ line }) => ({ line, cause: 'its id belongs to an organizer’s tournament' })),
  };
}
