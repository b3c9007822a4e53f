import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { TONES } from './tones';

export const Badge = memo(function BadgeContent({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  // The outer row keeps the pill at its content width in a column, and aligned in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {tone === 'live' && <PulsingDot />}
        {Boolean(icon) && <Icon name={icon} size={14} color={content} />}
        <Text variant="captionStrong" color={content} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
});

function PulsingDot() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.3, { duration: 700 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.dot, pulse]} />;
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onLive },
}));
