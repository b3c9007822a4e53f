import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, CourtIllustration, FocusedStatusBar, Row } from '../../../components';
import { createStyles, GUTTER, spacing, ThemeProvider, useTheme } from '../../../theme';
import { useStageLayout } from '../hooks/useStageLayout';

/**
 * The dark full-bleed frame of every live screen. `video` fills it, or else a drawn court does.
 * `children` are centered between `notice` and `overlay`.
 * `controls` go below them, or to their right in landscape.
 */
export function LiveStage({ video, header, notice, overlay, controls, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useStageLayout();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: Math.max(insets.left, GUTTER),
    paddingRight: Math.max(insets.right, GUTTER),
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      {video || <CourtIllustration palette="night" style={styles.court} />}
      <LinearGradient colors={[colors.mediaOverlay, colors.transparent]} style={styles.topScrim} />
      <ThemeProvider appearance="dark">
        <Column style={[styles.fill, safeArea]}>
          <Row>{header}</Row>
          <View style={[styles.body, isLandscape && styles.landscapeBody]}>
            <Column style={styles.fill}>
              {notice}
              <ScrollView style={styles.fill} contentContainerStyle={styles.center}>
                {children}
              </ScrollView>
              <Column style={isLandscape && Boolean(video) && styles.landscapeOverlay}>
                {overlay}
              </Column>
            </Column>
            {Boolean(controls) && (
              <Column style={isLandscape && styles.landscapeControls}>{controls}</Column>
            )}
          </View>
        </Column>
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  court: { position: 'absolute', inset: 0, opacity: 0.45 },
  topScrim: { position: 'absolute', top: 0, right: 0, left: 0, height: 140 },
  fill: { flex: 1 },
  body: { flex: 1, gap: spacing.md },
  landscapeBody: { flexDirection: 'row' },
  center: { flexGrow: 1, justifyContent: 'center' },
  landscapeOverlay: { maxWidth: 360 },
  landscapeControls: { width: '32%', minWidth: 210, maxWidth: 280, justifyContent: 'flex-end' },
}));
