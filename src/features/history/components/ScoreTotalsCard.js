import { calculateWinRate } from '@rebond/functions/domain/history/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { SplitBar } from './SplitBar';

function TotalRow({ name, winCount, lossCount }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const matchCount = winCount + lossCount;
  const title = t(`history.statistics.totals.${name}`);
  const countsText = t('history.statistics.wonOutOf', {
    won: formatNumber(winCount),
    total: formatNumber(matchCount),
  });

  return (
    <Column accessible role="group" aria-label={`${title}, ${countsText}`} gap={6}>
      <Row>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {countsText}
        </Text>
        <Text variant="bodyStrong" align="right" style={styles.percent}>
          {matchCount === 0 ? '–' : formatPercent(calculateWinRate({ winCount, matchCount }))}
        </Text>
      </Row>
      <SplitBar firstValue={winCount} secondValue={lossCount} />
    </Column>
  );
}

export function ScoreTotalsCard({ statistics }) {
  const totals = {
    sets: [statistics.setsWon, statistics.setsLost],
    games: [statistics.gamesWon, statistics.gamesLost],
    tieBreaks: [statistics.tieBreaksWon, statistics.tieBreaksLost],
    decidingSets: [statistics.decidingSetsWon, statistics.decidingSetsLost],
    comebacks: [statistics.comebackCount, statistics.firstSetsLost - statistics.comebackCount],
  };
  return (
    <Card style={styles.card}>
      {Object.entries(totals).map(([name, [winCount, lossCount]]) => (
        <TotalRow key={name} name={name} winCount={winCount} lossCount={lossCount} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  title: { flex: 1 },
  percent: { flexShrink: 0, minWidth: 40 },
});
