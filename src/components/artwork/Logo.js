import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size = 64 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.accent} />
      <Path
        d="M20 30 Q35 46 44 76 Q51 55 63 43"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={75} cy={27} r={10.5} fill={colors.onAccent} />
    </Svg>
  );
}
