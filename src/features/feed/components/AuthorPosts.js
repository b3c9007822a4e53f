import { useRelations } from '../../players/hooks/useRelations';
import { useAuthorPosts } from '../hooks/useAuthorPosts';
import { PostList } from './PostList';

/** The posts of a player or a club. `listProps` are those of `PagedList`, such as `header`. */
export function AuthorPosts({ authorType, authorId, kinds, ...listProps }) {
  const { query, items } = useAuthorPosts({ authorType, authorId, kinds });
  const isHidden = useRelations().hiddenUserIds.includes(authorId);
  return (
    <PostList
      query={isHidden ? { ...query, hasNextPage: false } : query}
      posts={isHidden ? [] : items}
      {...listProps}
    />
  );
}
