import { AppError } from '../../domain/AppError.js';
import { getDocument } from '../shared/documents.js';

/** Refuses when a block, in either direction, separates the caller from one of `userIds`. */
export async function assertNotBlocked(transaction, { db, callerId }, userIds) {
  const { hiddenUserIds } = await getDocument(transaction, db.doc(`relations/${callerId}`));
  if (userIds.some((userId) => hiddenUserIds.includes(userId))) {
    throw new AppError('playerUnavailable', `Blocked player: callerId=${callerId}`);
  }
}
