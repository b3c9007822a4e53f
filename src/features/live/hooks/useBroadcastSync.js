import {
  endBroadcast,
  interruptBroadcast,
  isBroadcastExpired,
} from '@rebond/functions/domain/live/broadcast';
import { canHostMatch } from '@rebond/functions/domain/live/session';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { useIsOnline } from '../../../api/useIsOnline';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';
import { saveBroadcast } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';

/** Sends `broadcast` after each change and each reconnection, and ends it with its match. */
export function useBroadcastSync(broadcast) {
  const { firebase, userId } = useAccount();
  const { updateBroadcast, watchBroadcast } = useBroadcasts();
  const { data: match } = useMatchQuery(broadcast.matchId);
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const { broadcastId, status } = broadcast;

  const { mutate: sendBroadcast } = useMutation({
    mutationFn: (sentBroadcast) => saveBroadcast(firebase, sentBroadcast),
    gcTime: 0,
    onSettled(_result, error, sentBroadcast) {
      const isRefused = error !== null && getErrorReason(error) === 'forbidden';
      if (sentBroadcast.status === 'ending' && (isRefused || !error)) {
        return updateBroadcast(broadcastId, () => null);
      }
      return isRefused && updateBroadcast(broadcastId, interruptBroadcast);
    },
  });

  // A listener runs before the screen renders the point, so viewers do not wait for that render.
  useEffect(() => {
    if (isOnline) {
      return watchBroadcast(broadcastId, (nextBroadcast) => {
        if (nextBroadcast && nextBroadcast.status !== 'interrupted') {
          sendBroadcast(nextBroadcast);
        }
      });
    }
  }, [broadcastId, isOnline, sendBroadcast, watchBroadcast]);

  const isMatchOver = match !== undefined && !canHostMatch(match, userId);
  const mustEnd =
    status !== 'ending' && (isMatchOver || isBroadcastExpired(broadcast, currentTime));
  useEffect(() => {
    if (mustEnd) {
      updateBroadcast(broadcastId, endBroadcast);
    }
  }, [broadcastId, mustEnd, updateBroadcast]);
}
