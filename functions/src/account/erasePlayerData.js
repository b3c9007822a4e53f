import { randomUUID } from 'node:crypto';
import {
  OWNED_DOCUMENT_COLLECTIONS,
  OWNED_DOCUMENT_QUERIES,
} from '../../domain/account/ownedData.js';
import { DELETED_PLAYER_ID } from '../../domain/matches/lineup.js';
import {
  causedNotificationsQuery,
  receivedBlocksQuery,
  receivedReportsQuery,
  teamASessionsQuery,
  teamBSessionsQuery,
  uploadedPostsQuery,
} from '../../domain/queries/account.js';
import { followersQuery, followingQuery } from '../../domain/queries/follows.js';
import { blocksByPlayerQuery } from '../../domain/queries/safety.js';
import { publishedByOrganizerQuery } from '../../domain/queries/tournamentEditor.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { cancelUnlessPast, setTournamentFields } from '../clubs/publishedTournaments.js';
import { releaseManagedClubs } from '../clubs/releaseManagedClubs.js';
import { deletePost } from '../feed/deletePost.js';
import { removeMedia } from '../feed/removeMedia.js';
import { releaseLiveSessions } from '../live/releaseLiveSessions.js';
import { releasePlayerMatches } from '../matches/releasePlayerMatches.js';
import { removeBlock } from '../safety/blocks.js';
import { removeFollows } from '../safety/removeFollows.js';
import { removeLiveSession } from '../safety/removeLiveSession.js';
import { deleteDocuments, forEachDocument, writeEachDocument } from '../shared/bulkOperations.js';

/** A session copies its match's teams, so those that others host name the player too. */
async function removeSessionsOfOtherHosts(context, userId) {
  for (const definition of [teamASessionsQuery, teamBSessionsQuery]) {
    await forEachDocument(context.db, definition, { userId }, (session) =>
      removeLiveSession(context, session),
    );
  }
}

function releaseTournaments(context, organizerId) {
  const { db } = context;
  return forEachDocument(db, publishedByOrganizerQuery, { organizerId }, async (tournament) => {
    await cancelUnlessPast(context, tournament);
    await setTournamentFields(context, tournament.id, { organizerId: DELETED_PLAYER_ID });
  });
}

/** A club keeps the text of its announcements and news, without the player's files. */
function removePosts(context, userId) {
  return forEachDocument(context.db, uploadedPostsQuery, { userId }, async (post) => {
    const isClubText = ['announcement', 'news'].includes(post.kind) && post.caption.trim() !== '';
    if (!isClubText) {
      await deletePost(context, post);
      return;
    }
    await removeMedia(context, post.mediaUrl, userId);
    await context.db
      .doc(`posts/${post.id}`)
      .update({ uploaderId: DELETED_PLAYER_ID, mediaUrl: null, mediaType: null });
  });
}

async function removeRelations(context, userId) {
  const { db } = context;
  await removeFollows(context, followingQuery, { followerId: userId });
  await removeFollows(context, followersQuery, { targetType: 'user', targetId: userId });
  for (const definition of [blocksByPlayerQuery, receivedBlocksQuery]) {
    await forEachDocument(db, definition, { userId }, (block) => removeBlock(context, block));
  }
  await db.doc(`relations/${userId}`).delete();
}

/** An id that contains `userId` is replaced, and its copy is read, so that no phone alerts again. */
function anonymizeNotifications({ db }, userId) {
  const addWrites = (batch, { id, ...notification }, reference) => {
    const anonymized = encodeTimes({
      ...notification,
      actorId: DELETED_PLAYER_ID,
      path: notification.path.replace(userId, DELETED_PLAYER_ID),
      isPushed: true,
    });
    if (id.includes(userId)) {
      const copyReference = db.doc(`notifications/${id.replace(userId, randomUUID())}`);
      batch.delete(reference).set(copyReference, { ...anonymized, isRead: true });
    } else {
      batch.set(reference, anonymized);
    }
  };
  return writeEachDocument(db, causedNotificationsQuery, { userId }, addWrites);
}

async function deleteOwnedDocuments({ db }, userId) {
  for (const definition of [...OWNED_DOCUMENT_QUERIES, receivedReportsQuery]) {
    await deleteDocuments(db, definition, { userId });
  }
  await Promise.all(
    OWNED_DOCUMENT_COLLECTIONS.map((collection) => db.doc(`${collection}/${userId}`).delete()),
  );
}

// Owned documents go last, because the steps before them can still notify the player.
const STEPS = [
  releaseLiveSessions,
  releasePlayerMatches,
  removeSessionsOfOtherHosts,
  releaseManagedClubs,
  releaseTournaments,
  removePosts,
  removeRelations,
  anonymizeNotifications,
  deleteOwnedDocuments,
];

/**
 * Removes a deleted account from everything but validated matches and other players' records of
 * them. Each step finds its remaining work by query, so a second call resumes after a failure.
 */
export async function erasePlayerData(context, userId) {
  for (const runStep of STEPS) {
    await runStep(context, userId);
  }
}
