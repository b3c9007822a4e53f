import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { devColors } from './devColors';

/** A dialog that is open while mounted, with `actions` under its scrolling content. */
export function DevDialog({ title, actions, onDismiss, children }) {
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView>{children}</ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 48,
    backgroundColor: devColors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: 16,
    padding: 20,
    borderRadius: 28,
    backgroundColor: devColors.surface,
  },
  title: { fontSize: 20, fontWeight: '600', color: devColors.text },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
