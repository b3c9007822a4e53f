import { object, string } from 'yup';
import { AppError } from '../../domain/AppError.js';
import {
  canManageClub,
  clubSchema,
  createClubDocument,
  createClubFields,
} from '../../domain/clubs/club.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocuments } from '../shared/documents.js';

export const createClub = {
  schema: object({
    clubId: string()
      .required()
      .matches(/^[A-Za-z0-9]{1,40}$/),
    values: clubSchema.required().noUnknown(),
  }),
  handler(context, { clubId, values }) {
    const { db, callerId, currentTime } = context;
    const reference = db.doc(`clubs/${clubId}`);

    return db.runTransaction(async (transaction) => {
      // Posts and follows name players and clubs in one field, so a club cannot take a player's id.
      const [club, user] = await getDocuments(transaction, [reference, db.doc(`users/${clubId}`)]);
      // A retry after a lost response, whose values the player may have changed since.
      if (club && canManageClub(club, callerId)) {
        if (!club.isVerified) {
          transaction.update(reference, createClubFields(values));
        }
        return;
      }
      if (club || user) {
        throw new AppError('forbidden', `Id already in use: clubId=${clubId}`);
      }
      await consumeDailyLimits(transaction, context, { clubs: 1 });
      transaction.create(
        reference,
        encodeTimes(createClubDocument({ values, managerId: callerId, currentTime })),
      );
    });
  },
};
