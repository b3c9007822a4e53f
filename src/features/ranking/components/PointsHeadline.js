import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { getDeltaStyle } from './deltaStyles';

function useMonthText(entry, isSelected) {
  const { t } = useTranslation();
  const { formatDate, formatDelta } = useFormat();
  const { month, record, isStart } = entry;
  if (isStart) {
    return t('ranking.startingPoints');
  }
  if (!isSelected) {
    return (
      record &&
      t(record.delta === 0 ? 'ranking.noChangeThisMonth' : 'ranking.changeThisMonth', {
        delta: formatDelta(record.delta),
      })
    );
  }
  const monthText = formatDate(month, 'monthYear');
  return record
    ? t('ranking.chart.monthRecord', {
        ...record,
        month: monthText,
        delta: formatDelta(record.delta),
      })
    : monthText;
}

/** The points of a chart `entry` and their change, beside the rank on the board named `scope`. */
export function PointsHeadline({ entry, isSelected, standing, scope }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const monthText = useMonthText(entry, isSelected);
  const { color, icon } = getDeltaStyle(entry.record?.delta ?? 0);

  return (
    <Column gap={0}>
      <Row justify="space-between" align="baseline">
        <Text variant="display">
          {formatNumber(entry.points)}
          <Text variant="bodySmall" color="textSecondary">
            {' '}
            {t('ranking.pointsUnit')}
          </Text>
        </Text>
        {standing && !isSelected && (
          <Text variant="largeTitle" color="accentText" style={styles.rank}>
            {t('ranking.rank', { rank: formatNumber(standing.rank) })}
          </Text>
        )}
      </Row>
      <Row justify="space-between" style={styles.captions}>
        <Row gap={spacing.xs} style={styles.change}>
          {Boolean(monthText) && <Icon name={icon} size={16} color={color} />}
          <Text variant="label" color={color}>
            {monthText}
          </Text>
        </Row>
        {standing && !isSelected && (
          <Text variant="caption" color="textSecondary" align="right">
            {t(`ranking.outOf.${scope}`, {
              count: standing.playerCount,
              total: formatNumber(standing.playerCount),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rank: { flexShrink: 0 },
  captions: { minHeight: 19 },
  change: { flexShrink: 1 },
});
