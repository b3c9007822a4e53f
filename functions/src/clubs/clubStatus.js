import { paths } from '../../domain/links.js';
import { clubsByVerificationQuery } from '../../domain/queries/clubs.js';
import { publishedByClubQuery } from '../../domain/queries/tournamentEditor.js';
import { forEachDocument, getAllDocuments } from '../shared/bulkOperations.js';
import { notify } from '../shared/notify.js';
import { cancelUnlessPast, setTournamentFields } from './publishedTournaments.js';
import { readClub } from './readClub.js';

export async function listUnverifiedClubs({ db }) {
  const parameters = { isArchived: false, isVerified: false };
  const clubs = await getAllDocuments(db, clubsByVerificationQuery, parameters);
  return clubs.map(({ id, name, address, region, managerIds, createdAt }) => ({
    clubId: id,
    name,
    address,
    region,
    managerIds,
    createdAt,
  }));
}

/** Sets the label of the club and of its tournaments. */
export async function setClubVerification(context, clubId, isVerified) {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    const club = await readClub(transaction, context, clubId);
    transaction.update(db.doc(`clubs/${clubId}`), { isVerified });
    for (const userId of isVerified && !club.isVerified ? club.managerIds : []) {
      notify(transaction, context, {
        userId,
        eventKey: `verified_${clubId}`,
        type: 'clubVerified',
        path: paths.club(clubId),
        values: { clubName: club.name },
      });
    }
  });
  await forEachDocument(db, publishedByClubQuery, { clubId }, ({ id }) =>
    setTournamentFields(context, id, { isClubUnverified: !isVerified }),
  );
}

/** Closes the club and cancels its tournaments. Its managers go last, so that a retry finds it. */
export async function archiveClub(context, clubId) {
  const { db } = context;
  const reference = db.doc(`clubs/${clubId}`);
  await readClub(db, context, clubId);
  await reference.update({ isArchived: true });
  await forEachDocument(db, publishedByClubQuery, { clubId }, (tournament) =>
    cancelUnlessPast(context, tournament),
  );
  await reference.update({ managerIds: [] });
}
