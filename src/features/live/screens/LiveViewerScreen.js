import { useRoute } from '@react-navigation/native';
import { getSessionScore } from '@rebond/functions/domain/live/session';
import { useRelations } from '../../players/hooks/useRelations';
import { LivePlayer } from '../components/LivePlayer';
import { PendingStage } from '../components/PendingStage';
import { SessionSummary } from '../components/SessionSummary';
import { UnavailableStage } from '../components/UnavailableStage';
import { LiveScoreContext } from '../hooks/useLiveScore';
import { useSessionQuery } from '../hooks/useSessionQuery';

/** While a session is live, a point renders only the components that read the score. */
function omitLiveScore(session) {
  if (session?.state !== 'live') {
    return session;
  }
  const { pointLog, revision, scoreA, scoreB, currentSet, setScores, ...fields } = session;
  return fields;
}

const selectScore = (session) => session && getSessionScore(session);

function SessionScoreProvider({ matchId, children }) {
  const { data: score } = useSessionQuery(matchId, { select: selectScore });
  return <LiveScoreContext value={score}>{children}</LiveScoreContext>;
}

export function LiveViewerScreen() {
  const query = useSessionQuery(useRoute().params?.matchId, { select: omitLiveScore });
  const { hiddenUserIds, isLoaded } = useRelations();
  const session = query.data;

  if (session === undefined || !isLoaded) {
    return <PendingStage query={query} />;
  }
  if (session === null || hiddenUserIds.includes(session.hostId)) {
    return <UnavailableStage reason="noSession" />;
  }
  return session.state === 'live' ? (
    <SessionScoreProvider matchId={session.matchId}>
      <LivePlayer session={session} />
    </SessionScoreProvider>
  ) : (
    <SessionSummary session={session} />
  );
}
