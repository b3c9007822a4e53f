import {
  endBroadcast,
  interruptBroadcast,
  isBroadcastExpired,
} from '@rebond/functions/domain/live/broadcast';
import { canHostMatch } from '@rebond/functions/domain/live/session';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { sendUntilAnswered } from '../../../api/sendUntilAnswered';
import { useIsOnline } from '../../../api/useIsOnline';
import { useServices } from '../../../services/ServicesProvider';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';
import { saveBroadcast } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';

const removeBroadcast = () => null;

/** `error` is null when the server accepted `broadcast`. */
async function applyAnswer(updateBroadcast, broadcast, error) {
  if (error && getErrorReason(error) !== 'forbidden') {
    throw error;
  }
  if (broadcast.status === 'ending') {
    await updateBroadcast(broadcast.broadcastId, removeBroadcast);
  } else if (error) {
    await updateBroadcast(broadcast.broadcastId, interruptBroadcast);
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
    if (!isOnline) {
      return;
    }
    let stopSending = null;
    const stopWatching = watchBroadcast(broadcastId, (nextBroadcast) => {
      // Each write holds the whole log. The previous one is outdated, and the rules may refuse it.
      stopSending?.();
      if (nextBroadcast && nextBroadcast.status !== 'interrupted') {
        stopSending = sendUntilAnswered(
          () => saveBroadcast(firebase, nextBroadcast),
          (error) =>
            applyAnswer(updateBroadcast, nextBroadcast, error).catch(crashReporter.reportError),
        );
      }
    });
    return () => {
      stopWatching();
      stopSending?.();
    };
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
