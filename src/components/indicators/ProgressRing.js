import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { clampRatio } from './clampRatio';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 };

export function ProgressRing({ ratio, size = 72, children }) {
  const { colors } = useTheme();
  const arcLength = clampRatio(ratio) * CIRCUMFERENCE;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE_PROPS} stroke={colors.inset} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
