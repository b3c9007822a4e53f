import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../api/useErrorMessage';
import { createStyles, GUTTER, radii, spacing } from '../../theme';
import { IconCircle } from '../indicators/IconCircle';
import { Text } from '../layout/Text';

export function Toast({ message, error }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const text = message ?? getErrorMessage(error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View accessible role="alert" entering={FadeInUp.duration(180)} style={styles.toast}>
        <IconCircle
          icon={message ? 'check-bold' : 'exclamation-thick'}
          tone={message ? 'solid' : 'live'}
          size={28}
        />
        <Text variant="label" color="background">
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    right: GUTTER,
    left: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.text,
  },
}));
