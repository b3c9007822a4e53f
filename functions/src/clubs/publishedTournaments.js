// Changes that the server makes to the tournaments of a club or an organizer. Each is safe to repeat.
import { isPastTournament } from '../../domain/tournaments/dates.js';
import { syncScheduleEntries } from '../schedule/syncScheduleEntries.js';
import { getDocument } from '../shared/documents.js';
import { saveTournament } from '../tournaments/saveTournament.js';
import { deleteTournaments } from '../tournaments/writeTournaments.js';

export function setTournamentFields(context, tournamentId, fields) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const tournament = await getDocument(transaction, db.doc(`tournaments/${tournamentId}`));
    if (tournament) {
      await saveTournament(transaction, context, { ...tournament, ...fields });
    }
  });
}

export async function cancelUnlessPast(context, tournament) {
  if (!isPastTournament(tournament, context.currentTime)) {
    await setTournamentFields(context, tournament.id, { status: 'cancelled' });
    await syncScheduleEntries(context, { ...tournament, status: 'cancelled' });
  }
}

export async function removeTournament(context, tournament) {
  await cancelUnlessPast(context, tournament);
  await deleteTournaments(context, [tournament]);
}
