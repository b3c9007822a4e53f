import { memo } from 'react';
import { useBroadcastCamera } from '../hooks/useBroadcastCamera';
import { BroadcastConsole } from './BroadcastConsole';
import { BroadcastSetup } from './BroadcastSetup';

/** Keeps the camera and its direction from the setup into the broadcast. */
export const Broadcaster = memo(function BroadcasterContent({ broadcast, match, previousSession }) {
  const camera = useBroadcastCamera();

  if (broadcast?.status === 'live') {
    return <BroadcastConsole broadcast={broadcast} camera={camera} />;
  }
  return (
    <BroadcastSetup
      match={match}
      previousSession={previousSession}
      previousBroadcast={broadcast}
      camera={camera}
    />
  );
});
