import { getDistanceOrigin } from '@rebond/functions/domain/geo';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { fetchNearbyClubsPage } from '../api/clubs';
import { clubKeys } from './clubKeys';

export function useNearbyClubs() {
  const { firebase } = useAccount();
  const origin = getDistanceOrigin(useCurrentPlayer());
  return usePagedQuery({
    queryKey: clubKeys.nearby(origin),
    fetchPage: (cursor) => fetchNearbyClubsPage(firebase, origin, cursor),
  });
}
