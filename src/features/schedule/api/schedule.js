import { AppError } from '@rebond/functions/domain/AppError';
import { playerScheduleQuery } from '@rebond/functions/domain/queries/schedule';
import {
  createEntry,
  getEntryPath,
  isSchedulable,
  MAX_ENTRY_COUNT,
} from '@rebond/functions/domain/schedule/entries';
import { encodeTimes } from '@rebond/functions/domain/timeFields';
import { doc, runTransaction } from 'firebase/firestore';
import { assertOnline } from '../../../api/errors';
import { watchDocuments } from '../../../api/firestore';
import { fetchTournament } from '../../tournamentDetail/api/tournament';

export function watchSchedule(firebase, userId) {
  return watchDocuments(firebase, playerScheduleQuery, { userId }, { pageSize: MAX_ENTRY_COUNT });
}

/**
 * A plain write reaches the listener before the server, and waits in memory when the network drops,
 * so the screen would show a change that closing the app loses. A transaction commits or fails.
 */
async function commitWrite({ firestore }, addWrite) {
  assertOnline();
  await runTransaction(firestore, async (transaction) => addWrite(transaction), { maxAttempts: 1 });
}

/** Reads the tournament first, because the copy on screen may have an outdated date. */
export async function saveEntry(firebase, { userId, tournamentId, reminder }) {
  assertOnline();
  const tournament = await fetchTournament(firebase, tournamentId);
  const currentTime = Date.now();
  if (!tournament) {
    throw new AppError('notFound', `Tournament not found: tournamentId=${tournamentId}`);
  }
  if (!isSchedulable(tournament, currentTime)) {
    throw new AppError('tournamentClosed', `Cancelled or ended: tournamentId=${tournamentId}`);
  }
  const entry = createEntry({ userId, tournament, reminder, currentTime });
  const reference = doc(firebase.firestore, getEntryPath(userId, tournamentId));
  await commitWrite(firebase, (transaction) => transaction.set(reference, encodeTimes(entry)));
  return entry;
}

export function deleteEntry(firebase, { userId, tournamentId }) {
  const reference = doc(firebase.firestore, getEntryPath(userId, tournamentId));
  return commitWrite(firebase, (transaction) => transaction.delete(reference));
}
