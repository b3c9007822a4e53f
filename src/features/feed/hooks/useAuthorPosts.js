import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { fetchPostPage } from '../api/posts';
import { feedKeys } from './feedKeys';

/** The posts of one player or club, newest first, without stories. Returns `{ query, items }`. */
export function useAuthorPosts({ authorType, authorId, kinds }) {
  const { firebase } = useAccount();
  return usePagedQuery({
    queryKey: feedKeys.authorPosts(authorType, authorId, kinds),
    fetchPage: (cursor) =>
      fetchPostPage(firebase, [{ authorType, authorIds: [authorId], kinds }], cursor),
  });
}
