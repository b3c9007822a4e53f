import { calculateDistanceKm, getDistanceOrigin } from '@rebond/functions/domain/geo';
import { useFormat } from '../../../i18n/useFormat';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

/** Returns a text such as "7 km". */
export function useClubDistance(club) {
  const { formatDistance } = useFormat();
  return formatDistance(calculateDistanceKm(getDistanceOrigin(useCurrentPlayer()), club));
}
