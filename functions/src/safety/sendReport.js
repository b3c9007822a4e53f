import { string } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { REPORT_TARGETS, reportSchema } from '../../domain/safety/reports.js';
import { idSchema } from '../../domain/schemas.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocuments } from '../shared/documents.js';

/** A player has one report per target, which a different one replaces. */
export const sendReport = {
  schema: reportSchema.shape({
    targetType: string().required().oneOf(Object.keys(REPORT_TARGETS)),
    targetId: idSchema.required(),
  }),
  handler(context, input) {
    const { db, callerId, currentTime } = context;
    const { targetType, targetId, reason, comment } = input;
    const { collection, userField } = REPORT_TARGETS[targetType];
    const reference = db.doc(`reports/${callerId}_${targetType}_${targetId}`);

    return db.runTransaction(async (transaction) => {
      const [previousReport, target] = await getDocuments(transaction, [
        reference,
        db.doc(`${collection}/${targetId}`),
      ]);
      if (!target || target.deletedAt) {
        throw new AppError('notFound', `Report target not found: ${targetType}=${targetId}`);
      }
      if (previousReport?.reason === reason && previousReport.comment === comment) {
        return;
      }
      await consumeDailyLimits(transaction, context, { reports: 1 });
      const reportedUserId = target[userField] ?? null;
      transaction.set(
        reference,
        encodeTimes({ ...input, reporterId: callerId, reportedUserId, createdAt: currentTime }),
      );
    });
  },
};
