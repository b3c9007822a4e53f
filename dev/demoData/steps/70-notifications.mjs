import { paths } from '../../../functions/domain/links.js';
import { formatSubmittedSets } from '../../../functions/domain/matches/sets.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { getDocuments, readSnapshot } from '../../../functions/src/shared/documents.js';
import { TEST_ACCOUNTS } from '../../testAccounts.mjs';
import { writeDocuments } from '../writeDocuments.mjs';

const MATCH_STATES = ['invited', 'ready', 'pending_validation', 'disputed', 'cancelled'];
const RECENT_EVENT_COUNT = 4;

/** Returns the event that brought the match to its state, if `userId` was notified of it. */
function describeMatchEvent(match, userId) {
  const { state, creatorId, submittedBy, invites, validations } = match;
  const isInvited = invites.some(
    (invite) => invite.userId === userId && invite.status === 'pending',
  );
  const disputerId = validations.find(({ vote }) => vote === 'dispute')?.userId;
  const eventsByState = {
    invited: isInvited && { type: 'matchInvitation', actorId: creatorId, ageHours: 1.2 },
    ready: { type: 'matchReady', actorId: null, ageHours: 26.5, isRead: true },
    pending_validation: { type: 'resultSubmitted', actorId: submittedBy, ageHours: 19.9 },
    disputed: { type: 'resultDisputed', actorId: disputerId, ageHours: 19.4 },
    cancelled: { type: 'matchCancelled', actorId: creatorId, ageHours: 44.3, isRead: true },
  };
  const event = match.playerIds.includes(userId) && eventsByState[state];
  return event && event.actorId !== userId ? event : null;
}

function listMatchNotifications(matches, userId, currentTime) {
  return matches.flatMap((match) => {
    const event = describeMatchEvent(match, userId);
    if (!event) {
      return [];
    }
    const { ageHours, ...fields } = event;
    const score = match.submittedBy ? formatSubmittedSets(match) : null;
    return {
      ...fields,
      eventKey: `${event.type}_${match.id}`,
      path: paths.match(match.id),
      values: { venueText: match.venueText, score },
      createdAt: currentTime - Math.round(ageHours * HOUR_MS),
    };
  });
}

function selectRecent(events, timeField) {
  return [...events]
    .sort((left, right) => right[timeField] - left[timeField])
    .slice(0, RECENT_EVENT_COUNT);
}

async function listResultNotifications(db, userId) {
  const { docs } = await db.collection('pointsChanges').where('userId', '==', userId).get();
  return selectRecent(docs.map(readSnapshot), 'at').map((change) => ({
    type: 'matchValidated',
    eventKey: `validated_${change.matchId}`,
    path: paths.match(change.matchId),
    values: { isWin: change.isWin, delta: change.delta, pointsAfter: change.pointsAfter },
    createdAt: change.at,
    isRead: true,
  }));
}

function listFollowerNotifications(follows, userId) {
  const ownFollows = follows.filter(({ targetId }) => targetId === userId);
  return selectRecent(ownFollows, 'createdAt').map(({ followerId, createdAt }) => ({
    type: 'newFollower',
    eventKey: `follower_${followerId}`,
    actorId: followerId,
    path: paths.player(followerId),
    createdAt,
    isRead: true,
  }));
}

export async function seed({ db, currentTime }, { follows }) {
  const matchReferences = MATCH_STATES.map((state) => db.doc(`matches/demo-match-${state}`));
  const matches = await getDocuments(db, matchReferences);

  for (const { id: userId } of TEST_ACCOUNTS) {
    const notifications = [
      ...listMatchNotifications(matches, userId, currentTime),
      ...(await listResultNotifications(db, userId)),
      ...listFollowerNotifications(follows, userId),
    ];
    await writeDocuments(
      db,
      notifications.map(({ eventKey, ...fields }) => [
        `notifications/${userId}_${eventKey}`,
        { userId, actorId: null, values: {}, isRead: false, isPushed: true, ...fields },
      ]),
    );
  }
}
