import { number, object, string } from 'yup';
import { AppError } from '../../domain/AppError.js';
import {
  createUserDocument,
  EMPTY_RELATIONS,
  isActivePlayer,
  LANGUAGES,
  profileSchema,
} from '../../domain/profile.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { getDocument } from '../shared/documents.js';

export const createProfile = {
  allowsInactiveCaller: true,
  schema: object({
    profile: profileSchema.required().noUnknown(),
    position: object({
      lat: number().required().min(-90).max(90),
      lng: number().required().min(-180).max(180),
    })
      .nullable()
      .defined(),
    language: string().required().oneOf(LANGUAGES),
  }),
  handler({ db, callerId, currentTime }, { profile, position, language }) {
    return db.runTransaction(async (transaction) => {
      const userReference = db.doc(`users/${callerId}`);
      const existingUser = await getDocument(transaction, userReference);
      if (isActivePlayer(existingUser)) {
        return;
      }
      if (existingUser) {
        throw new AppError('inactiveAccount', `Inactive account: callerId=${callerId}`);
      }
      const { homeClubId } = profile;
      if (homeClubId && !(await getDocument(transaction, db.doc(`clubs/${homeClubId}`)))) {
        throw new AppError('notFound', `Club not found: homeClubId=${homeClubId}`);
      }

      const user = createUserDocument({ userId: callerId, profile, position, currentTime });
      transaction.create(userReference, encodeTimes(user));
      transaction.set(db.doc(`relations/${callerId}`), EMPTY_RELATIONS);
      transaction.set(db.doc(`settings/${callerId}`), { language, mutedCategories: [] });
    });
  },
};
