import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, spacing, useTheme } from '../../theme';
import { OfflineBanner } from '../states/OfflineBanner';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { HasGutterContext } from './gutter';
import { useRefreshControl } from './useRefreshControl';

export function Screen({ header, footer, children, isScrollable, onRefresh, hasTabBar }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar isOnDarkBackground={isDark} />
      {header}
      <OfflineBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentInset + spacing.xxl },
          ]}
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <HasGutterContext value>{children}</HasGutterContext>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer bottomInset={bottomInset} onHeightChange={setFooterHeight}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
  },
}));
