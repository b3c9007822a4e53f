import { groupStories } from './stories.js';

function buildStory(authorId, createdAt) {
  const id = `${authorId}-${createdAt}`;
  return { id, authorType: 'user', authorId, createdAt, expiresAt: createdAt + 100 };
}

function getGroupedIds(stories, options) {
  const groups = groupStories(stories, {
    userId: 'me',
    seenStoryIds: [],
    currentTime: 0,
    ...options,
  });
  return groups.map((group) => group.stories.map(({ id }) => id));
}

test("an author's stories play oldest first", () => {
  expect(getGroupedIds([buildStory('a', 2), buildStory('a', 1)])).toEqual([['a-1', 'a-2']]);
});

test('a story is hidden from its expiry time', () => {
  const stories = [buildStory('a', 1), buildStory('b', 2)];
  expect(getGroupedIds(stories, { currentTime: 101 })).toEqual([['b-2']]);
});

test('own stories come first, then unseen ones, then seen ones', () => {
  const stories = [
    buildStory('seen', 4),
    buildStory('a', 2),
    buildStory('b', 3),
    buildStory('me', 1),
  ];
  expect(getGroupedIds(stories, { seenStoryIds: ['seen-4'] }).flat()).toEqual([
    'me-1',
    'b-3',
    'a-2',
    'seen-4',
  ]);
});
