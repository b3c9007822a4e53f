import { useNavigation } from '@react-navigation/native';
import { formatSets } from '@rebond/functions/domain/matches/sets';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { usePlayers } from '../../players/hooks/usePlayers';
import { useTeamName } from '../hooks/useTeamName';
import { MatchStatusBadge } from './MatchStatusBadge';
import { Scoreboard } from './Scoreboard';

/**
 * Opens the match. With `trailing` in place of the status badge, `match` needs only `id`,
 * `scheduledAt`, `venueText`, `teamA`, `teamB`, `sets` and `winner`.
 */
export function MatchCard({ match, trailing }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getTeamName = useTeamName();
  const { id, scheduledAt, venueText, teamA, teamB, sets, winner } = match;
  const teamNames = [usePlayers(teamA), usePlayers(teamB)].map(getTeamName);
  const dateText = formatDate(scheduledAt, winner ? 'weekdayDate' : 'weekdayDateTime');
  const label = [venueText, dateText, ...teamNames, formatSets(sets, 'A')];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.push('MatchDetail', { matchId: id })}
      style={styles.card}
    >
      <Row justify="space-between">
        {winner ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.heading}>
            {dateText} · {venueText}
          </Text>
        ) : (
          <Column gap={0} style={styles.heading}>
            <Text variant="bodyStrong">{dateText}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {venueText}
            </Text>
          </Column>
        )}
        {trailing ?? <MatchStatusBadge match={match} />}
      </Row>
      <Scoreboard teamA={teamA} teamB={teamB} sets={sets} winner={winner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  heading: { flex: 1 },
});
