import { CLUB_IMAGE_FIELDS, getUploaderId } from '../../domain/clubs/club.js';
import { allClubPostsQuery, clubMembersQuery } from '../../domain/queries/clubs.js';
import { followersQuery } from '../../domain/queries/follows.js';
import { publishedByClubQuery } from '../../domain/queries/tournamentEditor.js';
import { archiveClub } from '../clubs/clubStatus.js';
import { removeTournament } from '../clubs/publishedTournaments.js';
import { deletePost } from '../feed/deletePost.js';
import { removeMedia } from '../feed/removeMedia.js';
import { forEachDocument, writeEachDocument } from '../shared/bulkOperations.js';
import { removeFollows } from './removeFollows.js';

/** Deletes a club with all that it published. Archiving it first stops new posts and follows. */
export async function removeClub(context, club) {
  const { db } = context;
  const clubId = club.id;
  await archiveClub(context, clubId);
  await forEachDocument(db, publishedByClubQuery, { clubId }, (tournament) =>
    removeTournament(context, tournament),
  );
  await forEachDocument(db, allClubPostsQuery, { clubId }, (post) => deletePost(context, post));
  await removeFollows(context, followersQuery, { targetType: 'club', targetId: clubId });
  await writeEachDocument(db, clubMembersQuery, { clubId }, (batch, _user, reference) =>
    batch.update(reference, { homeClubId: null }),
  );
  for (const field of CLUB_IMAGE_FIELDS) {
    await removeMedia(context, club[field], getUploaderId(club[field]));
  }
  await db.doc(`clubs/${clubId}`).delete();
}
