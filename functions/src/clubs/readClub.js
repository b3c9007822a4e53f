import { AppError } from '../../domain/AppError.js';
import { canManageClub } from '../../domain/clubs/club.js';
import { getDocument } from '../shared/documents.js';

export async function readClub(reader, { db }, clubId) {
  const club = await getDocument(reader, db.doc(`clubs/${clubId}`));
  if (!club) {
    throw new AppError('notFound', `Club not found: clubId=${clubId}`);
  }
  return club;
}

/** Refuses a caller who does not manage the club. */
export async function readManagedClub(transaction, context, clubId) {
  const club = await readClub(transaction, context, clubId);
  if (!canManageClub(club, context.callerId)) {
    throw new AppError(
      'forbidden',
      `Not a manager: callerId=${context.callerId}, clubId=${clubId}`,
    );
  }
  return club;
}
