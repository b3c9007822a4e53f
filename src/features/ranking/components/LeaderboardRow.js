import { calculateWinRate } from '@rebond/functions/domain/history/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { radii, spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';

/** Returns `{ name, label, isOwn }`: how a board names `entry` on screen and to a screen reader. */
export function useEntryTexts(entry) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getPlayerName = usePlayerName();
  const isOwn = useCurrentPlayer().id === entry.id;
  const getName = (format) => (isOwn ? t('common.you') : getPlayerName(entry, format));
  const label = t('ranking.board.entry', {
    rank: entry.rank,
    name: getName('full'),
    points: formatNumber(entry.points),
  });
  return { name: getName('short'), label, isOwn };
}

/** `gapText` replaces the record on the signed-in player's row. `actionLabel` marks the pinned row. */
export function LeaderboardRow({ entry, gapText, actionLabel, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { name, label, isOwn } = useEntryTexts(entry);
  const recordText = t('ranking.board.record', {
    count: entry.matchCount,
    winRate: formatPercent(calculateWinRate(entry)),
  });
  const subtitle = (isOwn && gapText) || recordText;

  return (
    <Card
      tone={isOwn ? 'accent' : 'default'}
      label={[actionLabel, label, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="label" align="center" style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      <PlayerAvatar player={entry} size={38} />
      <Column gap={0} style={styles.titles}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <Text variant="bodyStrong" style={styles.points}>
        {formatNumber(entry.points)}
      </Text>
      {Boolean(actionLabel) && <Icon name="crosshairs-gps" size={18} color="accentText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.md,
  },
  rank: { flexShrink: 0, minWidth: 24 },
  titles: { flex: 1 },
  points: { flexShrink: 0 },
});
