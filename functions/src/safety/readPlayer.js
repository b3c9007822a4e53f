import { AppError } from '../../domain/AppError.js';
import { getDocument } from '../shared/documents.js';

/** Resolves the `users` document of an active or suspended player, and refuses any other id. */
export async function readPlayer(reader, { db }, userId) {
  const user = await getDocument(reader, db.doc(`users/${userId}`));
  if (!user || user.deletedAt) {
    throw new AppError('notFound', `Player not found: userId=${userId}`);
  }
  return user;
}
