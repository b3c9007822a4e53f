import { useNavigation } from '@react-navigation/native';
import { getSessionScore } from '@rebond/functions/domain/live/session';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Badge, Card, Column, CourtIllustration, Row, Text } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useTeamNames } from '../hooks/useTeamNames';
import { ScoreRibbon } from './ScoreRibbon';

/** Opens a live session: its host resumes it, and anyone else watches. */
export function LiveCard({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { userId } = useAccount();
  const { matchId, hostId, venueText } = session;
  const hostName = usePlayerName()(usePlayer(hostId), 'first');
  const teamNames = useTeamNames(session);
  const isHost = hostId === userId;
  const title = isHost ? t('live.card.own') : t('live.card.other', { name: hostName });
  const actionLabel = t(isHost ? 'live.card.resume' : 'live.card.watch');

  return (
    <Card
      label={`${actionLabel}, ${title}`}
      isPadded={false}
      onPress={() => navigation.push(isHost ? 'LiveBroadcaster' : 'LiveViewer', { matchId })}
      style={styles.card}
    >
      <CourtIllustration palette="night" style={StyleSheet.absoluteFill} />
      <View style={styles.content}>
        <Row>
          <Badge tone="live" label={t('live.badge')} />
          <Column gap={0} style={styles.heading}>
            <Text variant="label" color="onMedia" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="onMediaSecondary" numberOfLines={1}>
              {venueText}
            </Text>
          </Column>
          <Badge tone="solid" icon="play" label={actionLabel} />
        </Row>
        <ScoreRibbon score={getSessionScore(session)} teamNames={teamNames} />
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.mediaBackground },
  content: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.backdrop },
  heading: { flex: 1 },
}));
