import { useBroadcasts } from '../hooks/useBroadcasts';
import { useBroadcastSync } from '../hooks/useBroadcastSync';

function SyncedBroadcast({ broadcast }) {
  useBroadcastSync(broadcast);
  return null;
}

/** Sends the points stored on this phone, whichever screen is open. */
export function BroadcastSync() {
  return useBroadcasts().broadcasts.map((broadcast) => (
    <SyncedBroadcast key={broadcast.broadcastId} broadcast={broadcast} />
  ));
}
