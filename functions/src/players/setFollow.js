import { boolean, object, string } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { FOLLOW_TARGETS } from '../../domain/follows.js';
import { paths } from '../../domain/links.js';
import { isActivePlayer } from '../../domain/profile.js';
import { idSchema } from '../../domain/schemas.js';
import { DAY_MS } from '../../domain/time.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocuments } from '../shared/documents.js';
import { notify } from '../shared/notify.js';
import { addFollow, getFollowReference, removeFollow } from './followWrites.js';

const MAX_FOLLOWING_COUNT = 2000;

function assertCanFollow({ caller, relations, target, targetType, targetId }) {
  const isAvailable = targetType === 'user' ? isActivePlayer(target) : target?.isArchived === false;
  if (!isAvailable) {
    throw new AppError('notFound', `Follow target not found: ${targetType}=${targetId}`);
  }
  if (targetId === caller.id || relations.hiddenUserIds.includes(targetId)) {
    throw new AppError('playerUnavailable', `Follow refused: targetId=${targetId}`);
  }
  if (caller.followingCount >= MAX_FOLLOWING_COUNT) {
    throw new AppError('followLimitReached', `Follow limit reached: ${MAX_FOLLOWING_COUNT}`, {
      values: { limit: MAX_FOLLOWING_COUNT },
    });
  }
}

export const setFollow = {
  schema: object({
    targetType: string().required().oneOf(Object.keys(FOLLOW_TARGETS)),
    targetId: idSchema.required(),
    isFollowing: boolean().required(),
  }),
  handler(context, { targetType, targetId, isFollowing }) {
    const { db, caller, callerId, currentTime } = context;
    const follow = { followerId: callerId, targetType, targetId };
    const eventKey = `follower_${callerId}`;

    return db.runTransaction(async (transaction) => {
      const [existingFollow, relations, target, lastNotification] = await getDocuments(
        transaction,
        [
          getFollowReference(db, follow),
          db.doc(`relations/${callerId}`),
          db.doc(`${FOLLOW_TARGETS[targetType].collection}/${targetId}`),
          db.doc(`notifications/${targetId}_${eventKey}`),
        ],
      );
      if (isFollowing === Boolean(existingFollow)) {
        return;
      }
      if (!isFollowing) {
        removeFollow(transaction, context, follow, target.deletedAt ? [targetId] : []);
        return;
      }

      assertCanFollow({ caller, relations, target, targetType, targetId });
      await consumeDailyLimits(transaction, context, { follows: 1 });
      addFollow(transaction, context, follow);

      const isRepeat = lastNotification && currentTime - lastNotification.createdAt < DAY_MS;
      if (targetType === 'user' && !isRepeat) {
        notify(transaction, context, {
          userId: targetId,
          eventKey,
          type: 'newFollower',
          actorId: callerId,
          path: paths.player(callerId),
        });
      }
    });
  },
};
