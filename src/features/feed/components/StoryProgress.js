import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Row } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

/** One segment per story. That at `index` fills over `durationMs`, then `onEnd` is called. */
export function StoryProgress({ count, index, durationMs, isPaused, onEnd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ratio = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${ratio.get() * 100}%` }));
  const handleEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    const duration = (1 - ratio.get()) * durationMs;
    ratio.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const timeoutId = setTimeout(handleEnd, duration);
    return () => {
      cancelAnimation(ratio);
      clearTimeout(timeoutId);
    };
  }, [isPaused, durationMs, ratio]);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('feed.stories.position', { position: index + 1, total: count })}
      gap={spacing.xs}
    >
      {Array.from({ length: count }, (_segment, segmentIndex) => (
        <View key={segmentIndex} style={styles.track}>
          {segmentIndex < index && <View style={styles.fill} />}
          {segmentIndex === index && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flex: 1,
    height: 3,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.mediaTrack,
  },
  fill: { height: '100%', backgroundColor: colors.onMedia },
}));
