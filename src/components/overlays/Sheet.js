import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from './OverlayHost';
import { OverlayModal } from './OverlayModal';
import { OverlayStateContext, SheetContext } from './overlayContexts';
import { SheetPanel } from './SheetPanel';

/** A native modal hosts the sheet because, unlike a portal, it keeps the parent's contexts. */
export function Sheet({ isVisible, ...sheetProps }) {
  const sheetId = useId();
  const { layers, dispatchLayerAction } = useContext(OverlayStateContext);
  const isOpen = useIsFocused() && Boolean(isVisible);
  const status = layers.find((layer) => layer.sheetId === sheetId)?.status;

  // The caller usually clears its data on close, so the closing animation shows the last content.
  const lastOpenPropsRef = useRef(sheetProps);
  useEffect(() => {
    if (isOpen) {
      lastOpenPropsRef.current = sheetProps;
    }
  });

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    dispatchLayerAction({ type: 'open', sheetId });
    return () => dispatchLayerAction({ type: 'close', sheetId });
  }, [isOpen, sheetId, dispatchLayerAction]);

  if (status !== 'open' && status !== 'closing') {
    return null;
  }

  const isClosing = !isOpen || status === 'closing';
  const displayedProps = isOpen ? sheetProps : lastOpenPropsRef.current;
  return (
    <OverlayModal label={displayedProps.title} onRequestClose={sheetProps.onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden={isClosing}
          onAccessibilityEscape={sheetProps.onClose}
          style={[styles.fill, isClosing && styles.closing]}
        >
          <SheetContext value={displayedProps}>
            <SheetPanel isClosing={isClosing} />
          </SheetContext>
        </View>
        <OverlayHost sheetId={sheetId} />
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, closing: { pointerEvents: 'none' } });
