import { paths } from '../../domain/links.js';
import { livePaths } from '../../domain/live/session.js';
import { followersQuery } from '../../domain/queries/follows.js';
import { getDocument, getDocuments, iteratePages } from '../shared/documents.js';
import { notify } from '../shared/notify.js';

/** Skips the players who were already told about this match, by a retry or by another host. */
function notifyOnce(context, { matchId, hostId, venueText }, userIds) {
  const { db } = context;
  const eventKey = `live_${matchId}`;
  const references = userIds.map((userId) => db.doc(`notifications/${userId}_${eventKey}`));

  return db.runTransaction(async (transaction) => {
    const notifications = await getDocuments(transaction, references);
    for (const userId of userIds.filter((_userId, index) => !notifications[index])) {
      notify(transaction, context, {
        userId,
        eventKey,
        type: 'liveStarted',
        path: paths.live(matchId),
        actorId: hostId,
        values: { venueText },
      });
    }
  });
}

async function notifyFollowers(context, session) {
  const { db } = context;
  const { hiddenUserIds } = await getDocument(db, db.doc(`relations/${session.hostId}`));
  const target = { targetType: 'user', targetId: session.hostId };

  for await (const follows of iteratePages(db, followersQuery, target)) {
    const userIds = follows
      .map(({ followerId }) => followerId)
      .filter((userId) => !hiddenUserIds.includes(userId));
    await notifyOnce(context, session, userIds);
  }
}

/** Runs after the start has returned, so that the host never waits for the notifications. */
export const announceLiveSession = {
  event: 'created',
  document: 'liveAnnouncements/{announcementId}',
  async handler(context, { matchId, hostId }) {
    const { db } = context;
    const session = await getDocument(db, db.doc(livePaths.session(matchId)));
    if (session?.state === 'live' && session.hostId === hostId) {
      await notifyFollowers(context, session);
    }
    await db.doc(livePaths.announcement(matchId, hostId)).delete();
  },
};
