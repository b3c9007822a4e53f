import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { IconCircle } from '../indicators/IconCircle';
import { Column } from '../layout/Column';
import { Text } from '../layout/Text';
import { OverlayModal } from './OverlayModal';

export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <OverlayModal label={title} onRequestClose={() => onAnswer(false)}>
      <Animated.View entering={FadeIn.duration(120)} style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => onAnswer(false)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconCircle
              icon={isDestructive ? 'alert-outline' : 'help'}
              tone={isDestructive ? 'error' : 'accent'}
              size={52}
            />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
          </ScrollView>
          <Column>
            <Button
              label={confirmLabel ?? t('ui.confirm')}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('ui.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </View>
      </Animated.View>
    </OverlayModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.huge,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '100%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { alignItems: 'center', gap: spacing.sm },
}));
