import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && disabledStyle,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
