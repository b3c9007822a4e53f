import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar, Header, OfflineBanner } from '../../../components';
import { spacing, useTheme } from '../../../theme';

/** Floats over the map, on a fade that keeps the title legible. */
export function MapHeader({ title, actions, children }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FocusedStatusBar isOnDarkBackground={isDark} />
      <LinearGradient
        colors={[colors.background, `${colors.background}F2`, `${colors.background}00`]}
        locations={[0, 0.6, 1]}
        style={styles.fade}
      />
      <Header title={title} actions={actions} />
      {children}
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
