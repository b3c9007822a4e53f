import { dueRemindersQuery } from '../../domain/queries/schedule.js';
import { createReminderNotification } from '../../domain/schedule/reminders.js';
import { getStartInstant } from '../../domain/tournaments/dates.js';
import { getDocuments, processEachDocument } from '../shared/documents.js';
import { notify } from '../shared/notify.js';
import { syncEntry } from './syncScheduleEntries.js';

function isDue({ remindAt, reminderSent }, currentTime) {
  return !reminderSent && remindAt !== null && remindAt <= currentTime;
}

function sendReminder(context, { id, tournamentId }) {
  const { db, currentTime } = context;
  const reference = db.doc(`scheduleEntries/${id}`);

  return db.runTransaction(async (transaction) => {
    const [storedEntry, tournament] = await getDocuments(transaction, [
      reference,
      db.doc(`tournaments/${tournamentId}`),
    ]);
    if (!storedEntry) {
      return;
    }
    // An interrupted sync may have left the entry with the tournament's previous date.
    const entry = tournament
      ? syncEntry(transaction, context, storedEntry, tournament)
      : storedEntry;
    if (!isDue(entry, currentTime)) {
      return;
    }
    if (tournament && getStartInstant(tournament) > currentTime) {
      notify(transaction, context, createReminderNotification(entry));
      transaction.update(reference, { reminderSent: true });
    } else {
      transaction.update(reference, { remindAt: null });
    }
  });
}

export const sendReminders = {
  schedule: 'every 1 minutes',
  handler(context) {
    const parameters = { reminderSent: false, currentTime: context.currentTime };
    return processEachDocument(context.db, dueRemindersQuery, parameters, (entry) =>
      sendReminder(context, entry),
    );
  },
};
