import { K_FACTOR } from '@rebond/functions/domain/elo';
import { explainChange } from '@rebond/functions/domain/ranking/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Notice, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { SplitBar } from '../../history/components/SplitBar';
import { describeChange, describeFloor } from '../describeChange';
import { getDeltaStyle } from './deltaStyles';

function TeamFigures({ title, rating, chance, align }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  return (
    <Column accessible gap={0} style={styles.fill}>
      <Text variant="caption" color="textSecondary" align={align}>
        {title}
      </Text>
      <Text variant="heading" align={align}>
        {formatNumber(rating)}
      </Text>
      <Text variant="caption" color="textSecondary" align={align}>
        {t('ranking.explanation.chance', { chance: formatPercent(chance) })}
      </Text>
    </Column>
  );
}

/** From the two team ratings to the new total, for a `pointsChanges` document. */
export function PointsExplanation({ change }) {
  const { t } = useTranslation();
  const { formatDelta, formatNumber } = useFormat();
  const { isWin, delta, pointsAfter, teamRating, opponentRating } = change;
  const { winChance, otherResultChance, eloPoints } = explainChange(change);
  const floorText = describeFloor(t, change);
  // Rounding one chance and deriving the other keeps their sum at 100%.
  const shownWinChance = Math.round(winChance * 100) / 100;

  return (
    <Card style={styles.card}>
      <Row accessible justify="space-between">
        <Column gap={0} style={styles.fill}>
          <Text variant="subheading">{t(isWin ? 'ranking.win' : 'ranking.loss')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('ranking.explanation.total', {
              before: formatNumber(pointsAfter - delta),
              after: formatNumber(pointsAfter),
            })}
          </Text>
        </Column>
        <Text variant="display" color={getDeltaStyle(delta).color}>
          {formatDelta(delta)}
        </Text>
      </Row>
      <Text>{describeChange(t, change)}</Text>
      <Divider />
      <Row align="flex-start">
        <TeamFigures
          title={t('ranking.explanation.yourTeam')}
          rating={teamRating}
          chance={shownWinChance}
        />
        <TeamFigures
          title={t('ranking.explanation.opponents')}
          rating={opponentRating}
          chance={1 - shownWinChance}
          align="right"
        />
      </Row>
      <SplitBar firstValue={winChance * 100} secondValue={(1 - winChance) * 100} />
      <Text variant="bodySmall" color="textSecondary">
        {t(`ranking.explanation.${isWin ? 'win' : 'loss'}.formula`, {
          factor: K_FACTOR,
          // With a whole percentage, the product can round to another number than `eloPoints`.
          percent: formatNumber(100 * otherResultChance),
          count: eloPoints,
        })}
      </Text>
      {Boolean(floorText) && <Notice icon="shield-check" tone="accent" message={floorText} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, fill: { flex: 1 } });
