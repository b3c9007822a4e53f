import { useAuthorPosts } from '../../feed/hooks/useAuthorPosts';

export function useClubPhotos(clubId) {
  return useAuthorPosts({ authorType: 'club', authorId: clubId, kinds: ['photo'] });
}
