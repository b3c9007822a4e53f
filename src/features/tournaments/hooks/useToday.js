import { getRegionDate } from '@rebond/functions/domain/tournaments/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

/** Today's date in `region`, or in the player's own, whatever the phone's time zone. */
export function useToday(region) {
  const player = useCurrentPlayer();
  return getRegionDate(region ?? player.region, useCurrentTime());
}
