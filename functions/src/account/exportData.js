import { object } from 'yup';
import {
  OWNED_DOCUMENT_COLLECTIONS,
  OWNED_DOCUMENT_QUERIES,
} from '../../domain/account/ownedData.js';
import { ownMatchesQuery, uploadedPostsQuery } from '../../domain/queries/account.js';
import { clubsByManagerQuery } from '../../domain/queries/clubs.js';
import { followersQuery, followingQuery } from '../../domain/queries/follows.js';
import { hostedSessionsQuery } from '../../domain/queries/live.js';
import { matchesByInviteQuery } from '../../domain/queries/matches.js';
import { blocksByPlayerQuery } from '../../domain/queries/safety.js';
import { publishedByOrganizerQuery } from '../../domain/queries/tournamentEditor.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { readPlayer } from '../safety/readPlayer.js';
import { getAllDocuments } from '../shared/bulkOperations.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument } from '../shared/documents.js';
import { readAuthUser } from './authUsers.js';

const omitSearchPrefixes = ({ searchPrefixes, ...fields }) => fields;

async function readSignInAccount(context, userId) {
  const { email, displayName, photoURL, providerData, metadata } =
    (await readAuthUser(context, userId)) ?? {};
  return { email, displayName, photoURL, providerData, metadata };
}

/** Other players' answers to invitations, votes and dispute reasons are theirs. */
function keepOwnAnswers(match, userId) {
  const isOwn = (answer) => answer.userId === userId;
  return {
    ...match,
    invites: match.invites.filter(isOwn),
    validations: match.validations.filter(isOwn),
  };
}

async function readOwnedData(db, userId) {
  const entries = await Promise.all([
    ...OWNED_DOCUMENT_COLLECTIONS.map(async (collection) => [
      collection,
      await getDocument(db, db.doc(`${collection}/${userId}`)),
    ]),
    ...OWNED_DOCUMENT_QUERIES.map(async (definition) => [
      definition.collection,
      await getAllDocuments(db, definition, { userId }),
    ]),
  ]);
  return Object.fromEntries(entries);
}

/** Returns JSON text. `relations` is left out, because it would reveal who blocked the player. */
export async function createExport(context, userId) {
  const { db, currentTime } = context;
  const list = (definition, parameters = { userId }) => getAllDocuments(db, definition, parameters);
  const declinedMatches = await list(matchesByInviteQuery, {
    invite: { userId, status: 'declined' },
  });

  const data = {
    exportedAt: currentTime,
    profile: omitSearchPrefixes(await readPlayer(db, context, userId)),
    signInAccount: await readSignInAccount(context, userId),
    matches: (await list(ownMatchesQuery)).map((match) => keepOwnAnswers(match, userId)),
    declinedMatchIds: declinedMatches.map(({ id }) => id),
    posts: await list(uploadedPostsQuery),
    following: await list(followingQuery, { followerId: userId }),
    followers: await list(followersQuery, { targetType: 'user', targetId: userId }),
    blocks: await list(blocksByPlayerQuery),
    managedClubs: (await list(clubsByManagerQuery)).map(omitSearchPrefixes),
    tournaments: await list(publishedByOrganizerQuery, { organizerId: userId }),
    liveSessions: await list(hostedSessionsQuery, { hostId: userId }),
    ...(await readOwnedData(db, userId)),
  };
  // Encoded times are dates, which JSON writes in ISO 8601.
  return JSON.stringify(encodeTimes(data), null, 2);
}

export const exportData = {
  schema: object({}),
  async handler(context) {
    await context.db.runTransaction((transaction) =>
      consumeDailyLimits(transaction, context, { exports: 1 }),
    );
    return createExport(context, context.callerId);
  },
};
