import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../layout/Text';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';

const KEY_HEIGHT = 72;
const KEY_DEPTH = 4;
const VARIANTS = {
  inset: { face: 'inset', edge: 'border', content: 'text' },
  accent: { face: 'accent', edge: 'accentPressed', content: 'onAccent' },
  inverse: { face: 'text', edge: 'textSecondary', content: 'background' },
};

export function Key({
  label,
  caption,
  accessibilityLabel,
  onPress,
  variant = 'inset',
  disabled,
  style,
}) {
  const { colors } = useTheme();
  const { face, edge, content } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? joinLabels(String(label), caption)}
      onPress={onPress}
      disabled={disabled}
      style={[styles.key, style]}
      pressedStyle={styles.pressed}
    >
      <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
      <View style={[styles.face, { backgroundColor: colors[face] }]}>
        <Text variant="title" color={content} align="center" numberOfLines={1}>
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="bodySmall" color={content} align="center" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, minHeight: KEY_HEIGHT, paddingTop: 0, paddingBottom: KEY_DEPTH },
  pressed: { paddingTop: KEY_DEPTH, paddingBottom: 0 },
  edge: {
    position: 'absolute',
    top: KEY_DEPTH,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.md,
  },
  face: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.md },
});
