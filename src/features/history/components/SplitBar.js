import { View } from 'react-native';
import { createStyles, radii } from '../../../theme';

/** Two lengths side by side, the first in yellow. Decorative: the texts around it give the values. */
export function SplitBar({ firstValue, secondValue }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {firstValue > 0 && <View style={[styles.part, styles.first, { flexGrow: firstValue }]} />}
      {(secondValue > 0 || firstValue === 0) && (
        <View style={[styles.part, { flexGrow: secondValue || 1 }]} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3, height: 8 },
  part: { borderRadius: radii.pill, backgroundColor: colors.border },
  first: { backgroundColor: colors.accent },
}));
