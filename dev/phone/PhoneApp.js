import { use, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { App } from '../../src/App';
import { ControlPanel } from '../controls/ControlPanel';
import { DevButton } from '../controls/DevButton';
import { devColors } from '../controls/devColors';
import { DevDialog } from '../controls/DevDialog';
import { AccountPicker } from '../fakes/AccountPicker';

function FloatingControlPanel(panelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return isOpen ? (
    <DevDialog
      title="Control panel"
      onDismiss={close}
      actions={<DevButton label="Close" onPress={close} />}
    >
      <ControlPanel {...panelProps} />
    </DevDialog>
  ) : (
    <Pressable
      role="button"
      aria-label="Open the control panel"
      style={styles.button}
      onPress={() => setIsOpen(true)}
    >
      <Text style={styles.label}>DEV</Text>
    </Pressable>
  );
}

export function PhoneApp({ servicesPromise }) {
  const { services, controls, sendTestPush } = use(servicesPromise);
  return (
    <>
      <App services={services} />
      <AccountPicker pickerStore={services.googleSignIn.pickerStore} />
      <FloatingControlPanel controls={controls} onSendTestPush={sendTestPush} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 30,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
    backgroundColor: devColors.backdrop,
  },
  label: { fontSize: 10, fontWeight: '700', color: devColors.text },
});
