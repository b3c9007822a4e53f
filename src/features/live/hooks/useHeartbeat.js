import { interruptBroadcast } from '@rebond/functions/domain/live/broadcast';
import { HEARTBEAT_INTERVAL_MS } from '@rebond/functions/domain/live/session';
import { SECOND_MS } from '@rebond/functions/domain/time';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { recountViewers, sendHeartbeat } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';
import { useCounterQuery } from './useCounterQuery';
import { useRepeatedRequest } from './useRepeatedRequest';

const RECOUNT_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the session live and its viewer count current while the host's screen is in front. */
export function useHeartbeat({ matchId, broadcastId }, hasVideo) {
  const { firebase } = useAccount();
  const { updateBroadcast } = useBroadcasts({ subscribed: false });
  const { data: isCurrent = true } = useCounterQuery(
    matchId,
    (counter) => counter?.broadcastId === broadcastId,
  );

  // When another phone takes over or the session is removed, the immediate heartbeat is refused.
  useRepeatedRequest({
    sendRequest: () => sendHeartbeat(firebase, { matchId, broadcastId, hasVideo }),
    intervalMs: HEARTBEAT_INTERVAL_MS,
    restartKey: `${isCurrent}_${hasVideo}`,
    onError: (error) =>
      getErrorReason(error) === 'forbidden' && updateBroadcast(broadcastId, interruptBroadcast),
  });
  useRepeatedRequest({
    sendRequest: () => recountViewers(firebase, matchId),
    intervalMs: RECOUNT_INTERVAL_MS,
  });
}
