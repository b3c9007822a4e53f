import { clubsByImageUploaderQuery, clubsByManagerQuery } from '../../domain/queries/clubs.js';
import { forEachDocument } from '../shared/bulkOperations.js';
import { removeClubImages } from './clubImages.js';
import { archiveClub } from './clubStatus.js';
import { readClub } from './readClub.js';

async function releaseClub(context, clubId, userId) {
  const { db } = context;
  const isSoleManager = await db.runTransaction(async (transaction) => {
    const club = await readClub(transaction, context, clubId);
    const managerIds = club.managerIds.filter((managerId) => managerId !== userId);
    const hasOtherManagers = managerIds.length > 0;
    transaction.update(
      db.doc(`clubs/${clubId}`),
      hasOtherManagers ? { managerIds } : { isArchived: true },
    );
    return !hasOtherManagers;
  });
  if (isSoleManager) {
    await archiveClub(context, clubId);
  }
}

/** Removes a deleted account and its images from every club, and archives those left unmanaged. */
export async function releaseManagedClubs(context, userId) {
  const { db } = context;
  await forEachDocument(db, clubsByManagerQuery, { userId }, async (club) => {
    await removeClubImages(context, club, userId);
    await releaseClub(context, club.id, userId);
  });
  await forEachDocument(db, clubsByImageUploaderQuery, { userId }, (club) =>
    removeClubImages(context, club, userId),
  );
}
