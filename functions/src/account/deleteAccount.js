import { logger } from 'firebase-functions/logger';
import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { deletedUsersQuery, pendingDeletionsQuery } from '../../domain/queries/account.js';
import { MINUTE_MS } from '../../domain/time.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { removeMedia } from '../feed/removeMedia.js';
import { getDocument, processEachDocument } from '../shared/documents.js';
import { createDisabledAuthUser, deleteAuthUser, readProviderIdentities } from './authUsers.js';
import { erasePlayerData } from './erasePlayerData.js';

// Longer than the timeout of a callable, so every request that began before a deletion has ended.
const SETTLING_DELAY_MS = 2 * MINUTE_MS;
const SECOND_PASS_MAX_AGE_MS = 10 * MINUTE_MS;

const getDeletionReference = (db, userId) => db.doc(`accountDeletions/${userId}`);

/** From this commit on, the rules and the commands refuse the account's tokens. */
function startDeletion(context, userId) {
  const { db, currentTime } = context;
  const userReference = db.doc(`users/${userId}`);
  return db.runTransaction(async (transaction) => {
    const user = await getDocument(transaction, userReference);
    if (user?.deletedAt) {
      return;
    }
    const deletion = {
      avatarUrl: user?.avatarUrl ?? null,
      suspendedIdentities: user?.suspendedAt ? await readProviderIdentities(context, userId) : [],
      createdAt: currentTime,
    };
    transaction.set(userReference, encodeTimes({ deletedAt: currentTime }));
    transaction.set(getDeletionReference(db, userId), encodeTimes(deletion));
  });
}

async function finishDeletion(context, userId) {
  const reference = getDeletionReference(context.db, userId);
  const deletion = await getDocument(context.db, reference);
  if (!deletion) {
    return;
  }
  await deleteAuthUser(context, userId);
  // A suspension outlives the account, or deleting it would be a way to sign up again.
  if (deletion.suspendedIdentities.length > 0) {
    await createDisabledAuthUser(context, userId, deletion.suspendedIdentities);
  }
  await removeMedia(context, deletion.avatarUrl, userId);
  await erasePlayerData(context, userId);
  await reference.delete();
}

/** For an operator: refuses an unknown id, reports a failure, and resumes after one. */
export async function deletePlayer(context, userId) {
  if (!(await getDocument(context.db, context.db.doc(`users/${userId}`)))) {
    throw new AppError('notFound', `Player not found: userId=${userId}`);
  }
  await startDeletion(context, userId);
  await finishDeletion(context, userId);
}

export const deleteAccount = {
  allowsInactiveCaller: true,
  schema: object({}),
  async handler(context) {
    const userId = context.callerId;
    await startDeletion(context, userId);
    await finishDeletion(context, userId).catch((error) =>
      logger.error(`Deletion left to finishAccountDeletions: userId=${userId}`, error),
    );
  },
};

/** Finishes interrupted deletions, and erases what requests in flight wrote during recent ones. */
export const finishAccountDeletions = {
  schedule: 'every 5 minutes',
  async handler(context) {
    const { db, currentTime } = context;
    const latestTime = currentTime - SETTLING_DELAY_MS;
    const earliestTime = currentTime - SECOND_PASS_MAX_AGE_MS;

    await processEachDocument(db, pendingDeletionsQuery, { latestTime }, ({ id }) =>
      finishDeletion(context, id),
    );
    await processEachDocument(db, deletedUsersQuery, { earliestTime, latestTime }, async (user) => {
      await erasePlayerData(context, user.id);
      await db.doc(`users/${user.id}`).set(encodeTimes({ deletedAt: user.deletedAt }));
    });
  },
};
