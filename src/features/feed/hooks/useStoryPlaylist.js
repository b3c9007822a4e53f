import { useState } from 'react';

/**
 * Plays `storyGroups` from the first unseen story of `authorKey`. The order is fixed on mount, since
 * viewing reorders the groups; a story that expires or is deleted is skipped. `story` is undefined
 * after the last one.
 */
export function useStoryPlaylist(storyGroups, authorKey) {
  const stories = storyGroups.flatMap((group) => group.stories);
  const [storyIds] = useState(() => stories.map(({ id }) => id));
  const [minimumIndex, setMinimumIndex] = useState(() => {
    const group = storyGroups.find(({ key }) => key === authorKey);
    return group ? stories.indexOf(group.firstUnseenStory ?? group.stories[0]) : storyIds.length;
  });

  const entries = storyIds
    .map((storyId, index) => ({ index, story: stories.find(({ id }) => id === storyId) }))
    .filter(({ story }) => story);
  const currentEntry = entries.find(({ index }) => index >= minimumIndex);
  const previousEntry = entries.filter(({ index }) => index < minimumIndex).pop();
  const story = currentEntry?.story;

  return {
    story,
    authorStories: entries
      .map((entry) => entry.story)
      .filter(({ authorId }) => authorId === story?.authorId),
    showNext: () => setMinimumIndex(currentEntry.index + 1),
    showPrevious: () => setMinimumIndex((previousEntry ?? currentEntry).index),
  };
}
