import { formatSets } from '@rebond/functions/domain/matches/sets';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { IconCircle, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

const ICONS = { game: 'tennis', break: 'lightning-bolt', set: 'star', match: 'trophy' };
const ENTRY_OFFSET = -48;

/** A completed game, set or match. It springs in when it mounts. */
export const EventCard = memo(function EventCardContent({ event, teamNames }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, team, games } = event;
  const offset = useSharedValue(ENTRY_OFFSET);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(0, { duration: 450, dampingRatio: 0.6 }));
  }, [offset]);

  return (
    <Animated.View accessible role="status" aria-live="polite" style={[styles.card, motion]}>
      <IconCircle icon={ICONS[kind]} tone={kind === 'game' ? 'accent' : 'solid'} size={28} />
      <Text variant="label" color="onMedia" numberOfLines={1}>
        {t(`live.events.${kind}`, { team: teamNames[team] })}
      </Text>
      <Text variant="label" color="accent" style={styles.games}>
        {formatSets([games], team)}
      </Text>
    </Animated.View>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  games: { flexShrink: 0 },
}));
