import { Pressable, StyleSheet, Text } from 'react-native';
import { devColors } from './devColors';

export function DevButton({ label, isHighlighted = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        isHighlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <Text style={[styles.label, isHighlighted && styles.highlightedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: devColors.raised,
  },
  highlighted: { backgroundColor: devColors.accent },
  pressed: { opacity: 0.7 },
  label: { fontSize: 14, fontWeight: '500', color: devColors.text },
  highlightedLabel: { color: devColors.onAccent },
});
