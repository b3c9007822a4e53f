import { object, string } from 'yup';
import { CLUB_IMAGE_FIELDS, createImageUpdate, getUploaderId } from '../../domain/clubs/club.js';
import { idSchema } from '../../domain/schemas.js';
import { assertOwnMediaUrl } from '../feed/mediaBaseUrl.js';
import { removeMedia } from '../feed/removeMedia.js';
import { readClub, readManagedClub } from './readClub.js';

const MAX_URL_LENGTH = 500;

/** A command, because the replaced file may be another manager's, which only the server removes. */
export const setClubImage = {
  schema: object({
    clubId: idSchema.required(),
    field: string().required().oneOf(CLUB_IMAGE_FIELDS),
    url: string().max(MAX_URL_LENGTH).nullable().defined(),
  }),
  async handler(context, { clubId, field, url }) {
    const { db } = context;
    if (url !== null) {
      await assertOwnMediaUrl(context, url);
    }
    const previousUrl = await db.runTransaction(async (transaction) => {
      const club = await readManagedClub(transaction, context, clubId);
      transaction.update(db.doc(`clubs/${clubId}`), createImageUpdate(club, { [field]: url }));
      return club[field];
    });
    if (previousUrl !== url) {
      await removeMedia(context, previousUrl, getUploaderId(previousUrl));
    }
  },
};

/** Removes the logo or cover that `uploaderId` uploaded: the files first, so that a retry finds them. */
export async function removeClubImages(context, club, uploaderId) {
  const { db } = context;
  for (const field of CLUB_IMAGE_FIELDS) {
    await removeMedia(context, club[field], uploaderId);
  }
  await db.runTransaction(async (transaction) => {
    const currentClub = await readClub(transaction, context, club.id);
    const fields = CLUB_IMAGE_FIELDS.filter(
      (field) => getUploaderId(currentClub[field]) === uploaderId,
    );
    const changes = Object.fromEntries(fields.map((field) => [field, null]));
    transaction.update(db.doc(`clubs/${club.id}`), createImageUpdate(currentClub, changes));
  });
}
