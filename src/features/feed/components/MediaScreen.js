import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../../components';
import { createStyles, GUTTER, spacing, ThemeProvider, useTheme } from '../../../theme';

/** A full-bleed dark screen: `children` fill it, under a `header` and a `footer` on gradients. */
export function MediaScreen({ header, footer, children }) {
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
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.mediaBackground },
  header: { gap: spacing.sm, padding: GUTTER, pointerEvents: 'box-none' },
  footer: { gap: spacing.md, padding: GUTTER, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
