import { applyLivePage } from '@rebond/functions/domain/feed/timeline';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { fetchPostPage, watchFirstPostPage } from '../api/posts';
import { feedKeys } from './feedKeys';
import { useAuthorChunks } from './useAuthorChunks';

/**
 * The Home feed. Listeners follow the newest page, and the list starts from a copy of that page, so
 * later posts wait in `newPosts` until `showNewPosts` takes another copy.
 */
export function useFeed() {
  const { firebase } = useAccount();
  const queryClient = useQueryClient();
  const authorChunks = useAuthorChunks();
  const pagesKey = feedKeys.pages(authorChunks);

  const livePageOptions = createLiveQueryOptions({
    queryKey: feedKeys.livePage(authorChunks),
    watch: (onData, onError) => watchFirstPostPage(firebase, authorChunks)(onData, onError),
    enabled: authorChunks !== null,
  });
  const { data: livePage } = useQuery(livePageOptions);

  const { query, items } = usePagedQuery({
    queryKey: pagesKey,
    fetchPage: (cursor) =>
      cursor
        ? fetchPostPage(firebase, authorChunks, cursor)
        : queryClient.fetchQuery(livePageOptions),
    enabled: authorChunks !== null,
    placeholderData: keepPreviousData,
    // These refetches would move the list.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  // Each change of follows makes new query keys; the previous ones would fill the stored cache.
  useEffect(() => {
    if (authorChunks) {
      queryClient.removeQueries({
        queryKey: feedKeys.home,
        predicate: ({ queryKey }) => JSON.stringify(queryKey[3]) !== JSON.stringify(authorChunks),
      });
    }
  }, [authorChunks, queryClient]);

  const { posts, newPosts } = useMemo(
    () => (livePage ? applyLivePage(items, livePage) : { posts: items, newPosts: [] }),
    [items, livePage],
  );

  async function showNewPosts() {
    await queryClient.cancelQueries({ queryKey: pagesKey });
    queryClient.setQueryData(pagesKey, { pages: [livePage], pageParams: [null] });
  }

  return { query, posts, newPosts: query.isRefetching ? [] : newPosts, showNewPosts };
}
