import { paths } from '../../domain/links.js';
import { tournamentEntriesQuery } from '../../domain/queries/schedule.js';
import { getEntryUpdate } from '../../domain/schedule/entries.js';
import { getSupersededReminderId } from '../../domain/schedule/reminders.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { getDocuments, iteratePages } from '../shared/documents.js';
import { notify } from '../shared/notify.js';

/** Brings one entry up to date with `tournament`, tells its owner, and returns the updated entry. */
export function syncEntry(transaction, context, entry, tournament) {
  const update = getEntryUpdate(entry, tournament, context.currentTime);
  if (!update) {
    return entry;
  }
  const updatedEntry = { ...entry, ...update.changes };
  transaction.update(context.db.doc(`scheduleEntries/${entry.id}`), encodeTimes(update.changes));
  if (update.notificationType) {
    notify(transaction, context, {
      userId: entry.userId,
      eventKey: `tournament_${tournament.id}`,
      type: update.notificationType,
      path: paths.tournament(tournament.id),
      values: {
        ...updatedEntry.tournament,
        supersededId: getSupersededReminderId(entry, updatedEntry),
      },
    });
  }
  return updatedEntry;
}

/**
 * Call outside a transaction, after changing `tournament`. Before deleting one, pass it with the
 * status 'cancelled'. A repeated call changes nothing.
 */
export async function syncScheduleEntries(context, tournament) {
  const { db } = context;
  const parameters = { tournamentId: tournament.id };
  for await (const page of iteratePages(db, tournamentEntriesQuery, parameters)) {
    await db.runTransaction(async (transaction) => {
      const references = page.map(({ id }) => db.doc(`scheduleEntries/${id}`));
      const entries = await getDocuments(transaction, references);
      for (const entry of entries.filter(Boolean)) {
        syncEntry(transaction, context, entry, tournament);
      }
    });
  }
}
