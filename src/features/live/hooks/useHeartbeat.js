import { interruptBroadcast } from '@rebond/functions/domain/live/broadcast';
import { HEARTBEAT_INTERVAL_MS } from '@rebond/functions/domain/live/session';
import { SECOND_MS } from '@rebond/functions/domain/time';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { recountViewers, sendHeartbeat } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';
import { useRepeatedRequest } from './useRepeatedRequest';
import { useSessionQuery } from './useSessionQuery';

const RECOUNT_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the session live and its viewer count current while the host's screen is in front. */
export function useHeartbeat({ matchId, broadcastId }, hasVideo) {
  const { firebase } = useAccount();
  const { updateBroadcast } = useBroadcasts({ subscribed: false });
  const { data: isOnAir = false } = useSessionQuery(matchId, {
    select: (session) => session?.state === 'live' && session.broadcastId === broadcastId,
  });

  // When `isOnAir` turns false, the heartbeat either reopens a timed-out session or is refused.
  useRepeatedRequest({
    sendRequest: () => sendHeartbeat(firebase, { matchId, broadcastId, hasVideo }),
    intervalMs: HEARTBEAT_INTERVAL_MS,
    restartKey: `${isOnAir}_${hasVideo}`,
    onError: (error) =>
      getErrorReason(error) === 'forbidden' && updateBroadcast(broadcastId, interruptBroadcast),
  });
  useRepeatedRequest({
    sendRequest: () => recountViewers(firebase, matchId),
    intervalMs: RECOUNT_INTERVAL_MS,
  });
}
