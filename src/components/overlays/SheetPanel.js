import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, radii, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Footer } from '../layout/Footer';
import { HasGutterContext } from '../layout/gutter';
import { Row } from '../layout/Row';
import { TitleBlock } from '../layout/TitleBlock';
import { SheetContext } from './overlayContexts';
import { SHEET_CLOSE_MS } from './useSheetLayers';

const TALL_SNAP_POINTS = ['100%'];
const OPEN_ANIMATION = { duration: 250 };
const FooterLayoutContext = createContext(null);

export function SheetPanel({ isClosing }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { onClose, footer, isTall, children } = useContext(SheetContext);
  const sheetRef = useRef(null);
  const [isDraggedDown, setIsDraggedDown] = useState(false);
  // Measured here because enableFooterMarginAdjustment races with the library's dynamic sizing.
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close({ duration: SHEET_CLOSE_MS });
    } else if (isDraggedDown) {
      // The caller kept isVisible true, for example to ask for a confirmation.
      sheetRef.current?.snapToIndex(0);
      setIsDraggedDown(false);
    }
  }, [isClosing, isDraggedDown]);

  function handlePanelClose() {
    if (!isClosing) {
      setIsDraggedDown(true);
      onClose();
    }
  }

  return (
    <FooterLayoutContext value={setFooterHeight}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose
        topInset={insets.top + spacing.xxl}
        animationConfigs={OPEN_ANIMATION}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        backdropComponent={SheetBackdrop}
        handleComponent={SheetHeader}
        footerComponent={footer ? SheetFooter : undefined}
        onClose={handlePanelClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { marginBottom: footer ? footerHeight : insets.bottom }]}>
            <HasGutterContext value>{children}</HasGutterContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterLayoutContext>
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop({ animatedIndex }) {
  const styles = useStyles();
  const { onClose } = useContext(SheetContext);
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function SheetHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, subtitle, onClose } = useContext(SheetContext);
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <Row>
        <TitleBlock
          title={title}
          subtitle={subtitle}
          variant="heading"
          role="heading"
          numberOfLines={2}
        />
        <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
      </Row>
    </View>
  );
}

function SheetFooter({ animatedFooterPosition }) {
  const insets = useSafeAreaInsets();
  const { footer } = useContext(SheetContext);
  const setFooterHeight = useContext(FooterLayoutContext);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <Footer bottomInset={insets.bottom} onHeightChange={setFooterHeight}>
        {footer}
      </Footer>
    </BottomSheetFooter>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  // The negative margin keeps the side borders off screen, so only the top edge is outlined.
  background: {
    marginHorizontal: -1,
    marginBottom: -1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  header: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
