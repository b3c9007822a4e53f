import { EMPTY_RECORD } from '@rebond/functions/domain/history/totals';
import { listChartMonths } from '@rebond/functions/domain/ranking/months';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, QueryState, Row, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { useCurrentMonth } from '../hooks/useCurrentMonth';
import { useRecordText } from '../hooks/useRecordText';
import { useMonthsQuery } from '../hooks/useStatistics';

const MAX_BAR_HEIGHT = 88;

function MonthBar({ record, heightPerMatch }) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { month, matchCount, winCount, lossCount } = record;
  return (
    <View style={styles.column}>
      <Text variant="captionStrong" allowFontScaling={false}>
        {matchCount > 0 ? matchCount : ''}
      </Text>
      <View style={styles.bar}>
        <View style={{ height: lossCount * heightPerMatch }} />
        <View style={[styles.wins, { height: winCount * heightPerMatch }]} />
      </View>
      <Text variant="caption" color="textSecondary">
        {formatDate(month, 'monthInitial')}
      </Text>
    </View>
  );
}

function MonthBars({ records }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getRecordText = useRecordText();
  const maxMatchCount = Math.max(1, ...records.map(({ matchCount }) => matchCount));
  const description = records
    .map((record) => `${formatDate(record.month, 'monthYear')}, ${getRecordText(record)}`)
    .join('. ');

  return (
    <Card accessible role="img" aria-label={description} style={styles.card}>
      <Row align="flex-end" gap={0}>
        {records.map((record) => (
          <MonthBar
            key={record.month}
            record={record}
            heightPerMatch={MAX_BAR_HEIGHT / maxMatchCount}
          />
        ))}
      </Row>
      <Row justify="center" gap={6}>
        <View style={[styles.swatch, styles.wins]} />
        <Text variant="caption" color="textSecondary" style={styles.legendText}>
          {t('history.filters.won')}
        </Text>
        <View style={styles.swatch} />
        <Text variant="caption" color="textSecondary">
          {t('history.filters.lost')}
        </Text>
      </Row>
    </Card>
  );
}

/** Wins and losses in each of the last 12 months. */
export function MonthlyMatchesChart({ userId }) {
  const months = listChartMonths(useCurrentMonth());
  const query = useMonthsQuery({ userId, firstMonth: months[0], monthCount: months.length });

  return (
    <QueryState query={query} skeleton={<Skeleton variant="cards" count={1} />}>
      {(playedMonths) => (
        <MonthBars
          records={months.map((month) => ({
            month,
            ...(playedMonths.find((record) => record.month === month) ?? EMPTY_RECORD),
          }))}
        />
      )}
    </QueryState>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '66%',
    minHeight: 3,
    borderRadius: radii.xs,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.border },
  wins: { backgroundColor: colors.accent },
  legendText: { marginRight: spacing.sm },
}));
