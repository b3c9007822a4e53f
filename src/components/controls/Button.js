import { ActivityIndicator, StyleSheet } from 'react-native';
import { fontFamilies, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'transparent', border: 'border', content: 'text' },
  danger: { fill: 'live', border: 'live', content: 'onLive' },
  ghost: { fill: 'transparent', border: 'transparent', content: 'accentText' },
  dashed: { fill: 'transparent', border: 'textSecondary', content: 'text', borderStyle: 'dashed' },
  inverse: { fill: 'text', border: 'text', content: 'background' },
};
const DISABLED_VARIANT = { fill: 'inset', border: 'inset', content: 'textSecondary' };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy,
  disabled,
  accessibilityLabel,
  style,
}) {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isWaiting = Boolean(isBusy) || isPending;
  const isFilled = VARIANTS[variant].fill !== 'transparent';
  const { fill, border, content, borderStyle } =
    disabled && isFilled && !isWaiting ? DISABLED_VARIANT : VARIANTS[variant];
  const isLarge = size === 'large';
  const contentStyle = isWaiting && styles.hidden;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={handlePress}
      disabled={disabled || isWaiting}
      aria-busy={isWaiting}
      disabledStyle={isFilled || isWaiting ? null : undefined}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border], borderStyle },
        style,
      ]}
    >
      {Boolean(icon) && (
        <Icon name={icon} size={isLarge ? 20 : 18} color={content} style={contentStyle} />
      )}
      <Text
        variant={isLarge ? 'bodyStrong' : 'label'}
        color={content}
        align="center"
        style={[styles.label, contentStyle]}
      >
        {label}
      </Text>
      {isWaiting && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
  },
  large: { minHeight: 52, borderRadius: radii.md },
  small: { borderRadius: radii.pill },
  label: { fontFamily: fontFamilies.bold },
  hidden: { opacity: 0 },
});
