import { createEntry, getEntryPath } from '../../../functions/domain/schedule/entries.js';
import { getDocument } from '../../../functions/src/shared/documents.js';
import { writeDocuments } from '../writeDocuments.mjs';

const ENTRIES = [
  ['demo-camille', 'demo-tournament-2', 'day'],
  ['demo-camille', 'demo-tournament-4', 'hour'],
  ['demo-camille', 'demo-tournament-5', 'off'],
  ['demo-leo', 'demo-tournament-1', 'hour'],
  ['demo-leo', 'demo-tournament-2', 'day'],
  ['demo-hugo', 'demo-tournament-3', 'day'],
];

export async function seed({ db, currentTime }) {
  const documents = await Promise.all(
    ENTRIES.map(async ([userId, tournamentId, reminder]) => {
      const tournament = await getDocument(db, db.doc(`tournaments/${tournamentId}`));
      const entry = createEntry({ userId, tournament, reminder, currentTime });
      return [getEntryPath(userId, tournamentId), entry];
    }),
  );
  await writeDocuments(db, documents);
}
