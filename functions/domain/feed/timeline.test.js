import { EMPTY_RELATIONS } from '../profile.js';
import { applyLivePage, createAuthorChunks, mergePostPages } from './timeline.js';

const buildPosts = (...times) => times.map((createdAt) => ({ id: `post-${createdAt}`, createdAt }));
const buildPage = (...times) => mergePostPages([buildPosts(...times)], 3);

test('a feed has its own player and none of the hidden ones', () => {
  const relations = { ...EMPTY_RELATIONS, followedUserIds: ['a', 'b'], hiddenUserIds: ['b'] };
  expect(createAuthorChunks('me', relations)).toEqual([
    { authorType: 'user', authorIds: ['me', 'a'] },
  ]);
});

describe('applyLivePage', () => {
  test('keeps a newer post out of the list', () => {
    expect(applyLivePage(buildPosts(5, 4, 3), buildPage(6, 5, 4))).toEqual({
      posts: buildPosts(5, 4, 3),
      newPosts: buildPosts(6),
    });
  });

  test('removes a deleted post', () => {
    expect(applyLivePage(buildPosts(5, 4, 3), buildPage(5, 3, 2)).posts).toEqual(buildPosts(5, 3));
  });

  test('removes the oldest post of a short feed', () => {
    expect(applyLivePage(buildPosts(5, 4), buildPage(5)).posts).toEqual(buildPosts(5));
  });

  test('updates a post in the list', () => {
    const livePost = { ...buildPosts(5)[0], reactionCounts: { fire: 1 } };
    expect(applyLivePage(buildPosts(5), { items: [livePost], nextCursor: null }).posts).toEqual([
      livePost,
    ]);
  });
});
