import { hasLocation } from '@rebond/functions/domain/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

const SORT_ICONS = { soonest: 'sort-calendar-ascending', nearest: 'near-me' };

/** The number of results, undefined while unknown, and the button that switches the order. */
export function ResultSummary({ resultCount, sortOrder, onChangeSortOrder }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const player = useCurrentPlayer();
  const sortLabel = t(`tournaments.sort.${sortOrder}`);

  return (
    <Column gap={0} style={styles.summary}>
      <Row justify="space-between">
        <Text aria-live="polite" variant="bodySmall" color="textSecondary">
          {resultCount !== undefined && (
            <>
              <Text variant="label">{formatNumber(resultCount)}</Text>{' '}
              {t('tournaments.list.countUnit', { count: resultCount })}
            </>
          )}
        </Text>
        <Touchable
          label={t('tournaments.sort.label', { order: sortLabel })}
          onPress={() => onChangeSortOrder(sortOrder === 'soonest' ? 'nearest' : 'soonest')}
          style={styles.sortButton}
        >
          <Icon name={SORT_ICONS[sortOrder]} size={18} color="accentText" />
          <Text variant="label" color="accentText">
            {sortLabel}
          </Text>
        </Touchable>
      </Row>
      {sortOrder === 'nearest' && !hasLocation(player) && (
        <Text variant="caption" color="textSecondary" style={styles.originHint}>
          {t('tournaments.list.distanceFromRegion', { region: player.region })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already spaces the row from its neighbors.
  summary: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  originHint: { paddingBottom: spacing.md },
});
