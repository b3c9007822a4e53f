import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

// A 10 by 20 m court: walls, service lines, center line and net.
const COURT_PATH = 'M0 0H100V200H0Z M0 30H100 M0 170H100 M50 30V170 M0 100H100';

export function CourtLines({ style, color = 'onAccent' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="-1 -1 102 202">
        <Path d={COURT_PATH} fill="none" stroke={colors[color]} strokeWidth={1.8} />
      </Svg>
    </View>
  );
}
