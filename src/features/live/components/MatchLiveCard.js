import { useIsFocused, useNavigation } from '@react-navigation/native';
import { canStartSession, getProposedSets } from '@rebond/functions/domain/live/session';
import { formatSets } from '@rebond/functions/domain/matches/sets';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Card, Column, Icon, IconCircle, Notice, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useRelations } from '../../players/hooks/useRelations';
import { useBroadcasts } from '../hooks/useBroadcasts';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { LiveCard } from './LiveCard';

function GoLiveCard({ matchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      label={t('live.match.goLive')}
      onPress={() => navigation.push('LiveBroadcaster', { matchId })}
    >
      <Row gap={spacing.md}>
        <IconCircle icon="access-point" tone="live" />
        <Column gap={0} style={styles.text}>
          <Text variant="bodyStrong">{t('live.match.goLive')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('live.match.goLiveHint')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

/** On a match: Resume or Watch while it is live, and otherwise its live score and Go live. */
export function MatchLiveCard({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { hiddenUserIds } = useRelations();
  // Behind a live screen, this card would otherwise render at each point.
  const subscribed = useIsFocused();
  const broadcast = useBroadcasts({ subscribed }).findBroadcast(match.id);
  const { data: serverSession } = useSessionQuery(match.wasBroadcast ? match.id : null, {
    subscribed,
  });

  if (broadcast?.status === 'live') {
    return <LiveCard session={broadcast} />;
  }
  const isEnding = broadcast?.status === 'ending';
  if (!isEnding && serverSession?.state === 'live') {
    return hiddenUserIds.includes(serverSession.hostId) ? null : (
      <LiveCard session={serverSession} />
    );
  }

  const hasUnsentPoints = broadcast?.pointLog.length > serverSession?.pointLog.length;
  const session = isEnding || hasUnsentPoints ? broadcast : serverSession;
  const proposedSets = session && getProposedSets(session, match, userId);
  return (
    <>
      {Boolean(proposedSets) && (
        <Notice
          tone="accent"
          icon="scoreboard"
          title={t('live.match.proposal', { sets: formatSets(proposedSets, 'A') })}
          message={t('live.match.proposalHint')}
          actionLabel={t('live.summary.useScore')}
          onAction={() => navigation.push('ScoreEntry', { matchId: match.id, proposedSets })}
        />
      )}
      {canStartSession(match, userId) && <GoLiveCard matchId={match.id} />}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
