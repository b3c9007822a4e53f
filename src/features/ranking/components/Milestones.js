import { calculateWinProbability } from '@rebond/functions/domain/elo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';

function MilestoneCard({ icon, title, value, caption, onPress }) {
  return (
    <Card label={onPress && `${title}, ${value}, ${caption}`} onPress={onPress} style={styles.card}>
      <IconCircle icon={icon} size={32} />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Text variant="hero">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

/** The personal best and the biggest upset. `onSelect` receives the id of their match. */
export function Milestones({ statistics: { personalBest, biggestUpset }, onSelect }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormat();
  const upsetProps = biggestUpset
    ? {
        value: formatPercent(calculateWinProbability(0, biggestUpset.ratingGap)),
        caption: t('ranking.history.upsetCaption', { count: Math.ceil(biggestUpset.ratingGap) }),
        onPress: () => onSelect(biggestUpset.matchId),
      }
    : { value: '–', caption: t('ranking.history.noUpset') };

  return (
    <Row align="stretch" gap={10}>
      <MilestoneCard
        icon="star"
        title={t('ranking.history.personalBest')}
        value={formatNumber(personalBest.points)}
        caption={t('ranking.history.bestCaption', {
          date: formatDate(personalBest.at, 'dateYear'),
        })}
        onPress={() => onSelect(personalBest.matchId)}
      />
      <MilestoneCard
        icon="lightning-bolt"
        title={t('ranking.history.biggestUpset')}
        {...upsetProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.md },
  title: { marginTop: spacing.sm },
});
