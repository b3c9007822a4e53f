import { groupStories } from '@rebond/functions/domain/feed/stories';
import { SECOND_MS } from '@rebond/functions/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { array, number, object, string } from 'yup';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useStoredValue } from '../../../api/useStoredValue';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { watchStories } from '../api/posts';
import { feedKeys } from './feedKeys';
import { useAuthorChunks } from './useAuthorChunks';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const SEEN_STORIES = {
  name: 'seenStories',
  schema: array(object({ id: string().required(), expiresAt: number().required() })),
  defaultValue: [],
};

/** Returns the unexpired `storyGroups` of Home's authors (see `groupStories`) and `markAsSeen`. */
export function useStories() {
  const { firebase, userId } = useAccount();
  const authorChunks = useAuthorChunks();
  const currentTime = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const { value: seenStories, updateValue } = useStoredValue(SEEN_STORIES);
  const { data: stories = [] } = useQuery(
    createLiveQueryOptions({
      queryKey: feedKeys.stories(authorChunks),
      watch: (onData, onError) => watchStories(firebase, authorChunks)(onData, onError),
      enabled: authorChunks !== null,
      placeholderData: keepPreviousData,
    }),
  );

  const markAsSeen = useCallback(
    (id, expiresAt) =>
      updateValue((entries) => [
        ...entries.filter((entry) => entry.id !== id && entry.expiresAt > Date.now()),
        { id, expiresAt },
      ]),
    [updateValue],
  );

  const seenStoryIds = seenStories.map(({ id }) => id);
  return { storyGroups: groupStories(stories, { userId, seenStoryIds, currentTime }), markAsSeen };
}
