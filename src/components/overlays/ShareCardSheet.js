import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesProvider';
import { createStyles, radii, spacing } from '../../theme';
import { CourtIllustration } from '../artwork/CourtIllustration';
import { Logo } from '../artwork/Logo';
import { Wordmark } from '../artwork/Wordmark';
import { Button } from '../controls/Button';
import { Row } from '../layout/Row';
import { useToast } from './overlayContexts';
import { Sheet } from './Sheet';

export function ShareCardSheet({ isVisible, onClose, title, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const cardRef = useRef(null);

  async function shareCard() {
    try {
      await shareSheet.shareView(cardRef);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      footer={<Button label={t('ui.shareImage')} icon="share-variant" onPress={shareCard} />}
    >
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false} style={styles.card}>
          <View style={styles.banner}>
            <CourtIllustration style={StyleSheet.absoluteFill} />
          </View>
          <View style={styles.content}>{children}</View>
          <Row justify="center" style={styles.signature}>
            <Logo size={28} />
            <Wordmark size={20} />
          </Row>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  // The corners are rounded outside the captured view, so the image has no transparent pixels.
  frame: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  card: { backgroundColor: colors.card },
  banner: { aspectRatio: 2.7, borderBottomWidth: 4, borderBottomColor: colors.accent },
  content: { gap: spacing.md, padding: spacing.lg },
  signature: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
