import { canAddPoint } from '@rebond/functions/domain/live/broadcast';
import { getSessionScore } from '@rebond/functions/domain/live/session';
import { useBroadcastCamera } from '../hooks/useBroadcastCamera';
import { LiveScoreContext } from '../hooks/useLiveScore';
import { BroadcastConsole } from './BroadcastConsole';
import { BroadcastSetup } from './BroadcastSetup';

/** Keeps the camera and its direction from the setup into the broadcast. */
export function Broadcaster({ broadcast, match, previousSession }) {
  const camera = useBroadcastCamera();

  if (broadcast?.status === 'live') {
    // The score comes from the phone's copy, so the keys answer at once.
    return (
      <LiveScoreContext value={getSessionScore(broadcast)}>
        <BroadcastConsole
          matchId={broadcast.matchId}
          broadcastId={broadcast.broadcastId}
          channelName={broadcast.channelName}
          startedAt={broadcast.startedAt}
          teamA={broadcast.teamA}
          teamB={broadcast.teamB}
          canScore={canAddPoint(broadcast)}
          canUndo={broadcast.pointLog !== ''}
          camera={camera}
        />
      </LiveScoreContext>
    );
  }
  return (
    <BroadcastSetup
      match={match}
      previousSession={previousSession}
      previousBroadcast={broadcast}
      camera={camera}
    />
  );
}
