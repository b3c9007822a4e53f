import { FieldValue } from 'firebase-admin/firestore';
import { createSearchPrefixes } from '../../domain/searchText.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { deleteAuthUser } from '../account/authUsers.js';
import { releaseLiveSessions } from '../live/releaseLiveSessions.js';
import { getDocument } from '../shared/documents.js';
import { readPlayer } from './readPlayer.js';

function updatePlayer(context, userId, getChanges) {
  return context.db.runTransaction(async (transaction) => {
    const user = await readPlayer(transaction, context, userId);
    transaction.update(context.db.doc(`users/${userId}`), getChanges(user));
  });
}

/** The `users` document comes first, because it also stops the tokens already issued. */
export async function suspendAccount(context, userId) {
  await updatePlayer(context, userId, ({ suspendedAt = context.currentTime }) =>
    encodeTimes({ suspendedAt, isRanked: false, searchPrefixes: [] }),
  );
  await context.auth.updateUser(userId, { disabled: true });
  await releaseLiveSessions(context, userId);
}

/** For a deleted account, this removes the disabled Auth user that refuses a new sign-up. */
export async function liftSuspension(context, userId) {
  const user = await getDocument(context.db, context.db.doc(`users/${userId}`));
  if (user?.deletedAt) {
    await deleteAuthUser(context, userId);
    return;
  }
  await updatePlayer(context, userId, ({ matchCount, displayName }) => ({
    suspendedAt: FieldValue.delete(),
    isRanked: matchCount > 0,
    searchPrefixes: createSearchPrefixes(displayName),
  }));
  await context.auth.updateUser(userId, { disabled: false });
}
