import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';
import { fetchPublishedPage } from '../api/publishing';

export const getPublishedKey = (clubId) => [...tournamentKeys.all, 'published', clubId];

/** The tournaments of a club or, when `clubId` is null, the player's own, latest first. */
export function usePublishedTournaments(clubId) {
  const { firebase, userId } = useAccount();
  return usePagedQuery({
    queryKey: getPublishedKey(clubId),
    fetchPage: (cursor) => fetchPublishedPage(firebase, { clubId, organizerId: userId }, cursor),
  });
}
