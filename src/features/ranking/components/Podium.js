import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useEntryTexts } from './LeaderboardRow';

export const PODIUM_SIZE = 3;
const DISPLAY_ORDER = [1, 0, 2];
const STEP_HEIGHTS = [80, 64, 52];

function PodiumStep({ entry, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { name, label, isOwn } = useEntryTexts(entry);
  const isFirst = entry.rank === 1;
  const minHeight = STEP_HEIGHTS[Math.min(entry.rank, PODIUM_SIZE) - 1];

  return (
    <Touchable label={label} onPress={onPress} style={styles.column}>
      <PlayerAvatar player={entry} size={isFirst ? 68 : 48} ring={isFirst ? 'accent' : undefined} />
      <Text variant="label" color={isOwn ? 'accentText' : 'text'} numberOfLines={1}>
        {name}
      </Text>
      <View style={[styles.step, isOwn && styles.ownStep, isFirst && styles.first, { minHeight }]}>
        <Text variant="subheading" color={isFirst ? 'onAccent' : 'text'}>
          {formatNumber(entry.points)}
        </Text>
        <Text variant="caption" color={isFirst ? 'onAccent' : 'text'}>
          {t('ranking.ordinal', { count: entry.rank, ordinal: true })}
        </Text>
      </View>
    </Touchable>
  );
}

function VacantStep({ index }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Avatar isPlaceholder size={48} />
      <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {t('ranking.board.vacant')}
      </Text>
      <View style={[styles.step, styles.vacant, { minHeight: STEP_HEIGHTS[index] }]} />
    </View>
  );
}

/** Up to three `entries`, best first, shown in the order 2, 1, 3. */
export function Podium({ entries, caption, onSelect }) {
  const styles = useStyles();
  return (
    <Column>
      <Row align="flex-end" style={styles.podium}>
        {DISPLAY_ORDER.map((index) =>
          entries[index] ? (
            <PodiumStep
              key={index}
              entry={entries[index]}
              onPress={() => onSelect(entries[index])}
            />
          ) : (
            <VacantStep key={index} index={index} />
          ),
        )}
      </Row>
      {Boolean(caption) && (
        <Text variant="label" color="accentText" align="center">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  podium: { borderBottomWidth: 1, borderBottomColor: colors.border },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.inset,
  },
  ownStep: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
  first: { backgroundColor: colors.accent },
  vacant: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.transparent,
  },
}));
