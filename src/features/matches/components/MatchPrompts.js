import { useNavigation } from '@react-navigation/native';
import { formatSubmittedSets } from '@rebond/functions/domain/matches/sets';
import { getPendingQuestion } from '@rebond/functions/domain/matches/stateMachine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Card, Column, Icon, IconCircle, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useActiveMatches } from '../hooks/useActiveMatches';
import { useScoreQueue } from '../hooks/useScoreQueue';

const QUESTIONS = {
  invitation: { icon: 'tennis', getActorId: (match) => match.creatorId },
  result: { icon: 'check-decagram', getActorId: (match) => match.submittedBy },
  dispute: {
    icon: 'alert-decagram',
    getActorId: (match) => match.validations.find(({ vote }) => vote === 'dispute').userId,
  },
  cancellation: { icon: 'calendar-question', getActorId: (match) => match.cancellationRequestedBy },
};

function Prompt({ icon, title, subtitle, isUrgent, onPress }) {
  return (
    <Card
      tone={isUrgent ? 'accent' : 'default'}
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.prompt}
    >
      <IconCircle icon={icon} tone={isUrgent ? 'solid' : 'accent'} />
      <Column gap={0} style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}

/** One match opens directly, and several open the Upcoming list. */
function QuestionPrompt({ matches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { formatDate } = useFormat();
  const [match] = matches;
  const question = getPendingQuestion(match, userId);
  const { icon, getActorId } = QUESTIONS[question];
  const actorId = getActorId(match);
  const isOnlyMatch = matches.length === 1;
  const subtitle = t(`matches.questions.${question}.summary`, {
    name: usePlayerName()(usePlayer(actorId), 'first'),
    score: formatSubmittedSets(match),
    date: formatDate(match.scheduledAt, 'weekdayDateTime'),
  });

  return (
    <Prompt
      isUrgent
      icon={icon}
      title={
        isOnlyMatch
          ? t(`matches.questions.${question}.title`)
          : t('matches.prompts.several', { count: matches.length })
      }
      subtitle={subtitle}
      onPress={() =>
        isOnlyMatch
          ? navigation.push('MatchDetail', { matchId: match.id })
          : navigation.navigate('Matches', { tab: 'upcoming' })
      }
    />
  );
}

/** For Home: a refused score, what waits for the player's answer, and their next match. */
export function MatchPrompts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const currentTime = useCurrentTime();
  const { matchesToAnswer, otherMatches } = useActiveMatches();
  const [refusedEntry] = useScoreQueue().refusedEntries;
  const nextMatch = otherMatches.find(
    ({ state, scheduledAt }) => ['invited', 'ready'].includes(state) && scheduledAt > currentTime,
  );

  if (!refusedEntry && matchesToAnswer.length === 0 && !nextMatch) {
    return null;
  }
  return (
    <Column gap={spacing.sm}>
      {refusedEntry && (
        <Prompt
          isUrgent
          icon="cloud-alert"
          title={t('matches.queue.refused')}
          subtitle={refusedEntry.venueText}
          onPress={() => navigation.push('MatchDetail', { matchId: refusedEntry.matchId })}
        />
      )}
      {matchesToAnswer.length > 0 && <QuestionPrompt matches={matchesToAnswer} />}
      {nextMatch && (
        <Prompt
          icon="calendar-clock"
          title={t('matches.prompts.next')}
          subtitle={`${formatDate(nextMatch.scheduledAt, 'weekdayDateTime')} · ${nextMatch.venueText}`}
          onPress={() => navigation.push('MatchDetail', { matchId: nextMatch.id })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
