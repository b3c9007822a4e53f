import { AppError } from '../../domain/AppError.js';
import { isTournamentOwner } from '../../domain/tournamentEditor/publishing.js';
import { getRegionDate } from '../../domain/tournaments/dates.js';
import { getDocument } from '../shared/documents.js';

/** Refuses a caller who does not own `tournament`. Resolves with its club, or null. */
export async function assertOwner(transaction, { db, caller }, tournament) {
  const { id, clubId } = tournament;
  const club = clubId && (await getDocument(transaction, db.doc(`clubs/${clubId}`)));
  if (!isTournamentOwner(caller, tournament, club ? [club] : [])) {
    throw new AppError('forbidden', `Not an owner: callerId=${caller.id}, tournamentId=${id}`);
  }
  return club;
}

export function assertDateNotElapsed({ currentTime }, date, region) {
  if (date < getRegionDate(region, currentTime)) {
    throw new AppError('tournamentDateElapsed', `Elapsed date: date=${date}, region=${region}`);
  }
}
