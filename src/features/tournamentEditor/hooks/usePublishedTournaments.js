import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';
import { useToday } from '../../tournaments/hooks/useToday';
import { fetchPublishedPage } from '../api/publishing';

export const getPublishedKey = (clubId, period) => [
  ...tournamentKeys.all,
  'published',
  clubId,
  period,
];

/** The 'upcoming' or 'past' tournaments of one of `usePublishers`, nearest to today first. */
export function usePublishedTournaments({ value: clubId, club }, period) {
  const { firebase, userId } = useAccount();
  const today = useToday(club?.region);
  const owner = clubId ? { clubId } : { organizerId: userId };
  return usePagedQuery({
    queryKey: getPublishedKey(clubId, period),
    fetchPage: (cursor) => fetchPublishedPage(firebase, { ...owner, period, today }, cursor),
    // A stored page that lacks the last publication would lead the owner to publish it again.
    staleTime: 0,
  });
}
