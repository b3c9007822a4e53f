import { useRoute } from '@react-navigation/native';
import { useRelations } from '../../players/hooks/useRelations';
import { LivePlayer } from '../components/LivePlayer';
import { PendingStage } from '../components/PendingStage';
import { SessionSummary } from '../components/SessionSummary';
import { UnavailableStage } from '../components/UnavailableStage';
import { useSessionQuery } from '../hooks/useSessionQuery';

export function LiveViewerScreen() {
  const query = useSessionQuery(useRoute().params?.matchId);
  const { hiddenUserIds, isLoaded } = useRelations();
  const session = query.data;

  if (session === undefined || !isLoaded) {
    return <PendingStage query={query} />;
  }
  if (session === null || hiddenUserIds.includes(session.hostId)) {
    return <UnavailableStage reason="noSession" />;
  }
  return session.state === 'live' ? (
    <LivePlayer session={session} />
  ) : (
    <SessionSummary session={session} />
  );
}
