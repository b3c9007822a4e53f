import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { radii, spacing } from '../../../theme';
import { Scoreboard } from '../../matches/components/Scoreboard';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';

export function ScoreCard({ scheduledAt, venueText, teamA, teamB, sets, winner, onPress }) {
  const { formatDate } = useFormat();
  return (
    <Card tone="inset" onPress={onPress} style={styles.card}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {`${formatDate(scheduledAt, 'weekdayDate')} · ${venueText}`}
      </Text>
      <Scoreboard teamA={teamA} teamB={teamB} sets={sets} winner={winner} />
    </Card>
  );
}

/** The score card of a validated match, which it opens. It keeps its height while it loads. */
export function LinkedMatch({ matchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: match, isLoading } = useMatchQuery(matchId);

  if (match) {
    return <ScoreCard {...match} onPress={() => navigation.push('MatchDetail', { matchId })} />;
  }
  return (
    <Card tone="inset" style={styles.card}>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(isLoading ? 'ui.loading' : 'feed.match.unavailable')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 114,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
});
