import { Modal } from 'react-native';

/** A transparent native modal that covers the system bars, in either orientation. */
export function OverlayModal({ label, onRequestClose, children }) {
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
