import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { courtPalettes } from '../../theme';

// One-point perspective in a 400 by 300 view box; the back wall spans x = 125 to 275.
const PATHS = {
  turf: 'M125 140H275L440 300H-40Z',
  glass: 'M-40 300V150L125 92H275L440 150V300L275 140H125Z',
  frame:
    'M-40 150L125 92H275L440 150 M125 92V140 M155 92V140 M185 92V140 M215 92V140 M245 92V140 M275 92V140 M104 99V160 M76 109V188 M40 122V222 M296 99V160 M324 109V188 M360 122V222',
  masts: 'M76 109V44H102 M324 109V44H298',
  lines: 'M115 150H285 M200 150V268 M-7 268H407',
  net: 'M82 158Q200 164 318 158V184H82Z',
  netTape: 'M82 158Q200 164 318 158',
  netPosts: 'M82 156V185 M318 156V185',
  ballTrail: 'M132 246Q186 62 252 122',
};
const FLOODLIGHT_X_VALUES = [102, 298];

export const CourtIllustration = memo(function CourtIllustrationContent({
  style,
  palette = 'sunset',
}) {
  const colors = courtPalettes[palette];
  const id = useId();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 300"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.55" stopColor={colors.skyMiddle} />
            <Stop offset="1" stopColor={colors.horizon} />
          </LinearGradient>
          <LinearGradient id={`${id}turf`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.turfFar} />
            <Stop offset="1" stopColor={colors.turfNear} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.line} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.line} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={400} height={141} fill={`url(#${id}sky)`} />
        <Rect y={140} width={400} height={160} fill={colors.ground} />
        <Path d={PATHS.turf} fill={`url(#${id}turf)`} />
        <Path d={PATHS.glass} fill={colors.line} opacity={0.09} />
        <G fill="none" strokeLinejoin="round">
          <Path d={PATHS.frame} stroke={colors.frame} strokeWidth={1.8} />
          <Path d={PATHS.masts} stroke={colors.frame} strokeWidth={2.4} />
          <Path d={PATHS.lines} stroke={colors.line} strokeWidth={1.6} />
          <Path d={PATHS.net} fill={colors.frame} opacity={0.55} />
          <Path d={PATHS.netPosts} stroke={colors.frame} strokeWidth={3} />
          <Path d={PATHS.netTape} stroke={colors.line} strokeWidth={2.6} />
          <Path
            d={PATHS.ballTrail}
            stroke={colors.ball}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeDasharray="1.5 6"
          />
        </G>
        {FLOODLIGHT_X_VALUES.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={46} r={22} fill={`url(#${id}glow)`} />
            <Circle cx={x} cy={46} r={4} fill={colors.line} />
          </G>
        ))}
        <Circle cx={259} cy={128} r={6} fill={colors.ball} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
