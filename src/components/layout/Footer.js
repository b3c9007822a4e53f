import { View } from 'react-native';
import { createStyles, GUTTER, spacing } from '../../theme';

/** The action bar at the bottom of a screen or a sheet. */
export function Footer({ bottomInset, onHeightChange, children }) {
  const styles = useStyles();
  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
