import { calculateWinRate } from '@rebond/functions/domain/history/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, Icon, ProgressRing, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useRecordText } from '../hooks/useRecordText';
import { OutcomeMark } from './OutcomeMark';

const SHOWN_FORM_LENGTH = 5;
const COMPACT_WINDOW_WIDTH = 375;

/** The win rate, the record and the form, latest match first. */
export function RecordSummary({ statistics, onPress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const recordText = useRecordText()(statistics);
  const winRate = calculateWinRate(statistics);
  const form = statistics.form.slice(-SHOWN_FORM_LENGTH).reverse();
  const label = t('history.summary.label', {
    record: recordText,
    winRate: formatPercent(winRate),
    form: form.map(({ isWin }) => t(isWin ? 'history.win' : 'history.loss')).join(', '),
  });
  const accessibilityProps = onPress
    ? { label, onPress }
    : { accessible: true, role: 'group', 'aria-label': label };

  return (
    <Card style={styles.card} {...accessibilityProps}>
      <ProgressRing ratio={winRate} size={isCompact ? 56 : 64}>
        <Text variant="label" allowFontScaling={false}>
          {formatPercent(winRate)}
        </Text>
      </ProgressRing>
      <Column gap={6} style={styles.details}>
        <Text variant={isCompact ? 'label' : 'subheading'}>{recordText}</Text>
        <Row wrap gap={spacing.xs}>
          {form.map(({ matchId, isWin }) => (
            <OutcomeMark key={matchId} isWin={isWin} />
          ))}
          {!isCompact && (
            <Text variant="caption" color="textSecondary" style={styles.formCaption}>
              {t('history.summary.lastMatches', { count: form.length })}
            </Text>
          )}
        </Row>
      </Column>
      {onPress && <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  formCaption: { marginLeft: 2 },
  chevron: { marginHorizontal: -6 },
});
