import { ActivityIndicator, View } from 'react-native';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

const MAX_BADGE_COUNT = 9;
const VARIANTS = {
  inset: { fill: 'inset', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  onAccent: { fill: 'onAccentInset', content: 'onAccent' },
  onMedia: { fill: 'mediaOverlay', content: 'onMedia' },
  plain: { fill: 'transparent', content: 'textSecondary' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  badgeCount,
  disabled,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      disabled={disabled}
      aria-busy={isPending}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <Icon name={icon} color={content} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onLive" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.live,
  },
}));
