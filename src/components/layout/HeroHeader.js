import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, spacing } from '../../theme';
import { CourtLines } from '../artwork/CourtLines';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Header } from './Header';

export function HeroHeader({ title, actions, onBack, children, hasCourtLines, overlap = 0 }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The negative top margin cancels the safe-area padding of Screen.
  const placement = {
    marginTop: -insets.top,
    paddingTop: insets.top,
    paddingBottom: overlap > 0 ? overlap + spacing.sm : spacing.lg,
    marginBottom: overlap > 0 ? -overlap : spacing.sm,
  };

  return (
    <View style={[styles.hero, placement]}>
      <FocusedStatusBar isOnDarkBackground={false} />
      {hasCourtLines && (
        <CourtLines style={[styles.courtLines, { top: insets.top + spacing.md }]} />
      )}
      <Header title={title} actions={actions} onBack={onBack} isOnAccent />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { backgroundColor: colors.accent, overflow: 'hidden' },
  content: { gap: spacing.xs, paddingHorizontal: GUTTER },
  courtLines: {
    position: 'absolute',
    right: -36,
    width: 150,
    height: 300,
    opacity: 0.14,
    transform: [{ rotate: '-18deg' }],
  },
}));
