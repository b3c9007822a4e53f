import { formatSets } from '@rebond/functions/domain/matches/sets';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { radii, spacing } from '../../../theme';
import { OutcomeMark } from '../../history/components/OutcomeMark';
import { useTeamName } from '../../matches/hooks/useTeamName';
import { usePlayers } from '../../players/hooks/usePlayers';
import { getDeltaStyle } from './deltaStyles';

export function PointsChangeRow({ change, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatDelta, formatNumber } = useFormat();
  const opponents = useTeamName()(usePlayers(change.opponentIds));
  const title = t('ranking.history.against', { opponents });
  const subtitle = `${formatDate(change.at, 'dateYear')} · ${formatSets(change.sets, 'A')}`;
  const deltaText = formatDelta(change.delta);
  const totalText = t('ranking.points', { points: formatNumber(change.pointsAfter) });
  const outcomeText = t(change.isWin ? 'ranking.win' : 'ranking.loss');

  return (
    <Card
      label={[outcomeText, title, subtitle, deltaText, totalText].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <OutcomeMark isWin={change.isWin} size={36} />
      <Column gap={2} style={styles.titles}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      <Column gap={0} align="flex-end">
        <Text variant="subheading" color={getDeltaStyle(change.delta).color}>
          {deltaText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {totalText}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  titles: { flex: 1 },
});
