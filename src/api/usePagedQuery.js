import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** `fetchPage(cursor)` resolves `{ items, nextCursor }`. Returns the query and its loaded items. */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
