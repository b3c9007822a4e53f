import { FieldValue } from 'firebase-admin/firestore';
import { boolean, object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { idSchema } from '../../domain/schemas.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { getFollowReference, removeFollow } from '../players/followWrites.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocuments } from '../shared/documents.js';
import { readPlayer } from './readPlayer.js';

const getBlockReference = (db, blockerId, blockedId) => db.doc(`blocks/${blockerId}_${blockedId}`);

function listDirections({ blockerId, blockedId }) {
  return [
    [blockerId, blockedId],
    [blockedId, blockerId],
  ];
}

function addBlock(context, block) {
  const { db, currentTime } = context;
  const directions = listDirections(block);
  const reference = getBlockReference(db, block.blockerId, block.blockedId);

  return db.runTransaction(async (transaction) => {
    await readPlayer(transaction, context, block.blockedId);
    const [existingBlock, ...follows] = await getDocuments(transaction, [
      reference,
      ...directions.map(([followerId, targetId]) =>
        getFollowReference(db, { followerId, targetType: 'user', targetId }),
      ),
    ]);
    if (existingBlock) {
      return;
    }
    await consumeDailyLimits(transaction, context, { blocks: 1 });
    transaction.create(reference, encodeTimes({ ...block, createdAt: currentTime }));
    follows.filter(Boolean).forEach((follow) => removeFollow(transaction, context, follow));
    for (const [userId, otherId] of directions) {
      transaction.update(db.doc(`relations/${userId}`), {
        hiddenUserIds: FieldValue.arrayUnion(otherId),
      });
    }
  });
}

/** The two players stay hidden from each other while the opposite block exists. */
export function removeBlock({ db }, block) {
  const { blockerId, blockedId } = block;
  const directions = listDirections(block);

  return db.runTransaction(async (transaction) => {
    const [oppositeBlock, ...relations] = await getDocuments(transaction, [
      getBlockReference(db, blockedId, blockerId),
      ...directions.map(([userId]) => db.doc(`relations/${userId}`)),
    ]);
    transaction.delete(getBlockReference(db, blockerId, blockedId));
    directions.forEach(([userId, otherId], index) => {
      if (!oppositeBlock && relations[index]?.hiddenUserIds.includes(otherId)) {
        transaction.update(db.doc(`relations/${userId}`), {
          hiddenUserIds: FieldValue.arrayRemove(otherId),
        });
      }
    });
  });
}

export const setBlock = {
  schema: object({ userId: idSchema.required(), isBlocked: boolean().required() }),
  handler(context, { userId, isBlocked }) {
    if (userId === context.callerId) {
      throw new AppError('invalidInput', `A player cannot block themselves: userId=${userId}`);
    }
    const block = { blockerId: context.callerId, blockedId: userId };
    return isBlocked ? addBlock(context, block) : removeBlock(context, block);
  },
};
