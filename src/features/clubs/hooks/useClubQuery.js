import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { fetchClub } from '../api/clubs';
import { clubKeys } from './clubKeys';

/** Idle while `clubId` is null. `options` are those of `useQuery`. */
export function useClubQuery(clubId, options) {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: clubKeys.detail(clubId),
    queryFn: () => fetchClub(firebase, clubId),
    enabled: Boolean(clubId),
    ...options,
  });
}
