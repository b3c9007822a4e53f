import { useNavigation } from '@react-navigation/native';
import { formatSets } from '@rebond/functions/domain/matches/sets';
import { getPendingQuestion } from '@rebond/functions/domain/matches/stateMachine';
import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { usePlayers } from '../../players/hooks/usePlayers';
import { useTeamName } from '../hooks/useTeamName';
import { Scoreboard } from './Scoreboard';

const STATE_TONES = {
  ready: 'success',
  in_progress: 'accent',
  pending_validation: 'accent',
  disputed: 'error',
  validated: 'success',
};

/** Returns the badge of what the match waits for from `userId`, or else of its state. */
function getStatusBadge(t, match, userId) {
  const question = getPendingQuestion(match, userId);
  if (question) {
    return { tone: 'solid', label: t(`matches.questions.${question}.badge`) };
  }
  if (match.openSlot) {
    const count = match.openSlotIndexes.length;
    return { tone: 'accent', label: t('matches.slots.openCount', { count }) };
  }
  return { tone: STATE_TONES[match.state], label: t(`matches.states.${match.state}`) };
}

/**
 * Opens the match. `trailing` replaces the status badge, and `trailingLabel` states it for screen
 * readers; `match` then needs only `id`, `scheduledAt`, `venueText`, the teams, `sets` and `winner`.
 */
export function MatchCard({ match, trailing, trailingLabel }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getTeamName = useTeamName();
  const { id, scheduledAt, venueText, teamA, teamB, sets, winner } = match;
  const teamNames = [usePlayers(teamA), usePlayers(teamB)].map(getTeamName);
  const resultDatePattern = isThisYear(scheduledAt) ? 'weekdayDate' : 'dateYear';
  const dateText = formatDate(scheduledAt, winner ? resultDatePattern : 'weekdayDateTime');
  const badge = trailing ? { label: trailingLabel } : getStatusBadge(t, match, userId);
  const label = [venueText, dateText, badge.label, ...teamNames, formatSets(sets, 'A')];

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
        {trailing ?? <Badge {...badge} />}
      </Row>
      <Scoreboard teamA={teamA} teamB={teamB} sets={sets} winner={winner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  heading: { flex: 1 },
});
