import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { clampRatio } from './clampRatio';

export function ProgressBar({ ratio, label }) {
  const styles = useStyles();
  const percent = Math.round(clampRatio(ratio) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
