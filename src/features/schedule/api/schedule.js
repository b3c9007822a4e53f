import { AppError } from '@rebond/functions/domain/AppError';
import { playerScheduleQuery } from '@rebond/functions/domain/queries/schedule';
import {
  createEntry,
  getEntryPath,
  isSchedulable,
  MAX_ENTRY_COUNT,
} from '@rebond/functions/domain/schedule/entries';
import { assertOnline } from '../../../api/errors';
import { deleteDocument, setDocument, watchDocuments } from '../../../api/firestore';
import { fetchTournament } from '../../tournamentDetail/api/tournament';

export function watchSchedule(firebase, userId) {
  return watchDocuments(firebase, playerScheduleQuery, { userId }, { pageSize: MAX_ENTRY_COUNT });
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
  await setDocument(firebase, getEntryPath(userId, tournamentId), entry);
  return entry;
}

export function deleteEntry(firebase, { userId, tournamentId }) {
  return deleteDocument(firebase, getEntryPath(userId, tournamentId));
}
