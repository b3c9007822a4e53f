import { FieldValue } from 'firebase-admin/firestore';
import { FOLLOW_TARGETS, getFollowId } from '../../domain/follows.js';
import { encodeTimes } from '../../domain/timeFields.js';

export function getFollowReference(db, follow) {
  return db.doc(`follows/${getFollowId(follow)}`);
}

function updateFollowerCount(transaction, db, { targetType, targetId }, amount) {
  transaction.update(db.doc(`${FOLLOW_TARGETS[targetType].collection}/${targetId}`), {
    followerCount: FieldValue.increment(amount),
  });
}

function updateFollowing(transaction, db, { followerId, targetType, targetId }, amount) {
  transaction.update(db.doc(`users/${followerId}`), {
    followingCount: FieldValue.increment(amount),
  });
  transaction.update(db.doc(`relations/${followerId}`), {
    [FOLLOW_TARGETS[targetType].relationsField]:
      amount > 0 ? FieldValue.arrayUnion(targetId) : FieldValue.arrayRemove(targetId),
  });
}

/** Writes a follow that the transaction has read as missing. */
export function addFollow(transaction, { db, currentTime }, follow) {
  transaction.create(
    getFollowReference(db, follow),
    encodeTimes({ ...follow, createdAt: currentTime }),
  );
  updateFollowing(transaction, db, follow, 1);
  updateFollowerCount(transaction, db, follow, 1);
}

/** Removes a follow that the transaction has read. The documents of `deletedUserIds` stay as they are. */
export function removeFollow(transaction, { db }, follow, deletedUserIds = []) {
  transaction.delete(getFollowReference(db, follow));
  if (!deletedUserIds.includes(follow.followerId)) {
    updateFollowing(transaction, db, follow, -1);
  }
  if (!deletedUserIds.includes(follow.targetId)) {
    updateFollowerCount(transaction, db, follow, -1);
  }
}
