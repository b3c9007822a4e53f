import { compareNewestFirst } from './timeline.js';

function getAuthorKey({ authorType, authorId }) {
  return `${authorType}/${authorId}`;
}

/**
 * Returns the stories that are unexpired at `currentTime` as one group per author, each
 * `{ key, isOwn, stories, firstUnseenStory }` with its stories oldest first. The group of `userId`
 * comes first, then those with an unseen story; the most recent leads among equals.
 */
export function groupStories(stories, { userId, seenStoryIds, currentTime }) {
  const storiesByAuthor = new Map();
  const activeStories = stories.filter((story) => story.expiresAt > currentTime);
  for (const story of activeStories.sort(compareNewestFirst)) {
    const key = getAuthorKey(story);
    storiesByAuthor.set(key, [story, ...(storiesByAuthor.get(key) ?? [])]);
  }

  const groups = [...storiesByAuthor].map(([key, authorStories]) => ({
    key,
    isOwn: key === getAuthorKey({ authorType: 'user', authorId: userId }),
    stories: authorStories,
    firstUnseenStory: authorStories.find((story) => !seenStoryIds.includes(story.id)),
  }));
  return [
    ...groups.filter((group) => group.isOwn),
    ...groups.filter((group) => !group.isOwn && group.firstUnseenStory),
    ...groups.filter((group) => !group.isOwn && !group.firstUnseenStory),
  ];
}
