import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../../components';
import { createStyles, GUTTER, spacing, ThemeProvider, useTheme } from '../../../theme';

/** A dark screen that `children` fill, under `header`, `footer` and a non-interactive `center`. */
export function MediaScreen({ header, center, footer, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <ThemeProvider appearance="dark">
        {children}
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <LinearGradient colors={[colors.mediaOverlay, colors.transparent]} style={styles.scrim} />
          {header}
        </View>
        <View style={styles.center}>{center}</View>
        {Boolean(footer) && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
            <LinearGradient
              colors={[colors.transparent, colors.mediaOverlay]}
              style={styles.scrim}
            />
            {footer}
          </View>
        )}
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { gap: spacing.sm, padding: GUTTER, pointerEvents: 'box-none' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.md, padding: GUTTER, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
