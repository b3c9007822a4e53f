import { splitIntoChunks } from '../collections.js';
import { MAX_DISJUNCTION_COUNT } from '../queryDefinition.js';

/** Returns the authors of a player's feed as `{ authorType, authorIds }`, one entry per query. */
export function createAuthorChunks(userId, { followedUserIds, followedClubIds, hiddenUserIds }) {
  const userIds = [userId, ...followedUserIds.filter((id) => !hiddenUserIds.includes(id))];
  return Object.entries({ user: userIds, club: followedClubIds }).flatMap(([authorType, ids]) =>
    splitIntoChunks(ids, MAX_DISJUNCTION_COUNT).map((authorIds) => ({ authorType, authorIds })),
  );
}

/** Firestore's order for `createdAt` descending, then id descending. */
export function compareNewestFirst(left, right) {
  return (
    right.createdAt - left.createdAt || Number(right.id > left.id) - Number(right.id < left.id)
  );
}

/** Merges the pages that each author chunk returned for the same cursor. */
export function mergePostPages(pages, pageSize) {
  const items = pages.flat().sort(compareNewestFirst).slice(0, pageSize);
  const lastPost = items[pageSize - 1];
  return { items, nextCursor: lastPost ? [lastPost.createdAt, lastPost.id] : null };
}

/**
 * Applies `livePage`, the current first page, to `loadedPosts`. Returns `posts`, updated and
 * without the deleted ones, and `newPosts`, which are newer than all of `loadedPosts`.
 */
export function applyLivePage(loadedPosts, livePage) {
  const livePostsById = new Map(livePage.items.map((post) => [post.id, post]));
  const lastLivePost = livePage.items[livePage.items.length - 1];
  const isAfterLivePage = (post) =>
    livePage.nextCursor !== null && compareNewestFirst(post, lastLivePost) > 0;

  return {
    posts: loadedPosts
      .filter((post) => livePostsById.has(post.id) || isAfterLivePage(post))
      .map((post) => livePostsById.get(post.id) ?? post),
    newPosts: livePage.items.filter(
      (post) => loadedPosts.length === 0 || compareNewestFirst(post, loadedPosts[0]) < 0,
    ),
  };
}
