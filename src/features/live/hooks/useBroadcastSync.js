import {
  endBroadcast,
  interruptBroadcast,
  isBroadcastExpired,
} from '@rebond/functions/domain/live/broadcast';
import { canHostMatch } from '@rebond/functions/domain/live/session';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason, isTransientError } from '../../../api/errors';
import { useIsOnline } from '../../../api/useIsOnline';
import { useServices } from '../../../services/ServicesProvider';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';
import { saveBroadcast } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';

const removeBroadcast = () => null;

/** A write that fails in transit needs no retry: the next one holds the whole log. */
async function sendBroadcast({ firebase, updateBroadcast }, broadcast) {
  const isEnding = broadcast.status === 'ending';
  try {
    await saveBroadcast(firebase, broadcast);
    if (isEnding) {
      await updateBroadcast(broadcast.broadcastId, removeBroadcast);
    }
  } catch (error) {
    if (getErrorReason(error) === 'forbidden') {
      await updateBroadcast(broadcast.broadcastId, isEnding ? removeBroadcast : interruptBroadcast);
    } else if (!isTransientError(error)) {
      throw error;
    }
  }
}

/** Sends `broadcast` after each change and each reconnection, and ends it with its match. */
export function useBroadcastSync(broadcast) {
  const { firebase, userId } = useAccount();
  const { crashReporter } = useServices();
  const { updateBroadcast, watchBroadcast } = useBroadcasts({ subscribed: false });
  const { data: match } = useMatchQuery(broadcast.matchId);
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const { broadcastId, status } = broadcast;

  // A listener runs before the screen renders the point, so viewers do not wait for that render.
  useEffect(() => {
    if (isOnline) {
      return watchBroadcast(broadcastId, (nextBroadcast) => {
        if (nextBroadcast && nextBroadcast.status !== 'interrupted') {
          sendBroadcast({ firebase, updateBroadcast }, nextBroadcast).catch(
            crashReporter.reportError,
          );
        }
      });
    }
  }, [broadcastId, crashReporter, firebase, isOnline, updateBroadcast, watchBroadcast]);

  const isMatchOver = match !== undefined && !canHostMatch(match, userId);
  const mustEnd =
    status !== 'ending' && (isMatchOver || isBroadcastExpired(broadcast, currentTime));
  useEffect(() => {
    if (mustEnd) {
      updateBroadcast(broadcastId, endBroadcast);
    }
  }, [broadcastId, mustEnd, updateBroadcast]);
}
