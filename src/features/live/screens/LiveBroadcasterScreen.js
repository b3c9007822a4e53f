import { useNavigation, useRoute } from '@react-navigation/native';
import { canStartSession } from '@rebond/functions/domain/live/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';
import { Broadcaster } from '../components/Broadcaster';
import { PendingStage } from '../components/PendingStage';
import { SessionSummary } from '../components/SessionSummary';
import { UnavailableStage } from '../components/UnavailableStage';
import { useBroadcasts } from '../hooks/useBroadcasts';
import { useSessionQuery } from '../hooks/useSessionQuery';

export function LiveBroadcasterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matchId = useRoute().params?.matchId;
  const { userId } = useAccount();
  const { findBroadcast, isLoaded } = useBroadcasts();
  const matchQuery = useMatchQuery(matchId);
  const broadcast = findBroadcast(matchId);
  const isLive = broadcast?.status === 'live';
  const sessionQuery = useSessionQuery(matchId, { subscribed: !isLive });

  // An ended broadcast leaves the phone's storage, while its summary stays on this screen.
  const [hostedBroadcast, setHostedBroadcast] = useState(null);
  const isHosted = isLive || hostedBroadcast !== null;
  if (broadcast && isHosted && broadcast !== hostedBroadcast) {
    setHostedBroadcast(broadcast);
  }

  if (isLive) {
    return <Broadcaster broadcast={broadcast} />;
  }
  if (hostedBroadcast) {
    const isResumable = hostedBroadcast.status === 'interrupted';
    const showSetup = () => setHostedBroadcast(null);
    return <SessionSummary session={hostedBroadcast} onResume={isResumable ? showSetup : null} />;
  }

  const { data: match } = matchQuery;
  const { data: session } = sessionQuery;
  if (match === undefined) {
    return <PendingStage query={matchQuery} />;
  }
  if (!canStartSession(match, userId)) {
    return <UnavailableStage reason="cannotHost" />;
  }
  if (session === undefined || !isLoaded) {
    return <PendingStage query={sessionQuery} />;
  }
  if (session?.state === 'live' && session.hostId !== userId) {
    return (
      <UnavailableStage
        reason="otherHost"
        actionLabel={t('live.card.watch')}
        onAction={() => navigation.replace('LiveViewer', { matchId })}
      />
    );
  }
  return <Broadcaster broadcast={broadcast} match={match} previousSession={session} />;
}
