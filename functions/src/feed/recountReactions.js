import { FieldValue } from 'firebase-admin/firestore';
import { EMOJIS } from '../../domain/feed/reactions.js';
import { postReactionsQuery } from '../../domain/queries/feed.js';
import { buildQuery, getDocument } from '../shared/documents.js';

/** Counts from the stored reactions, so repeated and reordered events give the same result. */
export const recountReactions = {
  event: 'written',
  document: 'reactions/{reactionId}',
  handler({ db }, { postId }) {
    const postReference = db.doc(`posts/${postId}`);

    return db.runTransaction(async (transaction) => {
      if (!(await getDocument(transaction, postReference))) {
        return;
      }
      const countEntries = await Promise.all(
        Object.keys(EMOJIS).map(async (emoji) => {
          const countQuery = buildQuery(db, postReactionsQuery, { postId, emoji }).count();
          return [emoji, (await transaction.get(countQuery)).data().count];
        }),
      );
      transaction.update(postReference, {
        reactionCounts: Object.fromEntries(countEntries),
        recountedAt: FieldValue.serverTimestamp(),
      });
    });
  },
};
