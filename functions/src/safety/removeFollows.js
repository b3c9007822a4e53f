import { FOLLOW_TARGETS } from '../../domain/follows.js';
import { getFollowReference, removeFollow } from '../players/followWrites.js';
import { forEachDocument } from '../shared/bulkOperations.js';
import { getDocuments } from '../shared/documents.js';

/** Removes every follow that the query finds, and corrects the counters of whoever remains. */
export function removeFollows(context, definition, parameters) {
  const { db } = context;
  return forEachDocument(db, definition, parameters, (follow) =>
    db.runTransaction(async (transaction) => {
      const [currentFollow, ...sides] = await getDocuments(transaction, [
        getFollowReference(db, follow),
        db.doc(`users/${follow.followerId}`),
        db.doc(`${FOLLOW_TARGETS[follow.targetType].collection}/${follow.targetId}`),
      ]);
      const deletedIds = [follow.followerId, follow.targetId].filter(
        (_id, index) => !sides[index] || sides[index].deletedAt,
      );
      if (currentFollow) {
        removeFollow(transaction, context, follow, deletedIds);
      }
    }),
  );
}
